import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveDriver, LiveStatus } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { formatAlcoholReading } from '@/domain/roll-call';
import { useFormatter } from '@/i18n/use-formatter';
import type { Tone } from '@/theme/colors';

interface OffDutyDriverRowProps {
  driver: LiveDriver;
  onOpenDriver: (driver: LiveDriver) => void;
}

const STATUS_TONES: Partial<Record<LiveStatus, Tone>> = { awaitingRollCall: 'primary', blocked: 'danger' };

export const OffDutyDriverRow = memo(function OffDutyDriverRow({
  driver,
  onOpenDriver,
}: OffDutyDriverRowProps): ReactNode {
  const { t } = useTranslation('liveMap');
  const { formatTime, formatTimeRange } = useFormatter();
  const { displayName, status, shift, blockingRollCall } = driver;

  function describeRecord(): string | null {
    if (status === 'blocked' && blockingRollCall) {
      const { alcoholMgL, at } = blockingRollCall;
      return t('row.blocked', { reading: formatAlcoholReading(alcoholMgL), time: formatTime(at) });
    }
    return shift && formatTimeRange(shift.startedAt, shift.workEndedAt);
  }

  return (
    <ListRow
      title={displayName}
      subtitle={describeRecord()}
      leading={<Avatar name={displayName} tone={STATUS_TONES[status] ?? 'neutral'} />}
      onPress={status === 'notStarted' ? undefined : () => onOpenDriver(driver)}
    />
  );
});
