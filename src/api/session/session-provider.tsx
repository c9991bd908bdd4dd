import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { createQueryClient } from '@/api/cache/query-client';
import { startConnectivityMonitor } from '@/api/connectivity';
import { useServices } from '@/api/services';

import { AccountContext } from './account';
import { type Session, SessionStore } from './session-store';

const SessionStoreContext = createContext<SessionStore | null>(null);

/** Screens that use an account must be unmounted whenever the session is not `signed_in`. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [store] = useState(() => new SessionStore(services));
  const [signedOutQueryClient] = useState(createQueryClient);
  const session = useSyncExternalStore(store.session.subscribe, store.session.get);
  const account = session.status === 'signed_in' ? session.account : null;

  useEffect(() => startConnectivityMonitor(services.apiUrl), [services.apiUrl]);

  useEffect(() => {
    void store.start();

    return () => void store.stop();
  }, [store]);

  return (
    <SessionStoreContext value={store}>
      <AccountContext value={account}>
        <QueryClientProvider client={account?.queryClient ?? signedOutQueryClient}>
          {children}
        </QueryClientProvider>
      </AccountContext>
    </SessionStoreContext>
  );
}

export function useSessionStore(): SessionStore {
  const store = use(SessionStoreContext);

  if (store === null) {
    throw new Error('useSessionStore must be called inside SessionProvider');
  }

  return store;
}

export function useSession(): Session {
  const { session } = useSessionStore();

  return useSyncExternalStore(session.subscribe, session.get);
}
