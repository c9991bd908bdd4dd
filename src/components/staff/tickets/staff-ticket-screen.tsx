import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTimeline } from '@/components/tickets/detail/status-timeline';
import { type LiveTicket, TicketGate } from '@/components/tickets/detail/ticket-gate';
import { TicketHero } from '@/components/tickets/detail/ticket-hero';
import { TicketLayout } from '@/components/tickets/detail/ticket-layout';
import { Sheet } from '@/ui/feedback/sheet';
import { IconButton } from '@/ui/primitives/icon-button';

import { StaffTicketHero } from './staff-ticket-hero';
import { TicketContactCard } from './ticket-contact-card';

export function StaffTicketScreen(): ReactElement {
  return <TicketGate>{(liveTicket) => <StaffTicket {...liveTicket} />}</TicketGate>;
}

function StaffTicket({ ticket, isLive, refresh }: LiveTicket): ReactElement {
  const { t } = useTranslation();
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const { number } = ticket;

  if (number === null) {
    return (
      <TicketLayout
        title={t('staff.newTicket.title')}
        ticket={ticket}
        refresh={refresh}
        headerAction={null}
        hero={<TicketHero ticket={ticket} isLive={isLive} />}
      />
    );
  }

  return (
    <TicketLayout
      title={t('staff.ticket.title', { number })}
      ticket={ticket}
      refresh={refresh}
      headerAction={
        <IconButton
          icon="history"
          accessibilityLabel={t('staff.ticket.history')}
          onPress={() => setIsHistoryOpen(true)}
        />
      }
      hero={<StaffTicketHero ticket={ticket} isLive={isLive} />}
    >
      <TicketContactCard ticket={ticket} />
      <Sheet
        isOpen={isHistoryOpen}
        title={t('staff.ticket.history')}
        onClose={() => setIsHistoryOpen(false)}
      >
        <StatusTimeline ticket={ticket} />
      </Sheet>
    </TicketLayout>
  );
}
