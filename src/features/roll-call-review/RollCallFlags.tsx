import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '@/components/Tag';
import { listRollCallFlags, type RollCall } from '@/domain/roll-call';

export function RollCallFlags({ rollCall, className }: { rollCall: RollCall; className: string }): ReactNode {
  const { t } = useTranslation('records');
  const flags = listRollCallFlags(rollCall);
  if (flags.length === 0) return null;

  return (
    <View className={`flex-row flex-wrap gap-1 ${className}`}>
      {flags.map((flag) => (
        <Tag key={flag} tone="danger" icon="warning" label={t(`rollCallFlag.${flag}`)} />
      ))}
    </View>
  );
}
