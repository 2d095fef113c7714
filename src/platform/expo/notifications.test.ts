import * as Notifications from 'expo-notifications';

import { buildTime } from '@testing/factories';

import { createNotificationScheduler, presentOverdueNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications = jest.mocked(Notifications);

function mockPromptAnswer(granted: boolean) {
  expoNotifications.requestPermissionsAsync.mockResolvedValue({
    granted,
  } as Notifications.NotificationPermissionsStatus);
}

it('schedules a notification under its id, so that a second one replaces it', async () => {
  const at = buildTime('09:30');

  await createNotificationScheduler().scheduleNotification({
    id: 'break',
    at,
    title: 'Break due',
    body: 'In 30 min',
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'break',
    content: { title: 'Break due', body: 'In 30 min', sound: true, data: { at } },
    trigger: { type: 'date', date: Date.parse(at), channelId: 'reminders' },
  });
});

it('cancels a notification by its id', async () => {
  await createNotificationScheduler().cancelNotification('break');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('break');
});

it('creates a high-importance channel with the translated name', async () => {
  mockPromptAnswer(true);

  await createNotificationScheduler().requestAccess('休憩のお知らせ');

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: '休憩のお知らせ',
    importance: Notifications.AndroidImportance.HIGH,
  });
});

it('reports a refused prompt', async () => {
  mockPromptAnswer(false);

  expect(await createNotificationScheduler().requestAccess('Reminders')).toBe(false);
});

it('shows a notification that is due while the app is open', async () => {
  createNotificationScheduler();
  const handler = expoNotifications.setNotificationHandler.mock.lastCall?.[0];

  expect(await handler?.handleNotification({} as Notifications.Notification)).toMatchObject({
    shouldShowBanner: true,
  });
});

describe('presentOverdueNotifications', () => {
  beforeEach(() => {
    const content = { title: 'Break due', body: 'In 30 min', data: { at: buildTime('09:30') } };
    expoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'break', content } as unknown as Notifications.NotificationRequest,
    ]);
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('presents a notification that is still scheduled after its time', async () => {
    jest.useFakeTimers({ now: Date.parse(buildTime('09:31')) });

    await presentOverdueNotifications();

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'break',
      content: { title: 'Break due', body: 'In 30 min', sound: true },
      trigger: { channelId: 'reminders' },
    });
  });

  it('cancels the delayed delivery of an overdue notification', async () => {
    jest.useFakeTimers({ now: Date.parse(buildTime('09:31')) });

    await presentOverdueNotifications();

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('break');
  });

  it('does not present a notification before its time', async () => {
    jest.useFakeTimers({ now: Date.parse(buildTime('09:29')) });

    await presentOverdueNotifications();

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});
