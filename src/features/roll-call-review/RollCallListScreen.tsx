import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import type { RollCall } from '@/domain/roll-call';
import type { ReportFilter } from '@/features/reports/report-filter';

import { FilteredRollCalls, UnreviewedRollCalls } from './RollCallLists';
import { RollCallSheet } from './RollCallSheet';
import { useUnreviewedRollCallCount } from './use-unreviewed-roll-call-count';

type TabName = 'all' | 'unreviewed';

type RollCallListScreenProps = StaticScreenProps<{
  filter: ReportFilter;
  tabName?: TabName;
  /** Opens this roll-call's sheet. */
  rollCallId?: string;
}>;

interface RollCallSelection {
  rollCallId: string;
  initialRollCall?: RollCall;
}

export function RollCallListScreen({ route }: RollCallListScreenProps): ReactNode {
  const { rollCallId } = route.params;
  const { t } = useTranslation(['rollCallReview', 'common']);
  const { navigate } = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const unreviewedCount = useUnreviewedRollCallCount();
  const [tabName, setTabName] = useState(route.params.tabName ?? 'all');
  const [filter, setFilter] = useState(route.params.filter);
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
        value={tabName}
        onChange={setTabName}
      />
      <View className="flex-1" style={{ paddingBottom: bottom }}>
        {tabName === 'all' ? (
          <FilteredRollCalls filter={filter} onFilterChange={setFilter} onSelect={selectRollCall} />
        ) : (
          <UnreviewedRollCalls onSelect={selectRollCall} onShowAll={() => setTabName('all')} />
        )}
      </View>
      {selection && (
        <RollCallSheet {...selection} onOpenReport={openReport} onClose={() => setSelection(null)} />
      )}
    </Screen>
  );
}
