import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from './use-pull-to-refresh';

interface ScreenScrollViewProps {
  onRefresh?: () => Promise<unknown>;
  /** Set on a screen that has neither a tab bar nor a footer. */
  hasBottomInset?: boolean;
  contentClassName?: string;
  children: ReactNode;
}

export function ScreenScrollView({
  onRefresh,
  hasBottomInset,
  contentClassName = '',
  children,
}: ScreenScrollViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(async () => onRefresh?.());
  return (
    <ScrollView
      className="flex-1"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: hasBottomInset ? bottom : 0 }}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
    >
      <View className={`grow ${contentClassName}`}>{children}</View>
    </ScrollView>
  );
}
