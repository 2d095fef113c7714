import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import type { ShiftEvent } from '@/domain/shift-event';
import { describeCargo, describeEventLocation, formatQuantity } from '@/i18n/describe-records';
import { useLanguage } from '@/i18n/use-formatter';

export function EventDetails({ event }: { event: ShiftEvent }): ReactNode {
  const { t } = useTranslation('corrections');
  const language = useLanguage();
  if (event.deleted) return <Text variant="caption">{t('deleted', { reason: event.deleteReason })}</Text>;

  const typedDetails = [
    event.customer,
    describeCargo(event),
    formatQuantity(event.fuelLitres, 'L'),
    event.note,
  ];

  return (
    <>
      <Text variant="caption">{describeEventLocation(event, language)}</Text>
      {typedDetails.filter(Boolean).map((detail, index) => (
        <Text key={index} variant="caption" color="body" weight="medium">
          {detail}
        </Text>
      ))}
    </>
  );
}
