import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import type { ApiClient } from './api-client';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface ListOptions<Query> {
  client: ApiClient;
  query: Query;
  signal?: AbortSignal;
}

type ListOperation<Query, Item> = (
  options: ListOptions<Query & { cursor?: string; limit: number }>,
) => Promise<{ data: Page<Item> }>;

const MAX_PAGE_SIZE = 200;

/** The `useInfiniteQuery` options of a list operation. `pageParam` is the cursor. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: Page<unknown>): string | null => nextCursor,
};

/** FlashList calls `onEndReached` once, so the request replaces a running refetch instead of being dropped. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage });
}

export async function fetchAllPages<Query, Item>(
  listItems: ListOperation<NoInfer<Query>, Item>,
  options: ListOptions<Query>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await listItems({
      ...options,
      query: { ...options.query, cursor, limit: MAX_PAGE_SIZE },
    });
    items.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
