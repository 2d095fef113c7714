import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListSkeleton, Skeleton } from '@/components/Skeleton';

export function ReportSkeleton(): ReactNode {
  return (
    <View className="flex-1 overflow-hidden">
      <View className="gap-3 p-4">
        <Skeleton className="h-6 w-40" />
        <Skeleton className="h-4 w-56" />
        <Skeleton className="h-16" />
        <Skeleton className="h-48" />
      </View>
      <ListSkeleton rowCount={4} />
    </View>
  );
}
