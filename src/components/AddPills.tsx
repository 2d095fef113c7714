import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from './action';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface AddPillsProps {
  actions: Pick<Action, 'label' | 'icon' | 'onPress'>[];
  className?: string;
}

export function AddPills({ actions, className = '' }: AddPillsProps): ReactNode {
  return (
    <View className={`flex-row flex-wrap gap-x-2 ${className}`}>
      {actions.map(({ label, icon = 'add', onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={onPress}
          className="min-h-12 min-w-[30%] grow justify-center"
        >
          <View className="min-h-9 flex-row items-center justify-center gap-0.5 rounded-full border border-border px-1.5">
            <Icon name={icon} size={16} />
            <Text variant="label" weight="bold">
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
