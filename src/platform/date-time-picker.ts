import { parseInZone } from '@/domain/calendar';
import type { Language } from '@/domain/company';
import { type Timestamp, toTimestamp } from '@/domain/time';

/**
 * The picker is shown while it is mounted. iOS draws it inline and calls `onChange` for each adjustment.
 * Android opens a dialog, calls `onChange` if the user confirms, and then calls `onClose`.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Timestamp;
  /** The IANA zone in which `value` is shown and edited. */
  timeZone: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  /** Applies to the mode `date` only. */
  maximum?: Timestamp;
  /** Receives `value` with its date or its time of day replaced. */
  onChange: (value: Timestamp) => void;
  onClose: () => void;
}

/** Returns `value` with the date, or the hour and minute, that `selection` has in `timeZone`. */
export function replaceDateOrTime(
  { mode, value, timeZone }: Pick<DateTimePickerProps, 'mode' | 'value' | 'timeZone'>,
  selection: Date,
): Timestamp {
  const { year, month, day, hour, minute } = parseInZone(selection.toISOString(), timeZone);
  const fields = mode === 'date' ? { year, month, day } : { hour, minute, second: 0, millisecond: 0 };
  return toTimestamp(parseInZone(value, timeZone).set(fields).toMillis());
}
