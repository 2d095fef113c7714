import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderScreen } from '@testing/render-screen';

import { Tab } from './Tab';

it('states its role and position as a value, on iOS only', async () => {
  await renderScreen(<Tab selected index={1} tabCount={3} />);

  expect(screen.getByRole('tab').props.accessibilityValue.text).toBe(Platform.select({ ios: 'tab, 2 of 3' }));
});
