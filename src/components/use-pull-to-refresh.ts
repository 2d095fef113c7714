import { useState } from 'react';

import { showErrorToast } from './overlay/toast';

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns props for a list or a RefreshControl. The spinner shows for a pull, not for a background refetch. */
export function usePullToRefresh(refresh: () => Promise<unknown>): PullToRefreshProps {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void refresh()
      .catch(showErrorToast)
      .finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
