import { useEffect } from 'react';

import type { UserDatabase } from '@/database/local-store';
import { findLatestDuty } from '@/database/reports';
import { findUnclosedShift } from '@/database/shifts';
import type { HourLimits } from '@/domain/company';
import {
  getHourReminderTimes,
  type HourReminderKind,
  type HourReminderTimes,
  NO_HOUR_REMINDERS,
} from '@/domain/driver-hours';
import type { Timestamp } from '@/domain/time';
import { i18n } from '@/i18n/i18n';
import { useLanguage } from '@/i18n/use-formatter';
import type { AppServices } from '@/services/app-services';
import { useServices } from '@/services/ServicesProvider';
import { useMembership } from '@/services/session-hooks';
import { useLocalQuery } from '@/services/use-local-query';

function readReminderTimes(db: UserDatabase, limits: HourLimits): HourReminderTimes {
  const unclosedShift = findUnclosedShift(db);
  const duty = unclosedShift && findLatestDuty(db);
  return duty
    ? getHourReminderTimes(unclosedShift.shift, unclosedShift.events, duty.startAt, limits)
    : NO_HOUR_REMINDERS;
}

function updateReminder(
  { notifications, clock }: AppServices,
  kind: HourReminderKind,
  at: Timestamp | null,
): Promise<void> {
  if (at === null || at <= clock.now()) return notifications.cancelNotification(kind);
  return notifications.scheduleNotification({
    id: kind,
    at,
    title: i18n.t(`today:reminder.${kind}.title`),
    body: i18n.t(`today:reminder.${kind}.body`),
  });
}

function updateReminders(services: AppServices, times: HourReminderTimes): void {
  Promise.all([
    updateReminder(services, 'continuousDriving', times.continuousDriving),
    updateReminder(services, 'dutySpan', times.dutySpan),
  ]).catch(services.crashReporter.reportError);
}

/** Reschedules the local notifications when their times or the language change. */
export function useHourReminders(): void {
  const services = useServices();
  const language = useLanguage();
  const { continuousDriving, dutySpan } = useLocalQuery(
    readReminderTimes,
    useMembership().company.hourLimits,
  );

  useEffect(() => {
    updateReminders(services, { continuousDriving, dutySpan });
    // Today also unmounts after a 401, but then the shift continues and keeps its reminders.
    return () => {
      if (services.session.state.getState().status === 'deactivated')
        updateReminders(services, NO_HOUR_REMINDERS);
    };
  }, [services, continuousDriving, dutySpan, language]);
}
