import { z } from 'zod';

import { requiredDecimal } from '@/components/form/field-rules';
import type { HourLimits } from '@/domain/company';
import { i18n } from '@/i18n/i18n';

export type HourLimitName = keyof HourLimits;
/** Hours as typed. `null` turns a limit off. */
export type HourLimitInputs = Record<HourLimitName, string | null>;

const MINUTES_PER_HOUR = 60;
const MIN_LIMIT_HOURS = 0.5;

/** 改善基準告示, in force from April 2024. The server gives a new company the same values. */
export const STANDARD_HOURS: Record<HourLimitName, string> = {
  dutySpanMinutes: '13',
  maxDutySpanMinutes: '15',
  monthlyDutySpanMinutes: '284',
  targetRestMinutes: '11',
  minRestMinutes: '9',
  continuousDrivingMinutes: '4',
};

export const HOUR_LIMIT_NAMES = Object.keys(STANDARD_HOURS) as HourLimitName[];

function createLimitRule(maxHours: number): z.ZodType<number | null, string | null> {
  return requiredDecimal({ min: MIN_LIMIT_HOURS, max: maxHours })
    .transform((hours) => Math.round(hours * MINUTES_PER_HOUR))
    .nullable();
}

function isOrdered(lowerMinutes: number | null, upperMinutes: number | null): boolean {
  return lowerMinutes === null || upperMinutes === null || lowerMinutes <= upperMinutes;
}

export const hourLimitsSchema: z.ZodType<HourLimits, HourLimitInputs> = z
  .object({
    dutySpanMinutes: createLimitRule(24),
    maxDutySpanMinutes: createLimitRule(24),
    monthlyDutySpanMinutes: createLimitRule(31 * 24),
    targetRestMinutes: createLimitRule(24),
    minRestMinutes: createLimitRule(24),
    continuousDrivingMinutes: createLimitRule(24),
  })
  .refine((limits) => isOrdered(limits.dutySpanMinutes, limits.maxDutySpanMinutes), {
    path: ['maxDutySpanMinutes'],
    error: () => i18n.t('company:limits.maxBelowDaily'),
  })
  .refine((limits) => isOrdered(limits.minRestMinutes, limits.targetRestMinutes), {
    path: ['minRestMinutes'],
    error: () => i18n.t('company:limits.minAboveTarget'),
  });

export function toHourLimitInputs(limits: HourLimits): HourLimitInputs {
  const inputs: HourLimitInputs = { ...STANDARD_HOURS };
  for (const name of HOUR_LIMIT_NAMES) {
    const minutes = limits[name];
    // Two decimals are enough to give back the same minute.
    inputs[name] = minutes === null ? null : String(Number((minutes / MINUTES_PER_HOUR).toFixed(2)));
  }
  return inputs;
}
