import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCalendarDate } from '@/domain/calendar';
import type { Timestamp } from '@/domain/time';
import { useFormatter } from '@/i18n/use-formatter';

import { IconButton } from '../IconButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { ThemedDateTimePicker } from './ThemedDateTimePicker';

type PickerMode = 'date' | 'time';

export interface DateTimeFieldProps extends FieldProps {
  value: Timestamp | null;
  onChange: (value: Timestamp | null) => void;
  /** The zone in which the value is shown and edited, whatever the phone's zone is. */
  timeZone: string;
  /** The value that an empty field takes when it is opened. */
  defaultValue: Timestamp;
  mode?: 'datetime' | 'time';
  isClearable?: boolean;
}

export function DateTimeField({
  value,
  onChange,
  timeZone,
  defaultValue,
  mode = 'datetime',
  isClearable,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter(timeZone);
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const { label, error } = fieldProps;

  function togglePicker(pickerMode: PickerMode): void {
    // The iOS picker reports only adjustments, so its initial value could not be chosen otherwise.
    if (value === null) onChange(defaultValue);
    setOpenMode(openMode === pickerMode ? null : pickerMode);
  }

  function clearValue(): void {
    setOpenMode(null);
    onChange(null);
  }

  return (
    <FieldFrame {...fieldProps}>
      <View className="flex-row items-center gap-2">
        {mode === 'datetime' && value !== null && (
          <PickerButton
            label={t('field.date', { label })}
            text={formatDay(getCalendarDate(value, timeZone))}
            icon="calendar-outline"
            isOpen={openMode === 'date'}
            isInvalid={Boolean(error)}
            onPress={() => togglePicker('date')}
            className="shrink grow"
          />
        )}
        <PickerButton
          label={t('field.time', { label })}
          text={value === null ? t('field.setTime') : formatTime(value)}
          icon="time-outline"
          isOpen={openMode === 'time'}
          isInvalid={Boolean(error)}
          isPlaceholder={value === null}
          onPress={() => togglePicker('time')}
          className="grow"
        />
        {isClearable && value !== null && (
          <IconButton
            icon="close-circle"
            color="secondary"
            label={t('field.clear', { label })}
            onPress={clearValue}
          />
        )}
      </View>
      {openMode && (
        <ThemedDateTimePicker
          key={openMode}
          mode={openMode}
          value={value ?? defaultValue}
          timeZone={timeZone}
          accessibilityLabel={label}
          onChange={onChange}
          onClose={() => setOpenMode(null)}
        />
      )}
    </FieldFrame>
  );
}
