import { ApiError } from '@/api/http/api-error';

import { TokenManager } from './token-manager';

const UNAUTHENTICATED = new ApiError('unauthenticated', 'HTTP 401');

function createManager() {
  const options = {
    requestTokens: jest.fn().mockResolvedValue({ access_token: 'fresh', refresh_token: 'second' }),
    saveTokens: jest.fn().mockResolvedValue(undefined),
    onExpired: jest.fn(),
  };

  return {
    ...options,
    manager: new TokenManager({ access_token: 'stale', refresh_token: 'first' }, options),
  };
}

async function sendRequest(accessToken: string) {
  if (accessToken === 'stale') {
    throw UNAUTHENTICATED;
  }

  return accessToken;
}

test('concurrent requests share one refresh', async () => {
  const { manager, requestTokens } = createManager();

  const usedTokens = await Promise.all([1, 2, 3].map(() => manager.withAccessToken(sendRequest)));

  expect(usedTokens).toEqual(['fresh', 'fresh', 'fresh']);
  expect(requestTokens.mock.calls).toEqual([['first']]);
});

test('a refused refresh token ends the session', async () => {
  const { manager, requestTokens, onExpired } = createManager();
  requestTokens.mockRejectedValue(UNAUTHENTICATED);

  await expect(manager.withAccessToken(sendRequest)).rejects.toBe(UNAUTHENTICATED);

  expect(onExpired).toHaveBeenCalledTimes(1);
});

test.each(['network', 'timeout', 'server', 'rate_limited'] as const)(
  'a %s error during the refresh keeps the session',
  async (kind) => {
    const { manager, requestTokens, onExpired } = createManager();
    requestTokens.mockRejectedValueOnce(new ApiError(kind, 'refresh failed'));
    await expect(manager.withAccessToken(sendRequest)).rejects.toMatchObject({ kind });

    expect(await manager.withAccessToken(sendRequest)).toBe('fresh');
    expect(onExpired).not.toHaveBeenCalled();
  },
);

test('tokens that could not be saved are not used', async () => {
  const { manager, requestTokens, saveTokens } = createManager();
  saveTokens.mockRejectedValueOnce(new Error('keychain is locked'));
  await expect(manager.withAccessToken(sendRequest)).rejects.toMatchObject({ kind: 'server' });

  await manager.withAccessToken(sendRequest);

  expect(requestTokens.mock.calls).toEqual([['first'], ['first']]);
});
