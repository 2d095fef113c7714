import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';

interface CheckRowProps {
  stepNumber: number;
  title: string;
  /** Shown until the check is done. */
  hint: string;
  /** `null` until the check is done. */
  result: string | null;
  disabled?: boolean;
  onPress: () => void;
}

export function CheckRow({ stepNumber, hint, result, ...rowProps }: CheckRowProps): ReactNode {
  const leading = result ? (
    <IconCircle icon="checkmark" tone="success" size={32} />
  ) : (
    <View className="h-8 w-8 items-center justify-center rounded-full bg-muted">
      <Text variant="label" color="secondary">
        {stepNumber}
      </Text>
    </View>
  );

  return <ListRow leading={leading} subtitle={result ?? hint} {...rowProps} />;
}
