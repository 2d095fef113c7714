import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DetailRow } from '@/components/DetailRow';
import { FormDateTimeField } from '@/components/form/FormDateTimeField';
import { FormSheet } from '@/components/form/FormSheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/overlay/toast';
import { orderAfterSameMinute } from '@/domain/event-order';
import { getEarliestEndTime } from '@/domain/shift-close';
import { findEndEvent } from '@/domain/shift-event';
import { useFormatter } from '@/i18n/use-formatter';

import { reasonRule, timeRule } from './correction-rules';
import { ReasonField } from './ReasonField';
import type { ShiftSheetProps } from './sheet-props';
import { useShiftEditor } from './use-shift-editor';

const closeSchema = z.object({ endedAt: timeRule, reason: reasonRule });

export function CloseShiftSheet({ shift, events, onClose }: ShiftSheetProps): ReactNode {
  const { t } = useTranslation('corrections', { keyPrefix: 'closeShift' });
  const { formatDateTime } = useFormatter(shift.timeZone);
  const { closeShift } = useShiftEditor(shift.id);
  const endEvent = findEndEvent(events);
  const lastEventAt = getEarliestEndTime(shift, events);
  const form = useZodForm(closeSchema, { endedAt: endEvent?.at ?? null, reason: '' });

  async function submitClose({ endedAt, reason }: z.output<typeof closeSchema>): Promise<void> {
    await closeShift({ endedAt: orderAfterSameMinute(endedAt, events), reason });
    showToast({ title: t('saved') });
    onClose();
  }

  return (
    <FormSheet
      title={t('title')}
      submitLabel={t('title')}
      isDestructive
      form={form}
      errorFields={endEvent ? {} : { end_before_last_event: 'endedAt', time_in_future: 'endedAt' }}
      onSubmit={submitClose}
      onClose={onClose}
    >
      <Notice tone="warning" title={t('noticeTitle')} message={t('noticeMessage')} />
      {endEvent ? (
        <DetailRow label={t('endedAt')} value={formatDateTime(endEvent.at)} />
      ) : (
        <FormDateTimeField
          control={form.control}
          name="endedAt"
          label={t('endedAt')}
          hint={t('hint', { time: formatDateTime(lastEventAt) })}
          timeZone={shift.timeZone}
          defaultValue={lastEventAt}
        />
      )}
      <ReasonField control={form.control} name="reason" commonReasons={['forgot', 'battery']} />
    </FormSheet>
  );
}
