import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';

const RESULT_ICONS = { success: 'checkmark', warning: 'construct', danger: 'close' } as const;

export interface CheckResult {
  tone: keyof typeof RESULT_ICONS;
  summary: string;
}

interface CheckRowProps {
  stepNumber: number;
  title: string;
  /** Shown until the check is done. */
  hint: string;
  /** `null` until the check is done. */
  result: CheckResult | null;
  /** Opens an empty form, so it repeats a check that is done. */
  onPress?: () => void;
}

export function CheckRow({ stepNumber, title, hint, result, onPress }: CheckRowProps): ReactNode {
  const leading = result ? (
    <IconCircle icon={RESULT_ICONS[result.tone]} tone={result.tone} size={32} />
  ) : (
    <View className="h-8 w-8 items-center justify-center rounded-full bg-muted">
      <Text variant="label" color="secondary">
        {stepNumber}
      </Text>
    </View>
  );

  return (
    <ListRow
      leading={leading}
      title={title}
      subtitle={result?.summary ?? hint}
      trailing={result && onPress && <Icon name="refresh" size={18} color="secondary" />}
      hasChevron={result === null}
      onPress={onPress}
    />
  );
}
