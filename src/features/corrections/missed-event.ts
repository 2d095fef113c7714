import { z } from 'zod';

import { optionalDecimal, optionalText } from '@/components/form/field-rules';
import type { EventChange } from '@/domain/correction';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { i18n } from '@/i18n/i18n';

import { reasonRule, timeRule } from './correction-rules';

/** `breakStart` stands for a whole break, with its `breakEndAt`. */
export const MISSED_EVENT_TYPES = [
  'arriveLoad',
  'loadStart',
  'loadDone',
  'departLoad',
  'arriveDelivery',
  'deliveryStart',
  'deliveryDone',
  'departDelivery',
  'breakStart',
  'refuel',
  'incident',
] as const;

export const missedEventSchema = z
  .object({
    type: z.enum(MISSED_EVENT_TYPES),
    at: timeRule,
    breakEndAt: z.string().nullable(),
    fuelLitres: optionalDecimal({ max: INPUT_LIMITS.fuelLitres }),
    note: optionalText(INPUT_LIMITS.noteLength),
    reason: reasonRule,
  })
  .refine(({ type, breakEndAt }) => type !== 'breakStart' || breakEndAt !== null, {
    path: ['breakEndAt'],
    error: () => i18n.t('corrections:timeRequired'),
  });

export type MissedEvent = z.output<typeof missedEventSchema>;

export function buildEventAdditions(missedEvent: MissedEvent, generateId: () => string): EventChange[] {
  const { type, at, breakEndAt, note, fuelLitres } = missedEvent;
  const events = [
    { type, at, note, fuelLitres },
    ...(breakEndAt === null
      ? []
      : [{ type: 'breakEnd', at: breakEndAt, note: null, fuelLitres: null } as const]),
  ];
  return events.map((event) => ({ id: generateId(), eventId: generateId(), kind: 'addEvent', ...event }));
}

export function describeMissedEventType(type: MissedEvent['type']): string {
  return type === 'breakStart' ? i18n.t('corrections:addEvent.break') : i18n.t(`records:eventType.${type}`);
}
