import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { loadNextPage } from '@/api/paging';
import { Notice } from '@/components/Notice';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { usePullToRefresh } from '@/components/use-pull-to-refresh';
import type { CalendarDate } from '@/domain/calendar';
import { useFormatter } from '@/i18n/use-formatter';

import { useRefreshReports } from '../use-refresh-reports';
import { PartialListNotice } from './PartialListNotice';

interface DayGroupedListProps<Item> {
  /** Ordered by date. */
  items: Item[];
  query: UseInfiniteQueryResult;
  header?: ReactNode;
  emptyState: ReactNode;
  renderItem: (item: Item) => ReactNode;
  /** Pass false when each row shows its own date. */
  hasDayHeadings?: boolean;
  renderDayTrailing?: (date: CalendarDate) => ReactNode;
}

function DayHeading({ date, children }: { date: CalendarDate; children: ReactNode }): ReactNode {
  const { formatDay } = useFormatter();
  return (
    <View className="mx-4 mt-2 min-h-9 flex-row items-center gap-3 border-b border-border">
      <Text role="heading" size={14} weight="medium" color="secondary" className="flex-1">
        {formatDay(date)}
      </Text>
      {children}
    </View>
  );
}

function PagingFooter({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useTranslation('reports');
  if (query.isPending || query.isFetchingNextPage) return <ListSkeleton rowCount={2} />;
  if (!query.isFetchNextPageError) return <View className="h-4" />;
  return (
    <Notice
      tone="warning"
      icon="refresh"
      title={t('list.nextPageFailed')}
      onPress={query.fetchNextPage}
      className="m-4"
    />
  );
}

/** A cursor-paged list with a heading above the first item of each date. */
export function DayGroupedList<Item extends { id: string; date: CalendarDate }>({
  items,
  query,
  header,
  emptyState,
  renderItem,
  hasDayHeadings = true,
  renderDayTrailing,
}: DayGroupedListProps<Item>): ReactNode {
  const refreshProps = usePullToRefresh(useRefreshReports());

  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <>
          {hasDayHeadings && items[index - 1]?.date !== item.date && (
            <DayHeading date={item.date}>{renderDayTrailing?.(item.date)}</DayHeading>
          )}
          {renderItem(item)}
        </>
      )}
      ListHeaderComponent={
        <>
          {header}
          {items.length > 0 && <PartialListNotice query={query} />}
        </>
      }
      ListEmptyComponent={<QueryBoundary query={query}>{() => emptyState}</QueryBoundary>}
      ListFooterComponent={items.length > 0 ? <PagingFooter query={query} /> : null}
      // New items arrive at the top, and must not be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      // The filter dropdown's Modal is a child of this list, which would otherwise consume a tap on an option.
      keyboardShouldPersistTaps="handled"
      onEndReached={() => loadNextPage(query)}
      {...refreshProps}
    />
  );
}
