import type { Timestamp } from '@/domain/time';

export interface LocalNotification {
  id: string;
  at: Timestamp;
  title: string;
  body: string;
}

export interface NotificationScheduler {
  /** Resolves to whether access is granted. Android lists `channelName` in its settings. */
  requestAccess: (channelName: string) => Promise<boolean>;
  /** Replaces a scheduled notification that has the same `id`. `at` must be in the future. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  /** Idempotent. */
  cancelNotification: (id: string) => Promise<void>;
}
