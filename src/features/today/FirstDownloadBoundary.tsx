import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListSkeleton, Skeleton } from '@/components/Skeleton';
import { hasDownloadedLists } from '@/database/company-lists';
import { DownloadErrorState } from '@/features/vehicles/DownloadErrorState';
import { useSyncStatus } from '@/services/status-hooks';
import { useLocalQuery } from '@/services/use-local-query';

/** Renders `children` once the vehicles and inspection items are on the phone, because a start needs both. */
export function FirstDownloadBoundary({ children }: { children: ReactNode }): ReactNode {
  const hasLists = useLocalQuery(hasDownloadedLists);
  const { errorCode } = useSyncStatus();

  if (hasLists) return children;
  if (errorCode) return <DownloadErrorState errorCode={errorCode} />;
  return (
    <>
      <View className="gap-3 px-4 py-5">
        <Skeleton className="h-6 w-3/5" />
        <Skeleton className="h-4 w-1/2" />
        <Skeleton className="h-[88px] rounded-card" />
      </View>
      <ListSkeleton rowCount={2} />
    </>
  );
}
