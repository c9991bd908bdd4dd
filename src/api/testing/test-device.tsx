import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { cleanupAsync, renderHook, type RenderHookResult } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { openExpoFileStore } from '@/api/device/file-store';
import type { Profile } from '@/api/profile/queries';
import { type Account, AccountContext } from '@/api/session/account';
import { SessionStore } from '@/api/session/session-store';

import { createFakeServices } from './fake-services';
import { buildSignInResult } from './records';

/** The data layer of one phone, whose storage outlives a restart of the app. */
export class TestDevice {
  readonly clearDownloads = jest.fn(async () => undefined);
  readonly clearAll = jest.fn(async () => undefined);
  readonly services = createFakeServices({
    openFileStore: (id) => ({
      ...openExpoFileStore(id),
      clearDownloads: this.clearDownloads,
      clearAll: this.clearAll,
    }),
  });
  store = new SessionStore(this.services);

  signIn(profile?: Profile): Promise<void> {
    return this.store.signIn(buildSignInResult(profile));
  }

  /** Ends the app and erases the phone. Call it after each test. */
  async reset(): Promise<void> {
    await cleanupAsync();
    await this.store.stop();
    await Promise.all([AsyncStorage.clear(), this.services.tokenStore.clear()]);
    this.store = new SessionStore(this.services);
  }

  async restart(): Promise<void> {
    await cleanupAsync();
    await this.store.stop();
    this.store = new SessionStore(this.services);
    await this.store.start();
  }

  getAccount(): Account {
    const session = this.store.session.get();

    if (session.status !== 'signed_in') {
      throw new Error(`Expected a signed-in session, but its status is "${session.status}"`);
    }

    return session.account;
  }

  renderHook<Result>(useHook: () => Result): RenderHookResult<Result, unknown> {
    const account = this.getAccount();

    function Providers({ children }: { children: ReactNode }): ReactElement {
      return (
        <AccountContext value={account}>
          <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
        </AccountContext>
      );
    }

    return renderHook(useHook, { wrapper: Providers });
  }
}
