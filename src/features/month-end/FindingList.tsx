import { FlashList } from '@shopify/flash-list';
import groupBy from 'lodash/groupBy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AuditFinding } from '@/api/generated';
import { ChoiceChip } from '@/components/ChoiceChip';
import { ListHeading } from '@/components/ListHeading';
import { usePullToRefresh } from '@/components/use-pull-to-refresh';
import type { CalendarDate } from '@/domain/calendar';
import { useFormatter } from '@/i18n/use-formatter';

import { FINDING_CATEGORIES, FINDING_KINDS, type FindingCategory } from './finding-kinds';
import { FindingRow } from './FindingRow';

type CategoryFilter = FindingCategory | 'all';
type ListItem = AuditFinding | { kind: 'heading'; date: CalendarDate; findingCount: number };

function filterFindings(findings: AuditFinding[], filter: CategoryFilter): AuditFinding[] {
  return findings.filter(({ kind }) => filter === 'all' || FINDING_KINDS[kind].category === filter);
}

function buildListItems(findings: AuditFinding[]): ListItem[] {
  return Object.entries(groupBy(findings, 'date')).flatMap(([date, dateFindings]): ListItem[] => [
    { kind: 'heading', date, findingCount: dateFindings.length },
    ...dateFindings,
  ]);
}

export function FindingList({
  findings,
  onRefresh,
}: {
  findings: AuditFinding[];
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation('monthEnd');
  const { formatDay } = useFormatter();
  const { bottom } = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const [selectedFilter, setSelectedFilter] = useState<CategoryFilter>('all');
  const filters = (['all', ...FINDING_CATEGORIES] as const).filter(
    (filter) => filterFindings(findings, filter).length > 0,
  );
  // Fixing a category's last finding removes its chip.
  const activeFilter = filters.includes(selectedFilter) ? selectedFilter : 'all';

  return (
    <>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4 py-1"
        >
          {filters.map((filter) => (
            <ChoiceChip
              key={filter}
              label={`${t(`audit.category.${filter}`)} ${filterFindings(findings, filter).length}`}
              selected={filter === activeFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
        </ScrollView>
      </View>
      <FlashList
        key={activeFilter}
        data={buildListItems(filterFindings(findings, activeFilter))}
        getItemType={({ kind }) => (kind === 'heading' ? kind : 'finding')}
        renderItem={({ item }) =>
          item.kind === 'heading' ? (
            <ListHeading title={formatDay(item.date)} count={item.findingCount} />
          ) : (
            <FindingRow finding={item} />
          )
        }
        contentContainerStyle={{ paddingBottom: bottom }}
        {...refreshProps}
      />
    </>
  );
}
