import { PushFake } from './push-fake';

const GATEWAY_URL = 'http://localhost:8004';
const NOTIFICATION = { title: 'Report 1042', body: 'Scheduled', data: { ticket_id: 't1' } };

const handler = jest.fn();

jest.useFakeTimers();

afterEach(() => jest.clearAllTimers());

test('keeps its token across restarts', async () => {
  const token = await new PushFake(GATEWAY_URL).register();

  expect(await new PushFake(GATEWAY_URL).register()).toBe(token);
});

test('delivers what the gateway holds once it is reachable', async () => {
  const stored = [{ title: 'Report 1042', message: 'Scheduled', data: { ticket_id: 't1' } }];
  global.fetch = jest
    .fn()
    .mockRejectedValueOnce(new Error('offline'))
    .mockResolvedValueOnce({ json: async () => stored });
  const pushFake = new PushFake(GATEWAY_URL);
  pushFake.onNotification(handler);
  await pushFake.register();

  await jest.advanceTimersByTimeAsync(2000);

  expect(handler.mock.calls).toEqual([[NOTIFICATION]]);
});

test('reports a tap made before subscribing once', () => {
  const pushFake = new PushFake(GATEWAY_URL);
  pushFake.tapNotification(NOTIFICATION);

  pushFake.onNotificationTap(handler);
  pushFake.onNotificationTap(handler);

  expect(handler.mock.calls).toEqual([[NOTIFICATION]]);
});
