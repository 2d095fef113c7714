import { showToast, updateToast } from '@/components/overlay/toast';
import { findEventRow } from '@/database/events';
import type { ShiftEvent } from '@/domain/shift-event';
import { describeEventLocation } from '@/i18n/describe-records';
import { useFormatter, useLanguage } from '@/i18n/use-formatter';
import { useServices } from '@/services/ServicesProvider';

import { describeEvent } from './describe-event';

/** Returns a function that shows a new event's toast at once, and updates it when the address arrives. */
export function useEventToast(): (event: ShiftEvent) => void {
  const { session } = useServices();
  const formatter = useFormatter();
  const language = useLanguage();

  return function showEventToast(event) {
    const toastId = showToast({
      title: describeEvent(event, formatter),
      message: describeEventLocation(event, language),
    });
    const db = session.getUserDatabase();
    const unsubscribe = db.subscribe(() => {
      const storedEvent = findEventRow(db, event.id)?.record;
      if (storedEvent?.addressState === 'pending') return;
      unsubscribe();
      if (storedEvent) updateToast(toastId, { message: describeEventLocation(storedEvent, language) });
    });
  };
}
