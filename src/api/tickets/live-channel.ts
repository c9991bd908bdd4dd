import ReconnectingWebSocket from 'partysocket/ws';
import { useEffect, useState } from 'react';

import { subscribeToResume, useIsOnline } from '@/api/connectivity';
import type { SenderContext } from '@/api/outbox/resource';
import { useAccount } from '@/api/session/account';

import { installMessageEvent } from './message-event-polyfill';
import { ticketKeys } from './queries';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** The ticket is forbidden or does not exist, so another attempt would be refused too. */
const FINAL_CLOSE_CODES = [4403, 4404];

/**
 * Follows `ticket:{id}` until the returned function is called. Every frame triggers a refetch, the
 * first one for what was missed. So does every failure, which also renews an expired token.
 */
export function subscribeToTicket(
  { services, tokens, queryClient }: SenderContext,
  ticketId: string,
  onLiveChange: (isLive: boolean) => void,
): () => void {
  installMessageEvent();

  const socket = new ReconnectingWebSocket(`${services.apiUrl.replace(/^http/, 'ws')}/live`, [], {
    // The jitter spreads out the clients of a server that restarts.
    minReconnectionDelay: MIN_RECONNECT_DELAY_MS * (1 + Math.random()),
    maxReconnectionDelay: MAX_RECONNECT_DELAY_MS,
    reconnectionDelayGrowFactor: 2,
    maxEnqueuedMessages: 0,
  });

  function refetchTickets(isLive: boolean): void {
    onLiveChange(isLive);
    void queryClient.invalidateQueries({ queryKey: ticketKeys.all }, { cancelRefetch: isLive });
  }

  socket.onopen = () => {
    tokens
      .withAccessToken(async (token) => {
        socket.send(JSON.stringify({ channel: `ticket:${ticketId}`, token }));
      })
      .catch(() => onLiveChange(false));
  };
  socket.onmessage = () => refetchTickets(true);
  socket.onclose = ({ code }) => {
    refetchTickets(false);

    if (FINAL_CLOSE_CODES.includes(code)) {
      unsubscribe();
    }
  };

  // A socket can look open long after the phone has slept or changed networks.
  const unsubscribeFromResume = subscribeToResume(() => socket.reconnect());

  function unsubscribe(): void {
    unsubscribeFromResume();
    socket.onclose = null;
    socket.close();
  }

  return unsubscribe;
}

/** Keeps the ticket current while it is on screen. Returns whether updates are arriving live. */
export function useLiveTicket(ticketId: string, isOnServer: boolean): boolean {
  const account = useAccount();
  const isOnline = useIsOnline();
  const [isLive, setIsLive] = useState(false);

  useEffect(
    () => (isOnServer ? subscribeToTicket(account, ticketId, setIsLive) : undefined),
    [account, ticketId, isOnServer],
  );

  return isLive && isOnline;
}
