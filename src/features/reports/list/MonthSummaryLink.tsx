import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import type { CalendarMonth } from '@/domain/calendar';

export function MonthSummaryLink({ month }: { month: CalendarMonth }): ReactNode {
  const { t } = useTranslation('reports');
  const { navigate } = useNavigation();

  return (
    <View className="overflow-hidden rounded-control border border-border">
      <ListRow
        icon="stats-chart-outline"
        title={t('shortcut.monthSummary')}
        hasDivider={false}
        onPress={() => navigate('MonthSummary', { month })}
      />
    </View>
  );
}
