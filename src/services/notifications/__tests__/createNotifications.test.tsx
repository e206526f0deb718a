import * as ExpoNotifications from 'expo-notifications';
import { createNotifications } from '../createNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notification = { id: 'recap', title: 'Recap', body: 'Ready', path: '/recap' };

/** Returns the requests that the library received. */
async function scheduleNotification(isGranted: boolean, deliverAt?: Date) {
  const schedule = jest.mocked(ExpoNotifications.scheduleNotificationAsync).mockClear();
  jest.mocked(ExpoNotifications.getPermissionsAsync).mockResolvedValue({ granted: isGranted } as any);
  await createNotifications().scheduleNotification({ ...notification, deliverAt });
  return schedule.mock.calls.map(([request]) => request);
}

test('schedules a notification for its date, with its path', async () => {
  const date = new Date('2026-10-01T09:00:00Z');

  expect(await scheduleNotification(true, date)).toMatchObject([
    { identifier: 'recap', content: { data: { path: '/recap' } }, trigger: { type: 'date', date } },
  ]);
});

test('gives a notification without a date only a channel, which the library delivers at once', async () => {
  const [{ trigger }] = await scheduleNotification(true);

  expect(trigger).toEqual({ channelId: 'games' });
});

test('schedules nothing without the permission', async () => {
  expect(await scheduleNotification(false)).toEqual([]);
});

test('reports the tap that launched the app, and clears it', () => {
  const response: any = { notification: { request: { content: { data: { path: '/recap' } } } } };
  jest.mocked(ExpoNotifications.getLastNotificationResponse).mockReturnValue(response);
  const listener = jest.fn();

  createNotifications().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['/recap']]);
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});
