import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { formatAlcoholReading, type RollCall } from '@/domain/roll-call';
import { needsReview } from '@/domain/roll-call-review';
import { useFormatter } from '@/i18n/use-formatter';

import { RollCallFlags } from './RollCallFlags';

function StatusTag({ rollCall }: { rollCall: RollCall }): ReactNode {
  const { t } = useTranslation('rollCallReview');
  if (needsReview(rollCall)) return <Tag tone="warning" label={t('status.toReview')} />;
  return rollCall.confirmation ? (
    <Tag tone="success" icon="checkmark" label={t('status.confirmed')} />
  ) : (
    <Tag label={t('status.unconfirmed')} />
  );
}

export function RollCallRow({ rollCall, onPress }: { rollCall: RollCall; onPress: () => void }): ReactNode {
  const { t } = useTranslation('rollCallReview');
  const { formatTime } = useFormatter();
  const { driverName, type, at, shiftId, alcoholMgL, review } = rollCall;
  const details = [
    t(`type.${type}`),
    formatTime(at),
    shiftId === null && t('noShift'),
    review?.retestAllowed && t('status.retestAllowed'),
  ];

  return (
    <ListRow
      leading={<Avatar name={driverName} tone={needsReview(rollCall) ? 'danger' : 'primary'} />}
      title={driverName}
      subtitle={
        <>
          <Text variant="caption" tabular>
            {details.filter(Boolean).join(' · ')}
          </Text>
          <RollCallFlags rollCall={rollCall} className="mt-0.5" />
        </>
      }
      trailing={
        <View className="items-end gap-1">
          <Text weight="bold" color={alcoholMgL > 0 ? 'danger' : 'title'} tabular>
            {formatAlcoholReading(alcoholMgL)}
            <Text variant="caption"> mg/L</Text>
          </Text>
          <StatusTag rollCall={rollCall} />
        </View>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
