import type { Timestamp } from '@/domain/time';
import { type DateTimePickerProps, replaceDateOrTime } from '@/platform/date-time-picker';
import { DateTime } from 'luxon';
import type { ChangeEvent, ReactNode } from 'react';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, value, timeZone, colorScheme, accessibilityLabel, maximum, onChange } = props;

  function formatInput(at: Timestamp): string {
    return DateTime.fromISO(at, { zone: timeZone }).toFormat(INPUT_FORMATS[mode]);
  }

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (!target.validity.valid) return;
    const selection = DateTime.fromFormat(target.value, INPUT_FORMATS[mode], { zone: timeZone });
    if (selection.isValid) onChange(replaceDateOrTime(props, selection.toJSDate()));
  }

  return (
    <input
      className="preview-date-input"
      style={{ colorScheme }}
      data-testid="date-time-picker"
      aria-label={accessibilityLabel}
      type={mode}
      required
      defaultValue={formatInput(value)}
      onChange={handleChange}
      max={mode === 'date' && maximum ? formatInput(maximum) : undefined}
    />
  );
}
