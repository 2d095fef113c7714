import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { CalendarMonth } from '@/domain/calendar';

export function MonthSummaryLink({ month }: { month: CalendarMonth }): ReactNode {
  const { t } = useTranslation('reports');
  const { navigate } = useNavigation();

  return (
    <Touchable
      onPress={() => navigate('MonthSummary', { month })}
      className="min-h-12 flex-row items-center gap-2.5 rounded-control border border-border px-3.5"
    >
      <Icon name="stats-chart-outline" color="accent" />
      <Text variant="label" color="title" className="flex-1">
        {t('shortcut.monthSummary')}
      </Text>
      <Icon name="chevron-forward" size={18} color="disabled" />
    </Touchable>
  );
}
