import type { Language } from '@/domain/company';
import type { Correction } from '@/domain/correction';
import type { Report } from '@/domain/report';
import {
  formatAlcoholReading,
  listRollCallFlags,
  type RollCall,
  type RollCallFlag,
} from '@/domain/roll-call';
import { getEventLocation, type ShiftEvent, type StopDetails } from '@/domain/shift-event';

import { createFormatter } from './formatter';
import { i18n } from './i18n';

// Screens pass the phone's language and documents the company's, so each function takes `language`.

export type RollCallFieldName = (typeof ROLL_CALL_FIELD_NAMES)[number];

export interface RollCallField {
  label: string;
  /** `null` when the optional field was left empty. */
  value: string | null;
  isFlagged: boolean;
}

/** In display order. */
export const ROLL_CALL_FIELD_NAMES = [
  'alcoholMgL',
  'detectorUsed',
  'health',
  'symptoms',
  'sleepOk',
  'checkerName',
  'method',
  'methodDetail',
  'instructions',
  'dutyReport',
  'handoverNote',
] as const;

const FIELD_FLAGS: Partial<Record<RollCallFieldName, RollCallFlag>> = {
  alcoholMgL: 'alcohol',
  detectorUsed: 'noDetector',
  health: 'unwell',
  sleepOk: 'insufficientSleep',
};
const COORDINATE_FRACTION_DIGITS = 5;
const QUANTITY_FORMAT = new Intl.NumberFormat('en', { maximumFractionDigits: 2 });

function describeRollCallValue(
  rollCall: RollCall,
  name: RollCallFieldName,
  language: Language,
): string | null {
  const t = i18n.getFixedT(language, 'records');
  switch (name) {
    case 'alcoholMgL':
      return `${formatAlcoholReading(rollCall.alcoholMgL)} mg/L`;
    case 'detectorUsed':
    case 'sleepOk':
      return t(rollCall[name] ? 'answer.yes' : 'answer.no');
    case 'health':
      return t(`health.${rollCall.health}`);
    case 'method':
      return rollCall.method && t(`rollCallMethod.${rollCall.method}`);
    default:
      return rollCall[name];
  }
}

export function describeRollCallField(
  rollCall: RollCall,
  name: RollCallFieldName,
  language: Language,
): RollCallField {
  return {
    label: i18n.t(`records:rollCallField.${name}`, { lng: language }),
    value: describeRollCallValue(rollCall, name, language),
    isFlagged: listRollCallFlags(rollCall).some((flag) => flag === FIELD_FLAGS[name]),
  };
}

export function describeEventLocation(event: ShiftEvent, language: Language): string {
  const t = i18n.getFixedT(language, 'records', 'location');
  const location = getEventLocation(event);
  switch (location.kind) {
    case 'address':
      return location.address;
    case 'coordinates': {
      const degrees = [location.lat, location.lon].map((value) => value.toFixed(COORDINATE_FRACTION_DIGITS));
      return t('coordinates', { coordinates: degrees.join(', ') });
    }
    default:
      return t(location.kind);
  }
}

/** Shows a typed quantity with the decimals that it has: `128,400 km`, `85.25 L`. */
export function formatQuantity(value: number | null, unit: 'km' | 'kg' | 'L'): string | null {
  return value === null ? null : `${QUANTITY_FORMAT.format(value)} ${unit}`;
}

export function describeCargo({ cargo, weightKg }: StopDetails): string {
  return [cargo, formatQuantity(weightKg, 'kg')].filter(Boolean).join(' · ');
}

/** Names the event and its change, with the original time where there was one. */
export function describeCorrection(
  { kind, eventId, previousAt, at, address }: Correction,
  { shift, events }: Pick<Report, 'shift' | 'events'>,
  language: Language,
): string {
  const t = i18n.getFixedT(language, ['reports', 'records']);
  const formatter = createFormatter(language, shift.timeZone);
  const event = events.find(({ id }) => id === eventId);
  return t(`correction.${kind}`, {
    event: event && t(`records:eventType.${event.type}`),
    previousTime: previousAt && formatter.formatShiftTime(shift.startedAt, previousAt),
    time: at && formatter.formatShiftTime(shift.startedAt, at),
    address,
  });
}
