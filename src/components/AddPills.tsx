import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from './action';
import { Button } from './Button';

interface AddPillsProps {
  actions: Action[];
  className?: string;
}

export function AddPills({ actions, className = '' }: AddPillsProps): ReactNode {
  return (
    <View className={`flex-row flex-wrap gap-x-2 ${className}`}>
      {actions.map((action) => (
        <Button key={action.label} variant="outline" size="small" icon="add" {...action} />
      ))}
    </View>
  );
}
