import type { ShiftEvent } from '@/domain/shift-event';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';

/** For example, `Arrive loading · 09:41`. */
export function describeEvent(event: ShiftEvent, formatter: Formatter): string {
  return `${i18n.t(`records:eventType.${event.type}`)} · ${formatter.formatTime(event.at)}`;
}
