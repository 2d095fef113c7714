import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/FloatingAddButton';
import { ListHeading } from '@/components/ListHeading';
import { QueryBoundary } from '@/components/QueryBoundary';
import { usePullToRefresh } from '@/components/use-pull-to-refresh';

import type { RefetchableQuery } from './company-lists';

export interface CompanyTabProps {
  /** Scrolls with the list, because a fixed header would cover half of a small screen. */
  header: ReactNode;
}

interface CompanyListProps<Item> extends CompanyTabProps {
  query: RefetchableQuery<Item[]>;
  isActive: (item: Item) => boolean;
  /** The heading above the inactive items, which are listed last. */
  inactiveTitle: string;
  renderRow: (item: Item) => ReactElement;
  emptyState?: ReactNode;
}

export function CompanyList<Item extends { id: string }>({
  header,
  query,
  isActive,
  inactiveTitle,
  renderRow,
  emptyState,
}: CompanyListProps<Item>): ReactNode {
  const refreshProps = usePullToRefresh(query.refetch);
  const items = query.data ?? [];
  const inactiveItems = items.filter((item) => !isActive(item));
  const inactiveRows = inactiveItems.length > 0 ? [inactiveTitle, ...inactiveItems] : [];

  return (
    <FlashList
      data={[...items.filter(isActive), ...inactiveRows]}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? <ListHeading title={row} count={inactiveItems.length} /> : renderRow(row)
      }
      ListHeaderComponent={
        <>
          {header}
          <QueryBoundary query={query}>{() => items.length === 0 && emptyState}</QueryBoundary>
        </>
      }
      contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      maintainVisibleContentPosition={{ disabled: true }}
      {...refreshProps}
    />
  );
}
