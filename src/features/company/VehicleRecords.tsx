import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { loadNextPage } from '@/api/paging';
import { EmptyState } from '@/components/EmptyState';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SectionBand } from '@/components/SectionBand';
import { SectionTitle } from '@/components/SectionTitle';
import { ListSkeleton } from '@/components/Skeleton';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { usePullToRefresh } from '@/components/use-pull-to-refresh';
import type { Vehicle } from '@/domain/company';

import { DefectCard } from './DefectCard';
import { OpenDefectsSection } from './OpenDefectsSection';
import { type HistoryKind, useOpenDefects, useVehicleHistory } from './vehicle-queries';
import { VehicleShiftRow } from './VehicleShiftRow';
import { VehicleSummary } from './VehicleSummary';

const HISTORY_KINDS: HistoryKind[] = ['shifts', 'defects'];
const EMPTY_HISTORY_ICONS = { defects: 'construct-outline', shifts: 'document-text-outline' } as const;

export function VehicleRecords({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation('company');
  const { bottom } = useSafeAreaInsets();
  const [kind, setKind] = useState<HistoryKind>('shifts');
  const openDefectsQuery = useOpenDefects(vehicle.id);
  const historyQuery = useVehicleHistory(vehicle.id, kind);
  const refetch = (): Promise<unknown> => Promise.all([openDefectsQuery.refetch(), historyQuery.refetch()]);
  const refreshProps = usePullToRefresh(refetch);
  const isHistoryShown = openDefectsQuery.data !== undefined;
  const tabs = HISTORY_KINDS.map((value) => ({ value, label: t(`history.${value}.title`) }));

  const header = (
    <>
      <VehicleSummary vehicle={vehicle} />
      <QueryBoundary query={{ ...openDefectsQuery, refetch }}>
        {(defects) => (
          <View className={kind === 'defects' ? 'pb-4' : ''}>
            <OpenDefectsSection defects={defects} onDefectClosed={() => setKind('defects')} />
            <SectionBand />
            <SectionTitle title={t('history.title')} />
            <UnderlineTabs tabs={tabs} value={kind} onChange={setKind} />
          </View>
        )}
      </QueryBoundary>
    </>
  );
  const footer = (
    <QueryBoundary query={historyQuery}>
      {(entries) =>
        historyQuery.hasNextPage ? (
          <ListSkeleton rowCount={1} />
        ) : (
          entries.length === 0 && (
            <EmptyState
              icon={EMPTY_HISTORY_ICONS[kind]}
              title={t(`history.${kind}.emptyTitle`)}
              message={t(`history.${kind}.emptyMessage`)}
            />
          )
        )
      }
    </QueryBoundary>
  );

  return (
    <FlashList
      data={isHistoryShown ? historyQuery.data : []}
      keyExtractor={({ id }) => id}
      getItemType={() => kind}
      renderItem={({ item }) =>
        'occurrences' in item ? <DefectCard defect={item} /> : <VehicleShiftRow shift={item} />
      }
      ListHeaderComponent={header}
      ListFooterComponent={isHistoryShown ? footer : null}
      onEndReached={() => loadNextPage(historyQuery)}
      contentContainerStyle={{ paddingBottom: bottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      {...refreshProps}
    />
  );
}
