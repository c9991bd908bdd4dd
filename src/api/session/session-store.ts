import { z } from 'zod';

import { setCachedData } from '@/api/cache/set-cached-data';
import { subscribeToResume } from '@/api/connectivity';
import { type ApiClient, createApiClient, readData } from '@/api/http/client';
import { ObservableValue } from '@/api/observable-value';
import { buildProfileQuery, type Profile } from '@/api/profile/queries';
import type { components } from '@/api/schema';
import type { ApiServices } from '@/api/services';
import { createAccountStore } from '@/api/storage/key-value-store';
import { parseJson } from '@/api/storage/parse-json';
import { TaskQueue } from '@/api/storage/task-queue';

import type { Account } from './account';
import { type OpenAccount, openAccount } from './open-account';
import { SessionRevoker } from './session-revoker';
import { TokenManager, type TokenPair } from './token-manager';

export type SignOutReason = 'expired' | 'deleted';

export type Session =
  | { status: 'loading' }
  | { status: 'signed_out'; reason: SignOutReason | null }
  | { status: 'signed_in'; account: Account };

type SignInResult = components['schemas']['SignInResult'];
type ActiveSession = OpenAccount & { tokens: TokenManager };

const credentialsSchema = z.object({
  accountId: z.string(),
  tokens: z.object({ access_token: z.string(), refresh_token: z.string() }),
});

/** Owns the stored tokens and the one account that is open. */
export class SessionStore {
  readonly session = new ObservableValue<Session>({ status: 'loading' });
  /** For the requests that need no session. */
  readonly anonymousClient: ApiClient;

  // Serializing every change keeps a late token refresh from undoing a sign-out.
  private readonly tasks = new TaskQueue();
  private readonly revoker: SessionRevoker;
  private unsubscribeFromResume: (() => void) | null = null;
  private active: ActiveSession | null = null;

  constructor(private readonly services: ApiServices) {
    this.anonymousClient = createApiClient(services.apiUrl);
    this.revoker = new SessionRevoker(this.anonymousClient, services.tokenStore, this.tasks);
  }

  /** Restores the stored session without using the network. */
  start(): Promise<void> {
    return this.tasks.run(async () => {
      try {
        const text = await this.services.tokenStore.read();
        const credentials = text === null ? null : parseJson(text, credentialsSchema);

        if (credentials) {
          await this.openSession(credentials.accountId, credentials.tokens);
        }
      } catch (error) {
        console.warn('Could not restore the stored session', error);
      }

      if (!this.active) {
        this.session.set({ status: 'signed_out', reason: null });
        this.revoker.retry();
      }

      this.unsubscribeFromResume = subscribeToResume(() => this.revoker.retry());
    });
  }

  /** Stops background work and keeps everything that is stored. */
  stop(): Promise<void> {
    return this.tasks.run(async () => {
      this.unsubscribeFromResume?.();
      await this.active?.stop();
      this.active = null;
    });
  }

  /** Adopts the server's answer to a sign-in. Another account's session is signed out first. */
  signIn({ profile, access_token, refresh_token }: SignInResult): Promise<void> {
    const tokens = { access_token, refresh_token };

    return this.tasks.run(async () => {
      if (this.active?.account.id !== profile.id) {
        await this.closeSession(null);
      }

      await this.saveCredentials(profile.id, tokens);

      if (this.active) {
        const { client, queryClient } = this.active.account;

        this.active.tokens.replaceTokens(tokens);
        setCachedData(queryClient, buildProfileQuery(client), profile);
        // Verifying the address changes what the server lets the account see.
        void queryClient.invalidateQueries();
      } else {
        await this.openSession(profile.id, tokens, profile);
      }
    });
  }

  signOut(): Promise<void> {
    return this.tasks.run(() => this.closeSession(null));
  }

  /** Follows a deletion on the server. Unlike a sign-out, it also removes the waiting items. */
  eraseAccount(accountId: string): Promise<void> {
    return this.tasks.run(async () => {
      await this.closeSession('deleted');
      // Another request may have found the session revoked, and closed it as expired.
      this.session.set({ status: 'signed_out', reason: 'deleted' });

      await createAccountStore(accountId, 'outbox').clear();
      await this.services.openFileStore(accountId).clearAll();
    });
  }

  private async openSession(accountId: string, pair: TokenPair, profile?: Profile): Promise<void> {
    const runWhileActive = (task: () => Promise<void>): Promise<void> =>
      this.tasks.run(async () => (this.active?.tokens === tokens ? task() : undefined));

    const tokens: TokenManager = new TokenManager(pair, {
      requestTokens: (refresh_token) =>
        readData(this.anonymousClient.POST('/auth/refresh', { body: { refresh_token } })),
      saveTokens: (newPair) => runWhileActive(() => this.saveCredentials(accountId, newPair)),
      onExpired: () => runWhileActive(() => this.closeSession('expired')),
    });

    // The iOS keychain outlives an uninstall, so tokens can exist without a cached profile.
    const opened = await openAccount(this.services, accountId, tokens, profile);

    if (opened) {
      this.active = { ...opened, tokens };
      this.session.set({ status: 'signed_in', account: opened.account });
    }
  }

  private async closeSession(reason: SignOutReason | null): Promise<void> {
    const closingSession = this.active;

    if (!closingSession) {
      return;
    }

    if (reason === null) {
      await this.revoker.revoke(closingSession.tokens.getRefreshToken());
    } else {
      await this.services.tokenStore.clear();
    }

    this.active = null;
    this.session.set({ status: 'signed_out', reason });

    await closingSession.close();
  }

  private saveCredentials(accountId: string, tokens: TokenPair): Promise<void> {
    return this.services.tokenStore.write(JSON.stringify({ accountId, tokens }));
  }
}
