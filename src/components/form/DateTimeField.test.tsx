import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderScreen } from '@testing/render-screen';
import { pressButton } from '@testing/screen-actions';

import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';

const DEFAULT_VALUE = '2027-01-22T00:00:00.000Z';

async function renderField(props: Partial<DateTimeFieldProps>) {
  const onChange = jest.fn();
  await renderScreen(
    <DateTimeField
      label="End"
      value={null}
      onChange={onChange}
      timeZone="Asia/Tokyo"
      defaultValue={DEFAULT_VALUE}
      {...props}
    />,
  );
  return onChange;
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('shows the value in the given time zone', async () => {
  await renderField({ value: '2027-01-22T00:00:00.000Z', timeZone: 'America/New_York' });

  expect(screen.getByRole('button', { name: 'End, date: Thu, 21 Jan' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'End, time: 19:00' })).toBeOnTheScreen();
});

it('takes defaultValue when an empty field is opened on iOS', async () => {
  const onChange = await renderField({ value: null });
  jest.replaceProperty(Platform, 'OS', 'ios');

  await fireEvent.press(screen.getByText('Set time'));

  expect(onChange).toHaveBeenCalledWith(DEFAULT_VALUE);
});

it("stays empty when Android's dialog is cancelled", async () => {
  const onChange = await renderField({ value: null });
  jest.replaceProperty(Platform, 'OS', 'android');
  await fireEvent.press(screen.getByText('Set time'));

  await fireEvent(screen.getByTestId('date-time-picker'), 'close');

  expect(onChange).not.toHaveBeenCalled();
});

it('reports the picked time', async () => {
  const onChange = await renderField({ value: DEFAULT_VALUE });
  await fireEvent.press(screen.getByText('09:00'));

  await fireEvent(screen.getByTestId('date-time-picker'), 'change', '2027-01-22T00:30:00.000Z');

  expect(onChange).toHaveBeenCalledWith('2027-01-22T00:30:00.000Z');
});

it('clears the value', async () => {
  const onChange = await renderField({ value: DEFAULT_VALUE, isClearable: true });

  await pressButton('Clear End');

  expect(onChange).toHaveBeenCalledWith(null);
});
