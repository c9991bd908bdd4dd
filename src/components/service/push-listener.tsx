import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';

import { usePushRegistration } from '@/api/push/registration';
import { useAccount } from '@/api/session/account';

/** Maps a notification's data to the screen that it is about. */
const targetSchema: z.ZodType<Href> = z.union([
  z.object({ ticket_id: z.uuid() }).transform((data) => `/tickets/${data.ticket_id}`),
  z.object({ redemption_id: z.uuid() }).transform((data) => `/orders/${data.redemption_id}`),
  z.object({ event: z.literal('points.awarded') }).transform(() => '/rewards'),
]);

function openNotificationTarget(data: unknown): void {
  const target = targetSchema.safeParse(data).data;

  if (target) router.navigate(target);
}

/** Registers for push, refreshes the screens when one arrives, and follows a tap on one. */
export function PushListener(): null {
  const { services, queryClient } = useAccount();
  const { pushService } = services;

  usePushRegistration();

  useEffect(() => {
    const refreshQueries = (): void => void queryClient.invalidateQueries();
    const subscriptions = [
      pushService.onNotification(refreshQueries),
      pushService.onNotificationTap(({ data }) => {
        refreshQueries();
        openNotificationTarget(data);
      }),
    ];

    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [pushService, queryClient]);

  return null;
}
