import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addCalendarMonths, type CalendarMonth } from '@/domain/calendar';
import { useFormatter } from '@/i18n/use-formatter';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface MonthSwitcherProps {
  month: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
  maxMonth?: CalendarMonth;
}

export function MonthSwitcher({ month, onChange, maxMonth }: MonthSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        iconSize={18}
        label={t('previousMonth')}
        onPress={() => onChange(addCalendarMonths(month, -1))}
      />
      <Text
        aria-live="polite"
        variant="subheading"
        weight="bold"
        tabular
        className="pointer-events-none -mx-2"
      >
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-forward"
        iconSize={18}
        label={t('nextMonth')}
        disabled={maxMonth !== undefined && month >= maxMonth}
        onPress={() => onChange(addCalendarMonths(month, 1))}
      />
    </View>
  );
}
