import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTickets } from '@/api/tickets/hooks';
import { isActive } from '@/core/tickets/status';
import { useNow } from '@/ui/i18n/now';
import { Button } from '@/ui/primitives/button';

import { TicketCard } from './ticket-card';

const MAX_CARD_COUNT = 3;

/** The tickets that the customer still follows, for Home. Renders nothing without any. */
export function ActiveTickets(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const tickets = useTickets().items.filter((ticket) => isActive(ticket, now));

  return (
    <>
      {tickets.slice(0, MAX_CARD_COUNT).map((ticket) => (
        <TicketCard key={ticket.id} ticket={ticket} />
      ))}
      {tickets.length > MAX_CARD_COUNT && (
        <Button
          label={t('tickets.list.seeAll')}
          variant="text"
          size="small"
          onPress={() => router.navigate('/tickets')}
        />
      )}
    </>
  );
}
