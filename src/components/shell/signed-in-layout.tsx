import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useSession } from '@/api/session/session-provider';
import { PushListener } from '@/components/service/push-listener';

export function SignedInLayout(): ReactElement | null {
  const session = useSession();

  // The route guard removes these screens a render after the account has gone.
  if (session.status !== 'signed_in') return null;

  return (
    <>
      <Stack key={session.account.id} screenOptions={{ headerShown: false }} />
      <PushListener />
    </>
  );
}
