import { useSyncExternalStore } from 'react';

import { usePlatform } from './PlatformProvider';

export function useIsOnline(): boolean {
  const { connectivity } = usePlatform();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
