import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import sumBy from 'lodash/sumBy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MonthSummary } from '@/api/generated';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { MonthSummaryBar } from '@/components/MonthSummaryBar';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { usePullToRefresh } from '@/components/use-pull-to-refresh';
import { type CalendarMonth, getCalendarMonth } from '@/domain/calendar';
import { useToday } from '@/features/reports/use-today';
import { useFormatter } from '@/i18n/use-formatter';
import { useMembership } from '@/services/session-hooks';

import { useMonthSummary } from './month-queries';
import { DriverSummaryCard, VehicleSummaryCard } from './SummaryCards';

type Grouping = keyof MonthSummary;

const GROUPINGS: Grouping[] = ['drivers', 'vehicles'];

interface SummaryListProps {
  summaries: MonthSummary[Grouping][number][];
  onRefresh: () => Promise<unknown>;
}

function SummaryList({ summaries, onRefresh }: SummaryListProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <View className="flex-1 bg-muted">
      <FlashList
        // The cards hold no control, so a keyboard can scroll them only through the list itself.
        tabIndex={0}
        data={summaries}
        keyExtractor={(item) => ('driverId' in item ? item.driverId : item.vehicleId)}
        renderItem={({ item }) =>
          'driverId' in item ? <DriverSummaryCard summary={item} /> : <VehicleSummaryCard summary={item} />
        }
        contentContainerStyle={{ paddingBottom: bottom + 12 }}
        {...refreshProps}
      />
    </View>
  );
}

export function MonthSummaryScreen({ route }: StaticScreenProps<{ month: CalendarMonth }>): ReactNode {
  const { t } = useTranslation('monthEnd');
  const { formatDistance, formatMonthName } = useFormatter();
  const navigation = useNavigation();
  const { role } = useMembership().member;
  const currentMonth = getCalendarMonth(useToday());
  const [month, setMonth] = useState(route.params.month);
  const [grouping, setGrouping] = useState<Grouping>('drivers');
  const query = useMonthSummary(month);
  const drivers = query.data?.drivers ?? [];
  const shiftCount = sumBy(drivers, 'shiftCount');
  const distanceKm = sumBy(drivers, 'distanceKm');
  const tabs = GROUPINGS.map((value) => ({ value, label: t(`summary.tabs.${role}.${value}`) }));

  return (
    <Screen>
      <StackHeader
        title={t('summary.title')}
        trailing={
          role === 'manager' && (
            <Button
              variant="text"
              size="small"
              icon="shield-checkmark-outline"
              label={t('audit.title')}
              onPress={() => navigation.navigate('AuditCheck', { month })}
            />
          )
        }
      />
      <MonthSummaryBar
        caption={query.data ? t('summary.shiftCount', { count: shiftCount }) : t('figure.distance')}
        value={query.data ? formatDistance(distanceKm) : '–'}
        month={month}
        maxMonth={currentMonth}
        onChange={setMonth}
        className="mx-4 mb-1 mt-3"
      />
      <UnderlineTabs tabs={tabs} value={grouping} onChange={setGrouping} />
      <QueryBoundary query={query}>
        {(summary) =>
          shiftCount > 0 ? (
            <SummaryList
              key={`${month}/${grouping}`}
              summaries={summary[grouping]}
              onRefresh={query.refetch}
            />
          ) : (
            <EmptyState
              icon="calendar-outline"
              title={t('noShifts', { month: formatMonthName(month) })}
              message={t('summary.emptyMessage')}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
