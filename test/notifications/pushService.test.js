import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushService } from '../../services/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'apns-token' })),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'denied', canAskAgain: false })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

it('creates the Android channel before it asks for permission', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await createPushService({}).requestPermission();

  platform.restore();
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('reports a refusal that cannot be asked again as blocked', async () => {
  expect(await createPushService({}).requestPermission()).toBe('blocked');
});

it('registers the native device token with the server', async () => {
  const api = { PUT: jest.fn() };
  const push = createPushService(api);

  await push.register(await push.getToken());

  const body = { token: 'apns-token', platform: 'ios' };
  expect(api.PUT).toHaveBeenCalledWith('/push-device', { body });
});

it('delivers the tap that started the app, and clears it', () => {
  const data = { kind: 'results_ready', ref: '81' };
  const response = { notification: { request: { content: { data } } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  createPushService({}).subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
