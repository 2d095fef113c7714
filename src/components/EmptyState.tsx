import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';

import type { Action } from './action';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({ icon, title, message, action, tone }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center px-8 py-10">
      <IconCircle icon={icon} tone={tone} size={64} />
      <Text variant="heading" className="mt-4 text-center">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" className="mt-1 max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {action && (
        <View className="mt-5 min-w-40">
          <Button variant="tonal" {...action} />
        </View>
      )}
    </View>
  );
}
