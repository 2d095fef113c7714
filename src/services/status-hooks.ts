import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { LocationAccess } from '@/platform/location';
import type { SyncStatus } from '@/sync/record-loop';

import { useServices } from './ServicesProvider';

export function useSyncStatus(): SyncStatus {
  return useStore(useServices().sync.status);
}

/** Returns `null` until the system has answered. */
export function useLocationAccess(): LocationAccess | null {
  const { tracking } = useServices();
  useEffect(() => void tracking.checkAccess(), [tracking]);
  return useStore(tracking.access);
}
