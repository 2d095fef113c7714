import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import type { CalendarDate } from '@/domain/calendar';
import type { RollCall } from '@/domain/roll-call';
import { getMonthRangeOfDate, type ReportFilter } from '@/features/reports/report-filter';
import { useToday } from '@/features/reports/use-today';

import { FilteredRollCalls, UnreviewedRollCalls } from './RollCallLists';
import { RollCallSheet } from './RollCallSheet';
import { useUnreviewedRollCallCount } from './use-unreviewed-roll-call-count';

type RollCallListScreenProps = StaticScreenProps<{ date?: CalendarDate; rollCallId?: string }>;

interface RollCallSelection {
  rollCallId: string;
  initialRollCall?: RollCall;
}

export function RollCallListScreen({ route }: RollCallListScreenProps): ReactNode {
  const { date, rollCallId } = route.params;
  const { t } = useTranslation(['rollCallReview', 'common']);
  const { navigate } = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const today = useToday();
  const unreviewedCount = useUnreviewedRollCallCount();
  const [tab, setTab] = useState(!date && unreviewedCount > 0 ? 'unreviewed' : 'all');
  const [filter, setFilter] = useState<ReportFilter>(
    date ? { startDate: date, endDate: date } : getMonthRangeOfDate(today),
  );
  const [selection, setSelection] = useState<RollCallSelection | null>(rollCallId ? { rollCallId } : null);

  function selectRollCall(rollCall: RollCall): void {
    setSelection({ rollCallId: rollCall.id, initialRollCall: rollCall });
  }

  function openReport(shiftId: string): void {
    setSelection(null);
    navigate('ReportDetail', { shiftId });
  }

  return (
    <Screen>
      <StackHeader
        title={t('title')}
        trailing={
          <Button
            variant="text"
            size="small"
            icon="share-outline"
            label={t('exportRegister')}
            onPress={() => navigate('Export', { filter, format: 'rollCallRegister' })}
          />
        }
      />
      <UnderlineTabs
        tabs={[
          { value: 'all', label: t('common:all') },
          {
            value: 'unreviewed',
            label:
              unreviewedCount > 0 ? t('tab.toReviewWithCount', { unreviewedCount }) : t('status.toReview'),
          },
        ]}
        value={tab}
        onChange={setTab}
      />
      <View className="flex-1" style={{ paddingBottom: bottom }}>
        {tab === 'all' ? (
          <FilteredRollCalls filter={filter} onFilterChange={setFilter} onSelect={selectRollCall} />
        ) : (
          <UnreviewedRollCalls onSelect={selectRollCall} onShowAll={() => setTab('all')} />
        )}
      </View>
      {selection && (
        <RollCallSheet {...selection} onOpenReport={openReport} onClose={() => setSelection(null)} />
      )}
    </Screen>
  );
}
