import { createStore } from 'zustand/vanilla';

import type { LocalNotification, NotificationScheduler } from '@/platform/notifications';

export class FakeNotificationScheduler implements NotificationScheduler {
  readonly store = createStore<{ notifications: LocalNotification[] }>(() => ({ notifications: [] }));

  requestAccess = async (): Promise<boolean> => true;

  scheduleNotification = async (notification: LocalNotification): Promise<void> => {
    this.store.setState({ notifications: [...this.listOtherNotifications(notification.id), notification] });
  };

  cancelNotification = async (id: string): Promise<void> => {
    this.store.setState({ notifications: this.listOtherNotifications(id) });
  };

  listNotifications = (): LocalNotification[] => this.store.getState().notifications;

  private listOtherNotifications(id: string): LocalNotification[] {
    return this.listNotifications().filter((notification) => notification.id !== id);
  }
}
