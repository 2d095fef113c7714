import { type ReactNode, useState } from 'react';

import { type CalendarDate, getCalendarDate, getStartOfDate } from '@/domain/calendar';
import { useFormatter } from '@/i18n/use-formatter';
import { usePlatform } from '@/platform/PlatformProvider';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { ThemedDateTimePicker } from './ThemedDateTimePicker';

interface DateFieldProps extends FieldProps {
  value: CalendarDate;
  onChange: (value: CalendarDate) => void;
  maxDate?: CalendarDate;
}

export function DateField({ value, onChange, maxDate, ...fieldProps }: DateFieldProps): ReactNode {
  const { formatFullDay } = useFormatter();
  // A calendar date has no zone. The phone's own is the one that every native picker handles.
  const timeZone = usePlatform().device.getTimeZone();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        text={formatFullDay(value)}
        icon="calendar-outline"
        isOpen={isOpen}
        isInvalid={Boolean(fieldProps.error)}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <ThemedDateTimePicker
          mode="date"
          value={getStartOfDate(value, timeZone)}
          maximum={maxDate && getStartOfDate(maxDate, timeZone)}
          timeZone={timeZone}
          accessibilityLabel={fieldProps.label}
          onChange={(at) => onChange(getCalendarDate(at, timeZone))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
