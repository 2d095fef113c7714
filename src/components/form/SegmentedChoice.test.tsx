import { Keyboard } from 'react-native';

import { renderScreen } from '@testing/render-screen';
import { chooseOption } from '@testing/screen-actions';

import { SegmentedChoice } from './SegmentedChoice';

it('closes the keyboard when an option is chosen', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const options = [{ value: 'good', label: 'Good' }];
  await renderScreen(<SegmentedChoice label="Health" options={options} value={null} onChange={jest.fn()} />);

  await chooseOption('Health', 'Good');

  expect(dismissKeyboard).toHaveBeenCalled();
});
