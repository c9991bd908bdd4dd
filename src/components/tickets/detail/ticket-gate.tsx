import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { useTicket } from '@/api/tickets/hooks';
import { useLiveTicket } from '@/api/tickets/live-channel';
import type { TicketView } from '@/api/tickets/ticket-view';
import { PlaceholderScreen } from '@/components/shared/placeholder-screen';

export type LiveTicket = {
  ticket: TicketView;
  isLive: boolean;
  refresh: () => Promise<unknown>;
};

/** Renders its screen with the ticket that the route's `id` names, and keeps that current. */
export function TicketGate({
  children,
}: {
  children: (liveTicket: LiveTicket) => ReactElement;
}): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { ticket, isLoading, error, refresh } = useTicket(id);
  const isLive = useLiveTicket(id, ticket !== null && ticket.number !== null);

  // A notification can change `id` under this screen, and a typed message must not follow.
  if (ticket) return <Fragment key={id}>{children({ ticket, isLive, refresh })}</Fragment>;
  return <PlaceholderScreen isLoading={isLoading} error={error} onRetry={refresh} />;
}
