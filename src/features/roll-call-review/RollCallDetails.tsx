import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailRow } from '@/components/DetailRow';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { RollCall } from '@/domain/roll-call';
import {
  describeRollCallField,
  ROLL_CALL_FIELD_NAMES,
  type RollCallFieldName,
} from '@/i18n/describe-records';
import { useFormatter, useLanguage } from '@/i18n/use-formatter';

import { RollCallFlags } from './RollCallFlags';

const PARAGRAPH_FIELD_NAMES: RollCallFieldName[] = ['symptoms', 'instructions', 'dutyReport', 'handoverNote'];

function AnswerRow({ rollCall, name }: { rollCall: RollCall; name: RollCallFieldName }): ReactNode {
  const { label, value, isFlagged } = describeRollCallField(rollCall, name, useLanguage());
  if (!value) return null;
  if (!PARAGRAPH_FIELD_NAMES.includes(name)) {
    return <DetailRow label={label} value={value} valueColor={isFlagged ? 'danger' : 'title'} />;
  }
  return (
    <View accessible className="gap-0.5 py-1.5">
      <Text size={14} color="secondary">
        {label}
      </Text>
      <Text size={14} weight="medium" color="title">
        {value}
      </Text>
    </View>
  );
}

/** The answers that were given, followed by the manager's review and confirmation. */
export function RollCallDetails({ rollCall }: { rollCall: RollCall }): ReactNode {
  const { t } = useTranslation('rollCallReview');
  const { formatDateTime } = useFormatter();
  const { review, confirmation } = rollCall;

  return (
    <View>
      <RollCallFlags rollCall={rollCall} className="mb-1" />
      {ROLL_CALL_FIELD_NAMES.map((name) => (
        <AnswerRow key={name} rollCall={rollCall} name={name} />
      ))}
      {review && (
        <Notice
          tone="primary"
          icon="shield-checkmark-outline"
          title={t(review.retestAllowed ? 'status.retestAllowed' : 'status.reviewed')}
          message={[review.note, `${review.reviewedByName} · ${formatDateTime(review.reviewedAt)}`]
            .filter(Boolean)
            .join('\n')}
          className="mt-2"
        />
      )}
      {confirmation && (
        <View className="mt-2 flex-row items-center gap-1.5">
          <Icon name="checkmark-circle" size={16} color="success" />
          <Text variant="caption" tabular className="flex-1">
            {t('confirm.by', {
              name: confirmation.confirmedByName,
              time: formatDateTime(confirmation.confirmedAt),
            })}
          </Text>
        </View>
      )}
    </View>
  );
}
