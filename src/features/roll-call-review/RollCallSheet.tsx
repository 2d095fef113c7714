import compact from 'lodash/compact';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Action } from '@/components/action';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { FooterAction } from '@/components/FooterAction';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlay/Sheet';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Text } from '@/components/Text';
import type { RollCall } from '@/domain/roll-call';
import { canAllowRetest, needsReview } from '@/domain/roll-call-review';
import { useFormatter } from '@/i18n/use-formatter';

import { canConfirm, useConfirmRollCalls } from './confirm-roll-calls';
import { ReviewFormSheet } from './ReviewFormSheet';
import { useRollCall } from './roll-call-queries';
import { RollCallDetails } from './RollCallDetails';

interface RollCallSheetProps {
  rollCallId: string;
  /** Shown while the current record loads. */
  initialRollCall?: RollCall;
  onOpenReport: (shiftId: string) => void;
  onClose: () => void;
}

function RollCallContent({
  rollCall,
  onOpenReport,
}: { rollCall: RollCall } & Pick<RollCallSheetProps, 'onOpenReport'>): ReactNode {
  const { t } = useTranslation('rollCallReview');
  const { formatDateTime } = useFormatter();
  const { driverName, vehiclePlate, at, shiftId } = rollCall;

  return (
    <>
      <ListRow
        leading={<Avatar name={driverName} />}
        title={driverName}
        subtitle={`${formatDateTime(at)} · ${vehiclePlate}`}
      />
      <View className="px-4 py-3">
        <RollCallDetails rollCall={rollCall} />
        {shiftId && (
          <Button
            variant="text"
            size="small"
            icon="document-text-outline"
            label={t('openReport')}
            onPress={() => onOpenReport(shiftId)}
            className="-mb-2 self-start"
          />
        )}
      </View>
    </>
  );
}

export function RollCallSheet({
  rollCallId,
  initialRollCall,
  onOpenReport,
  onClose,
}: RollCallSheetProps): ReactNode {
  const { t } = useTranslation(['rollCallReview', 'records']);
  const query = useRollCall(rollCallId, initialRollCall);
  const confirmMutation = useConfirmRollCalls();
  const [isReviewing, setIsReviewing] = useState(false);
  const rollCall = query.data;

  /** The first action is the primary one. A flagged roll-call is reviewed before it is confirmed. */
  function listActions(): Action[] {
    if (!rollCall) return [];
    const startReview = (): void => setIsReviewing(true);
    if (needsReview(rollCall)) return [{ label: t('review.action'), onPress: startReview }];

    const confirmRollCall = (): void => confirmMutation.mutate([rollCallId], { onSuccess: onClose });
    return compact([
      canConfirm(rollCall) && {
        label: t('confirm.action'),
        loading: confirmMutation.isPending,
        onPress: confirmRollCall,
      },
      canAllowRetest(rollCall) && { label: t('review.allowRetest'), onPress: startReview },
    ]);
  }

  if (rollCall && isReviewing)
    return <ReviewFormSheet rollCall={rollCall} onSaved={onClose} onClose={() => setIsReviewing(false)} />;

  const [primary, secondary] = listActions();
  return (
    <Sheet
      title={t(rollCall ? `records:rollCallType.${rollCall.type}` : 'sheetTitle')}
      onClose={onClose}
      footer={
        primary && (
          <FooterAction primary={primary} secondary={secondary}>
            {rollCall && canConfirm(rollCall) && <Text variant="caption">{t('confirm.consequence')}</Text>}
          </FooterAction>
        )
      }
    >
      <QueryBoundary query={query}>
        {(loadedRollCall) => <RollCallContent rollCall={loadedRollCall} onOpenReport={onOpenReport} />}
      </QueryBoundary>
    </Sheet>
  );
}
