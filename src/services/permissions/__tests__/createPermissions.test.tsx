import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { createPermissions } from '../createPermissions';

jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('react-native-health-connect', () => ({}));

const permissions = createPermissions(null);

// The responses are those of expo-notifications' NotificationPermissionsModule.kt.
test.each([
  ['before the first request', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['after a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['when granted', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['when granted but turned off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the notification status of Android 13 %s', async (_name, response: any, expectedStatus) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response);

  expect(await permissions.getStatus('notifications')).toBe(expectedStatus);
});

test('a location permission that can be requested again is undetermined', async () => {
  const response: any = { status: 'denied', granted: false, canAskAgain: true };
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);

  expect(await permissions.getStatus('location')).toBe('undetermined');
});

test('a refused request is denied even when it can be repeated', async () => {
  const response: any = { status: 'denied', granted: false, canAskAgain: true };
  jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValue(response);

  expect(await permissions.requestPermission('notifications')).toBe('denied');
});
