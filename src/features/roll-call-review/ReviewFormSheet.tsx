import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { reviewRollCall } from '@/api/generated';
import { optionalText, requiredChoice } from '@/components/form/field-rules';
import { FormSegmentedChoice } from '@/components/form/FormSegmentedChoice';
import { FormSheet } from '@/components/form/FormSheet';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/overlay/toast';
import { formatAlcoholReading, listRollCallFlags, type RollCall } from '@/domain/roll-call';
import { canAllowRetest } from '@/domain/roll-call-review';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { i18n } from '@/i18n/i18n';
import { useServices } from '@/services/ServicesProvider';

import { applySavedRollCalls } from './roll-call-queries';

interface ReviewFormSheetProps {
  rollCall: RollCall;
  onSaved: () => void;
  onClose: () => void;
}

const reviewSchema = z
  .object({ retestAllowed: requiredChoice(z.boolean()), note: optionalText(INPUT_LIMITS.noteLength) })
  .refine(({ retestAllowed, note }) => !retestAllowed || note !== null, {
    path: ['note'],
    error: () => i18n.t('rollCallReview:review.reasonRequired'),
  });

export function ReviewFormSheet({ rollCall, onSaved, onClose }: ReviewFormSheetProps): ReactNode {
  const { t } = useTranslation(['rollCallReview', 'records']);
  const services = useServices();
  const isBlocking = canAllowRetest(rollCall);
  // After a first review, the only decision left is to allow the re-test.
  const hasDecision = isBlocking && rollCall.review === null;
  const form = useZodForm(reviewSchema, { retestAllowed: hasDecision ? null : isBlocking, note: '' });
  const isRetestAllowed = useWatch({ control: form.control, name: 'retestAllowed' });
  const flagLabels = listRollCallFlags(rollCall).map((flag) => t(`records:rollCallFlag.${flag}`));

  async function saveReview(body: z.output<typeof reviewSchema>): Promise<void> {
    const { data } = await reviewRollCall({
      client: services.api,
      path: { roll_call_id: rollCall.id },
      body,
    });
    onSaved();
    showToast({
      title: t(body.retestAllowed ? 'status.retestAllowed' : 'review.saved'),
      message: rollCall.driverName,
    });
    await applySavedRollCalls(services, [data]);
  }

  return (
    <FormSheet
      title={t('review.title')}
      form={form}
      onSubmit={saveReview}
      onClose={onClose}
      submitLabel={t('review.save')}
    >
      <Notice
        tone="danger"
        title={[rollCall.driverName, ...flagLabels].join(' · ')}
        message={
          isBlocking
            ? t('review.blocked', { reading: formatAlcoholReading(rollCall.alcoholMgL) })
            : (rollCall.symptoms ?? undefined)
        }
      />
      {hasDecision && (
        <FormSegmentedChoice
          control={form.control}
          name="retestAllowed"
          label={t('review.decision')}
          options={[
            { value: false, label: t('review.keepBlocked') },
            { value: true, label: t('review.allowRetest') },
          ]}
        />
      )}
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={t(isRetestAllowed ? 'review.reason' : 'review.note')}
        hint={isRetestAllowed ? t('review.retestHint') : undefined}
        isOptional={!isRetestAllowed}
      />
    </FormSheet>
  );
}
