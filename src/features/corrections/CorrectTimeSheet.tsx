import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDateTimeField } from '@/components/form/FormDateTimeField';
import { FormSheet } from '@/components/form/FormSheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { orderAfterSameMinute } from '@/domain/event-order';
import { useFormatter } from '@/i18n/use-formatter';
import { useServices } from '@/services/ServicesProvider';

import { reasonRule, timeRule } from './correction-rules';
import { ReasonField } from './ReasonField';
import type { EventSheetProps } from './sheet-props';
import { useShiftEditor } from './use-shift-editor';

const timeSchema = z.object({ at: timeRule, reason: reasonRule });

export function CorrectTimeSheet({ shift, events, event, onClose }: EventSheetProps): ReactNode {
  const { t } = useTranslation('corrections');
  const { formatFullDateTime, formatTime } = useFormatter(shift.timeZone);
  const { generateId } = useServices();
  const { correctEvents } = useShiftEditor(shift.id);
  const form = useZodForm(timeSchema, { at: event.at, reason: '' });

  async function saveTime({ at: pickedAt, reason }: z.output<typeof timeSchema>): Promise<void> {
    // The picker drops the seconds of `event.at`.
    const isSameMinute = formatFullDateTime(pickedAt) === formatFullDateTime(event.at);
    if (isSameMinute) return form.setError('at', { message: t('correctTime.unchanged') });
    const at = orderAfterSameMinute(
      pickedAt,
      events.filter((other) => other.at < event.at),
    );
    await correctEvents({ reason, changes: [{ id: generateId(), eventId: event.id, kind: 'time', at }] });
    onClose();
  }

  return (
    <FormSheet
      title={t('correctTime.title')}
      form={form}
      errorFields={{ time_in_future: 'at', event_outside_shift: 'at' }}
      onSubmit={saveTime}
      onClose={onClose}
    >
      <FormDateTimeField
        control={form.control}
        name="at"
        label={t('time')}
        hint={t('correctTime.hint', { time: formatTime(event.at) })}
        timeZone={shift.timeZone}
        defaultValue={event.at}
      />
      <ReasonField control={form.control} name="reason" commonReasons={['late', 'battery']} />
    </FormSheet>
  );
}
