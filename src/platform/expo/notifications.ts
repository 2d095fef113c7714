import * as Notifications from 'expo-notifications';

import type { NotificationScheduler } from '../notifications';

const CHANNEL_ID = 'reminders';

export function createNotificationScheduler(): NotificationScheduler {
  // Without a handler, a notification that is due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestAccess(channelName) {
      // Android 13 shows the prompt only after a channel exists. On iOS this call does nothing.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted;
    },

    async scheduleNotification({ id, at, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { at } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: Date.parse(at),
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
  };
}

/**
 * Without the exact-alarm permission, Android 12 and later can delay a scheduled notification past the limit
 * that it warns of. The location task runs throughout a shift, so it calls this to bound the delay.
 */
export async function presentOverdueNotifications(): Promise<void> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  const overdueRequests = requests.filter(
    ({ content }) => Date.parse(String(content.data?.at)) <= Date.now(),
  );
  for (const { identifier, content } of overdueRequests) {
    await Notifications.cancelScheduledNotificationAsync(identifier);
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title: content.title, body: content.body, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  }
}
