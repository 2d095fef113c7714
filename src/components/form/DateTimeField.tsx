import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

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
  /** The picker's initial value while the field is empty. */
  defaultValue: Timestamp;
  isClearable?: boolean;
}

export function DateTimeField({
  value,
  onChange,
  timeZone,
  defaultValue,
  isClearable,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter(timeZone);
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const { label, error } = fieldProps;

  function togglePicker(pickerMode: PickerMode): void {
    // An inline picker reports only adjustments, so its initial value could not be chosen otherwise.
    // Android's dialog has an OK button, and cancelling it must leave the field empty.
    if (value === null && Platform.OS !== 'android') onChange(defaultValue);
    setOpenMode(openMode === pickerMode ? null : pickerMode);
  }

  function clearValue(): void {
    setOpenMode(null);
    onChange(null);
  }

  return (
    <FieldFrame {...fieldProps}>
      <View className="flex-row items-center gap-2">
        {value !== null && (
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
