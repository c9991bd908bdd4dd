import { focusManager } from '@tanstack/react-query';

import { FakeApi } from '@/api/testing/fake-api';
import { type FakeWebSocket, installFakeWebSocket } from '@/api/testing/fake-web-socket';
import { TestDevice } from '@/api/testing/test-device';

import { subscribeToTicket } from './live-channel';

const device = new TestDevice();

let sockets: FakeWebSocket[];
let onLiveChange: jest.Mock;
let invalidateQueries: jest.SpyInstance;
let unsubscribe: () => void;

beforeEach(async () => {
  new FakeApi().isReachable = false;
  await device.signIn();
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  // React Native has no such global.
  Reflect.deleteProperty(globalThis, 'MessageEvent');

  sockets = installFakeWebSocket();
  onLiveChange = jest.fn();
  invalidateQueries = jest.spyOn(device.getAccount().queryClient, 'invalidateQueries');
  unsubscribe = subscribeToTicket(device.getAccount(), 't1', onLiveChange);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(async () => {
  unsubscribe();
  jest.useRealTimers();
  jest.restoreAllMocks();
  await device.reset();
});

async function emitOnLatestSocket(...event: Parameters<FakeWebSocket['emit']>) {
  sockets.at(-1)?.emit(...event);
  await jest.advanceTimersByTimeAsync(0);
}

async function measureReconnectDelayMs() {
  const socketCount = sockets.length;
  const closedAtMs = Date.now();

  await emitOnLatestSocket('close', { code: 1006 });
  while (sockets.length === socketCount) {
    await jest.advanceTimersByTimeAsync(500);
  }

  return Date.now() - closedAtMs;
}

test('sends the token in the first frame and not in the URL', async () => {
  await emitOnLatestSocket('open');

  expect(sockets).toMatchObject([
    {
      url: 'wss://api.example.com/live',
      sentFrames: [{ channel: 'ticket:t1', token: 'access-anna' }],
    },
  ]);
});

test('refetches and turns live once subscribed', async () => {
  await emitOnLatestSocket('open');

  await emitOnLatestSocket('message', { data: '{"event":"subscribed"}' });

  expect(onLiveChange.mock.calls).toEqual([[true]]);
  expect(invalidateQueries).toHaveBeenCalledTimes(1);
});

test('refetches when the connection fails', async () => {
  await emitOnLatestSocket('close', { code: 4401 });

  expect(onLiveChange.mock.calls).toEqual([[false]]);
  expect(invalidateQueries).toHaveBeenCalledTimes(1);
});

test('doubles the reconnect delay up to 30 seconds', async () => {
  const delaysMs = [];

  for (let attempt = 0; attempt < 6; attempt++) {
    delaysMs.push(await measureReconnectDelayMs());
  }

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000]);
});

test('reconnects at once when the app returns to the foreground', async () => {
  await emitOnLatestSocket('open');
  focusManager.setFocused(false);

  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets.map((socket) => socket.readyState)).toEqual([3, 0]);
});

test('does not reconnect to a forbidden ticket', async () => {
  await emitOnLatestSocket('close', { code: 4403 });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
});
