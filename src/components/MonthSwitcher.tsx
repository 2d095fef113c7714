import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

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

  function changeMonth(monthOffset: number): void {
    const newMonth = addCalendarMonths(month, monthOffset);
    onChange(newMonth);
    AccessibilityInfo.announceForAccessibility(formatMonth(newMonth));
  }

  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        iconSize={18}
        label={t('previousMonth')}
        onPress={() => changeMonth(-1)}
      />
      <Text variant="subheading" weight="bold" tabular className="pointer-events-none -mx-2">
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-forward"
        iconSize={18}
        label={t('nextMonth')}
        disabled={maxMonth !== undefined && month >= maxMonth}
        onPress={() => changeMonth(1)}
      />
    </View>
  );
}
