import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useSession } from '@/api/session/session-provider';
import { PushListener } from '@/components/service/push-listener';

/** Each role has a route group of its name. */
const ROLES = ['customer', 'sales', 'staff'] as const;

export function SignedInLayout(): ReactElement | null {
  const session = useSession();

  // The route guard removes these screens a render after the account has gone.
  if (session.status !== 'signed_in') return null;

  const { id, initialProfile } = session.account;

  return (
    <>
      <Stack key={id} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {ROLES.map((role) => (
          <Stack.Protected key={role} guard={initialProfile.role === role}>
            <Stack.Screen name={`(${role})`} />
          </Stack.Protected>
        ))}
      </Stack>
      <PushListener />
    </>
  );
}
