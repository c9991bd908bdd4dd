import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '@/api/catalog';
import { EmergencyBanner } from '@/components/service/emergency-banner';
import { CallButton } from '@/components/shared/call-button';
import { ReportButton } from '@/components/tickets/report-button';
import { isUrgent } from '@/core/tickets/report';
import { isOpen } from '@/core/tickets/status';
import { Banner } from '@/ui/feedback/banner';

import { ResolutionCard } from './resolution-card';
import { StatusTimeline } from './status-timeline';
import { type LiveTicket, TicketGate } from './ticket-gate';
import { TicketHero } from './ticket-hero';
import { TicketLayout } from './ticket-layout';

function CustomerTicket({ ticket, isLive, refresh }: LiveTicket): ReactElement {
  const { t } = useTranslation();
  const company = useCatalog().data?.company;
  const { category, status, sync, waitingFileCount } = ticket;
  const isOnServer = ticket.number !== null;
  const isEmergency = isUrgent(category) && isOpen(status);
  const phone = isEmergency ? company?.emergency_phone : company?.phone;

  return (
    <TicketLayout
      ticket={ticket}
      refresh={refresh}
      headerAction={phone && <CallButton name={t('tickets.thread.staff')} phone={phone} />}
      hero={<TicketHero ticket={ticket} isLive={isLive} />}
    >
      {isEmergency && status === 'new' && <EmergencyBanner />}
      {isOnServer && sync.status === 'pending' && waitingFileCount > 0 && (
        <Banner
          tone="warning"
          icon="clock-outline"
          title={t('outbox.pending')}
          message={t('tickets.filesFollow', { count: waitingFileCount })}
        />
      )}
      {status === 'resolved' && <ResolutionCard ticket={ticket} />}
      {status === 'closed' && (
        <ReportButton installationId={ticket.installation_id} category={category} />
      )}
      {isOnServer && <StatusTimeline ticket={ticket} />}
    </TicketLayout>
  );
}

export function CustomerTicketScreen(): ReactElement {
  return <TicketGate>{(liveTicket) => <CustomerTicket {...liveTicket} />}</TicketGate>;
}
