import { type CalendarDate, getCalendarDate } from '@/domain/calendar';
import { MINUTE_MS } from '@/domain/time';
import { useNow } from '@/platform/use-now';
import { useMembership } from '@/services/session-hooks';

/** The current date in the company's time zone. */
export function useToday(): CalendarDate {
  return getCalendarDate(useNow(MINUTE_MS), useMembership().company.timeZone);
}
