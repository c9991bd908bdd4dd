import { useEffect } from 'react';

import { subscribeToResume } from '@/api/connectivity';
import type { SenderContext } from '@/api/outbox/resource';
import { useProfile } from '@/api/profile/hooks';
import { useAccount } from '@/api/session/account';

/** Asks for permission once, and gives the server the token now and at each resume. */
function startRegistration({ client, services: { pushService } }: SenderContext): () => void {
  const registration = pushService.register();
  let isStopped = false;

  async function sendToken(): Promise<void> {
    const token = await registration;

    // The permission prompt can outlast the session.
    if (!isStopped) {
      await client.PUT('/me/push-token', { body: { token, platform: pushService.platform } });
    }
  }

  // The app works without push, so a refused permission or a failed request is not reported.
  const attemptSending = (): void => void sendToken().catch(() => undefined);
  const unsubscribeFromResume = subscribeToResume(attemptSending);

  attemptSending();

  return () => {
    isStopped = true;
    unsubscribeFromResume();
  };
}

/** Registers this phone for a customer who has push notifications turned on. */
export function usePushRegistration(): void {
  const account = useAccount();
  const { role, push_notifications_enabled } = useProfile();
  const isEnabled = role === 'customer' && push_notifications_enabled;

  useEffect(() => (isEnabled ? startRegistration(account) : undefined), [account, isEnabled]);
}
