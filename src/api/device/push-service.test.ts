import * as Notifications from 'expo-notifications';

import { createExpoPushService } from './push-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'device-token' }),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const requestPermissions = Notifications.requestPermissionsAsync as jest.Mock;
const addReceivedListener = Notifications.addNotificationReceivedListener as jest.Mock;
const addResponseListener = Notifications.addNotificationResponseReceivedListener as jest.Mock;
const getLastResponse = Notifications.getLastNotificationResponse as jest.Mock;
const clearLastResponse = Notifications.clearLastNotificationResponse as jest.Mock;

const TEXT = { title: 'Report 1042', body: 'Visit scheduled' };
const DATA = { event: 'ticket.status', ticket_id: 't1' };
const EXPECTED = { ...TEXT, data: DATA };

const pushService = createExpoPushService();

function buildNotification(trigger: object, data: object | null = null) {
  return { request: { content: { ...TEXT, data }, trigger: { type: 'push', ...trigger } } };
}

beforeEach(() => {
  getLastResponse.mockReturnValue(null);
  clearLastResponse.mockImplementation(() => getLastResponse.mockReturnValue(null));
});

test('resolves to the native token once permission is granted', async () => {
  requestPermissions.mockResolvedValue({ granted: true });

  expect(await pushService.register()).toBe('device-token');
});

test('rejects when permission is denied', async () => {
  requestPermissions.mockResolvedValue({ granted: false, status: 'denied' });

  await expect(pushService.register()).rejects.toThrow('Notification permission is denied');
});

test.each([
  ['APNs', { payload: DATA }],
  ['FCM', { remoteMessage: { data: DATA } }],
])('reads the data of a notification sent through %s', (_network, trigger) => {
  const handler = jest.fn();
  pushService.onNotification(handler);

  addReceivedListener.mock.lastCall[0](buildNotification(trigger));

  expect(handler).toHaveBeenCalledWith(EXPECTED);
});

test('reports a tap while the app is running', () => {
  const handler = jest.fn();
  pushService.onNotificationTap(handler);

  addResponseListener.mock.lastCall[0]({ notification: buildNotification({ payload: DATA }) });

  expect(handler).toHaveBeenCalledWith(EXPECTED);
});

test('reports the tap that started the app once', () => {
  const handler = jest.fn();
  getLastResponse.mockReturnValue({ notification: buildNotification({}, DATA) });

  pushService.onNotificationTap(handler);
  pushService.onNotificationTap(handler);

  expect(handler.mock.calls).toEqual([[EXPECTED]]);
});
