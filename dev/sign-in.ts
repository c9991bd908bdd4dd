import { readData } from '@/api/http/client';
import type { ApiServices } from '@/api/services';
import { SessionStore } from '@/api/session/session-store';

export type Credentials = {
  email: string;
  password: string;
};

/** Leaves a signed-in session in storage for the app to restore. The app must not be mounted. */
export async function storeSession(
  services: ApiServices,
  { email, password }: Credentials,
): Promise<void> {
  const store = new SessionStore(services);
  const body = { email, password };
  const result = await readData(store.anonymousClient.POST('/auth/login', { body }));

  await store.start();
  await store.signIn(result);
  await store.stop();
}
