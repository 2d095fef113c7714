import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { resumeWork } from '@/commands/edit-event';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { ShiftWithEvents } from '@/database/shifts';
import { isPostRollCallLate } from '@/domain/duty-span';
import { canResumeWork } from '@/domain/shift-close';
import type { ShiftEvent } from '@/domain/shift-event';
import { CloseShiftSheet } from '@/features/corrections/CloseShiftSheet';
import { ReasonSheet } from '@/features/corrections/ReasonSheet';
import { useServices } from '@/services/ServicesProvider';

import { useClockValue } from '../use-clock-value';

/** Replaces the event buttons between End work and the post-duty roll-call. */
export function WorkEndedActions({
  shift,
  events,
  endEvent,
}: ShiftWithEvents & { endEvent: ShiftEvent }): ReactNode {
  const { t } = useTranslation('today', { keyPrefix: 'workEnded' });
  const navigation = useNavigation();
  const services = useServices();
  const canResume = useClockValue((now) => canResumeWork(endEvent, now));
  const isLate = useClockValue((now) => isPostRollCallLate(endEvent.at, now));
  const [openSheet, setOpenSheet] = useState<'resume' | 'close' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View className="gap-2">
      {isLate ? (
        <Notice tone="warning" title={t('lateTitle')} message={t('lateMessage')} />
      ) : (
        <Notice tone="primary" title={t('title')} message={t('message')} />
      )}
      <Button
        variant={isLate ? 'outline' : 'primary'}
        label={t('finish')}
        icon="clipboard-outline"
        onPress={() => navigation.navigate('PostRollCall')}
      />
      {canResume ? (
        <Button variant="outline" label={t('resume')} onPress={() => setOpenSheet('resume')} />
      ) : (
        <Button
          variant={isLate ? 'primary' : 'outline'}
          label={t('closeWithout')}
          onPress={() => setOpenSheet('close')}
        />
      )}
      {openSheet === 'resume' && (
        <ReasonSheet
          title={t('resume')}
          consequence={t('resumeMessage')}
          commonReasons={['wrongButton', 'moreWork']}
          onConfirm={(reason) => resumeWork(services, reason)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'close' && <CloseShiftSheet shift={shift} events={events} onClose={closeSheet} />}
    </View>
  );
}
