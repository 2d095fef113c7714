import { SECOND_MS } from '@/domain/time';
import { useNow } from '@/platform/use-now';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import type { FakeNotificationScheduler } from '../../stand-ins/fake-notification-scheduler';

const DISPLAY_DURATION_MS = 6 * SECOND_MS;

/** Shows each scheduled notification when the clock reaches it. */
export function NotificationBanner({ scheduler }: { scheduler: FakeNotificationScheduler }): ReactNode {
  const now = useNow(SECOND_MS);
  const dueNotification = useStore(scheduler.store).notifications.find(({ at }) => at <= now);

  useEffect(() => {
    if (dueNotification === undefined) return;
    const timeoutId = setTimeout(
      () => void scheduler.cancelNotification(dueNotification.id),
      DISPLAY_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [dueNotification, scheduler]);

  if (dueNotification === undefined) return null;
  return (
    <aside className="preview-notification preview-controls" aria-label="Notification">
      <strong>{dueNotification.title}</strong>
      <p>{dueNotification.body}</p>
    </aside>
  );
}
