import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateTimeField } from '@/components/form/FormDateTimeField';
import { FormSheet } from '@/components/form/FormSheet';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { showToast } from '@/components/overlay/toast';
import { orderAfterSameMinute } from '@/domain/event-order';
import { getEarliestEndTime } from '@/domain/shift-close';
import { useServices } from '@/services/ServicesProvider';

import {
  buildEventAdditions,
  describeMissedEventType,
  type MissedEvent,
  missedEventSchema,
} from './missed-event';
import { ReasonField } from './ReasonField';
import type { ShiftSheetProps } from './sheet-props';
import { useShiftEditor } from './use-shift-editor';

export function MissedEventSheet({
  type,
  shift,
  events,
  onClose,
}: ShiftSheetProps & Pick<MissedEvent, 'type'>): ReactNode {
  const { t } = useTranslation('corrections');
  const { generateId } = useServices();
  const { correctEvents } = useShiftEditor(shift.id);
  const form = useZodForm(missedEventSchema, {
    type,
    at: null,
    breakEndAt: null,
    fuelLitres: '',
    note: '',
    reason: '',
  });
  const { control } = form;
  const at = useWatch({ control, name: 'at' });
  const timeProps = {
    control,
    timeZone: shift.timeZone,
    defaultValue: at ?? getEarliestEndTime(shift, events),
  };
  const isBreak = type === 'breakStart';

  async function addEvent(missedEvent: MissedEvent): Promise<void> {
    const eventAt = orderAfterSameMinute(
      missedEvent.at,
      events.filter((event) => event.type !== 'end'),
    );
    await correctEvents({
      reason: missedEvent.reason,
      changes: buildEventAdditions({ ...missedEvent, at: eventAt }, generateId),
    });
    showToast({ title: t('addEvent.saved') });
    onClose();
  }

  return (
    <FormSheet
      title={t('addEvent.formTitle', { event: describeMissedEventType(type) })}
      form={form}
      onSubmit={addEvent}
      onClose={onClose}
    >
      <FormDateTimeField {...timeProps} name="at" label={t(isBreak ? 'addEvent.breakStart' : 'time')} />
      {isBreak && <FormDateTimeField {...timeProps} name="breakEndAt" label={t('addEvent.breakEnd')} />}
      {type === 'refuel' && (
        <FormTextField
          control={control}
          name="fuelLitres"
          label={t('litres')}
          unit="L"
          inputMode="decimal"
          isOptional
        />
      )}
      {type === 'incident' && (
        <FormTextField control={control} name="note" label={t('incidentNote')} multiline isOptional />
      )}
      <ReasonField control={control} name="reason" commonReasons={['forgot', 'battery']} />
    </FormSheet>
  );
}
