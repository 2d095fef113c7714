import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from './action';
import { Button } from './Button';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
  action?: Action;
}

export function SectionTitle({ title, trailing, action }: SectionTitleProps): ReactNode {
  return (
    <View className="mt-1 min-h-12 flex-row items-center gap-3 px-4">
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      {trailing}
      {action && <Button variant="text" size="small" className="items-end" {...action} />}
    </View>
  );
}
