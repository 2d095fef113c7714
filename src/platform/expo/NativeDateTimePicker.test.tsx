import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildTime, TEST_TIME_ZONE } from '@testing/factories';

import type { DateTimePickerProps } from '../date-time-picker';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

async function renderPicker(system: 'ios' | 'android', overrides: Partial<DateTimePickerProps> = {}) {
  jest.replaceProperty(Platform, 'OS', system);
  const props: DateTimePickerProps = {
    mode: 'date',
    value: buildTime('06:10:30'),
    timeZone: TEST_TIME_ZONE,
    language: 'en',
    colorScheme: 'light',
    accessibilityLabel: 'Time',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  await render(<NativeDateTimePicker {...props} />);
  const [nativeOptions] = ((system === 'ios' ? DateTimePicker : DateTimePickerAndroid.open) as jest.Mock).mock
    .lastCall;
  return { props, nativeOptions };
}

describe.each(['ios', 'android'] as const)('on %s', (system) => {
  it('shows the value in timeZone', async () => {
    const { props, nativeOptions } = await renderPicker(system);

    expect(nativeOptions).toMatchObject({ value: new Date(props.value), timeZoneName: TEST_TIME_ZONE });
  });

  it('keeps the time of day when a date is picked', async () => {
    const { props, nativeOptions } = await renderPicker(system);

    nativeOptions.onValueChange({}, new Date(buildTime('00:00', '2027-01-20')));

    expect(props.onChange).toHaveBeenCalledWith(buildTime('06:10:30', '2027-01-20'));
  });

  it('keeps the date when a time is picked', async () => {
    const { props, nativeOptions } = await renderPicker(system, { mode: 'time' });

    nativeOptions.onValueChange({}, new Date(buildTime('23:45:12', '2027-03-01')));

    expect(props.onChange).toHaveBeenCalledWith(buildTime('23:45'));
  });
});

describe("Android's dialog", () => {
  it('is not opened again by a render with new callbacks', async () => {
    const { props } = await renderPicker('android');

    await screen.rerender(<NativeDateTimePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it.each(['onValueChange', 'onDismiss'])('calls onClose after %s', async (callbackName) => {
    const { props, nativeOptions } = await renderPicker('android');

    nativeOptions[callbackName]({}, new Date(props.value));

    expect(props.onClose).toHaveBeenCalled();
  });
});
