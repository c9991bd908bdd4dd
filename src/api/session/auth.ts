import { useMemo } from 'react';

import { isErrorKind } from '@/api/http/api-error';
import { type ApiClient, readData } from '@/api/http/client';
import type { components } from '@/api/schema';

import { useSessionStore } from './session-provider';
import type { SessionStore } from './session-store';

type Schemas = components['schemas'];

export type LinkSignInResult = Schemas['LinkSignInResult'];

type AuthActions = {
  register(registration: Schemas['Registration']): Promise<void>;
  signIn(credentials: Schemas['Credentials']): Promise<void>;
  requestLink(email: string): Promise<void>;
  signInWithLink(token: string): Promise<LinkSignInResult>;
  signOut(): Promise<void>;
};

async function consumeLink(store: SessionStore, token: string): Promise<LinkSignInResult> {
  const session = store.session.get();
  const postToken = (client: ApiClient): Promise<LinkSignInResult> =>
    readData(client.POST('/auth/link', { body: { token } }));

  if (session.status !== 'signed_in') {
    return postToken(store.anonymousClient);
  }

  // The bearer token proves that this is the account's own phone, which keeps its password.
  try {
    return await postToken(session.account.client);
  } catch (error) {
    if (isErrorKind(error, 'unauthenticated')) {
      return postToken(store.anonymousClient);
    }

    throw error;
  }
}

function createAuthActions(store: SessionStore): AuthActions {
  const client = store.anonymousClient;

  return {
    async register(body) {
      await store.signIn(await readData(client.POST('/auth/register', { body })));
    },
    async signIn(body) {
      await store.signIn(await readData(client.POST('/auth/login', { body })));
    },
    async requestLink(email) {
      await client.POST('/auth/magic', { body: { email } });
    },
    async signInWithLink(token) {
      const result = await consumeLink(store, token);

      await store.signIn(result);

      return result;
    },
    signOut: () => store.signOut(),
  };
}

export function useAuth(): AuthActions {
  const store = useSessionStore();

  return useMemo(() => createAuthActions(store), [store]);
}
