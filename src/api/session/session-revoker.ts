import { z } from 'zod';

import type { TokenStore } from '@/api/device/token-store';
import type { ApiClient } from '@/api/http/client';
import { parseJson } from '@/api/storage/parse-json';
import type { TaskQueue } from '@/api/storage/task-queue';

const revocationSchema = z.object({ revokedRefreshToken: z.string() });

// A revocation that fails stays stored for the next start or reconnection.
const ignoreFailure = (): void => undefined;

/**
 * Signing out works offline, but the server keeps sending the session's push notifications until it
 * is told. The refresh token therefore replaces the stored credentials until the server confirms.
 */
export class SessionRevoker {
  /** `tasks` orders every write to `tokenStore`. */
  constructor(
    private readonly client: ApiClient,
    private readonly tokenStore: TokenStore,
    private readonly tasks: TaskQueue,
  ) {}

  /** Resolves once the credentials are replaced, without waiting for the server. */
  async revoke(refreshToken: string): Promise<void> {
    await this.tokenStore.write(JSON.stringify({ revokedRefreshToken: refreshToken }));
    this.sendRevocation(refreshToken).catch(ignoreFailure);
  }

  /** Repeats a stored revocation, if there is one. */
  retry(): void {
    this.readPendingToken()
      .then((refreshToken) => (refreshToken ? this.sendRevocation(refreshToken) : undefined))
      .catch(ignoreFailure);
  }

  private async readPendingToken(): Promise<string | undefined> {
    const text = await this.tokenStore.read();

    return text === null ? undefined : parseJson(text, revocationSchema)?.revokedRefreshToken;
  }

  private async sendRevocation(refreshToken: string): Promise<void> {
    await this.client.POST('/auth/logout', { body: { refresh_token: refreshToken } });

    await this.tasks.run(async () => {
      // A sign-in may have stored new credentials while the request was in flight.
      if ((await this.readPendingToken()) === refreshToken) {
        await this.tokenStore.clear();
      }
    });
  }
}
