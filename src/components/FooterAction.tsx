import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from './action';
import { Button } from './Button';

interface FooterActionProps {
  primary: Action;
  secondary?: Action;
  isDestructive?: boolean;
  /** Shown above the buttons. */
  children?: ReactNode;
}

export function FooterAction({ primary, secondary, isDestructive, children }: FooterActionProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: bottom }}>
      <View className="gap-3 px-4 py-3">
        {children}
        <View className="flex-row gap-2">
          {secondary && <Button variant="outline" className="max-w-[60%] grow" {...secondary} />}
          <Button variant={isDestructive ? 'danger' : 'primary'} className="shrink grow-[4]" {...primary} />
        </View>
      </View>
    </View>
  );
}
