import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useInstallations } from '@/api/installations/hooks';
import { SYNCED } from '@/api/outbox/item';
import { type Customer, useCustomerQuotes, useCustomerTickets } from '@/api/staff/customers';
import { useRefreshAll } from '@/api/use-refresh-all';
import { InstallationRow } from '@/components/installations/installation-row';
import { OfflineBanner } from '@/components/outbox/offline-banner';
import { QuoteRow } from '@/components/quotes/quote-row';
import { CATEGORY_VISUALS, TicketStatusBadge } from '@/components/tickets/ticket-visuals';
import { isOpen } from '@/core/tickets/status';
import type { TicketSummary } from '@/core/tickets/types';
import { useLocalizer } from '@/ui/i18n/localizer';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { ListRow } from '@/ui/primitives/list-row';
import { IconTile } from '@/ui/primitives/tile';

import { CustomerGate } from './customer-gate';
import { CustomerSummary } from './customer-summary';
import { RecordList } from './record-list';

export function CustomerScreen(): ReactElement {
  return <CustomerGate>{(customer) => <CustomerRecords customer={customer} />}</CustomerGate>;
}

function CustomerRecords({ customer }: { customer: Customer }): ReactElement {
  const { t, formatDay } = useLocalizer();
  const refreshAll = useRefreshAll();
  const { id } = customer;
  const installations = useInstallations(id);
  const tickets = useCustomerTickets(id);
  const quotes = useCustomerQuotes(id);
  const addLabel = t('staff.customer.add');

  function renderTicket(ticket: TicketSummary): ReactElement {
    const { icon, tone } = CATEGORY_VISUALS[ticket.category];

    return (
      <ListRow
        leading={<IconTile icon={icon} tone={isOpen(ticket.status) ? tone : 'neutral'} />}
        title={`${t(`tickets.categories.${ticket.category}`)} · ${ticket.number}`}
        subtitle={formatDay(ticket.created_at)}
        value={<TicketStatusBadge status={ticket.status} />}
        onPress={() => router.navigate(`/tickets/${ticket.id}`)}
      />
    );
  }

  return (
    <Screen header={<NavigationHeader title={t('staff.customer.title')} />} onRefresh={refreshAll}>
      <OfflineBanner />
      <CustomerSummary customer={customer} />
      <Section
        title={t('staff.customer.installations')}
        action={{
          label: addLabel,
          onPress: () => router.navigate(`/staff/customers/${id}/new-installation`),
        }}
      >
        <RecordList
          list={installations}
          emptyMessage={t('staff.customer.noInstallations')}
          renderRow={(installation) => <InstallationRow installation={installation} />}
        />
      </Section>
      <Section
        title={t('staff.customer.tickets')}
        action={{
          label: addLabel,
          onPress: () => router.navigate(`/tickets/new?customerId=${id}`),
        }}
      >
        <RecordList
          list={tickets}
          emptyMessage={t('staff.customer.noTickets')}
          renderRow={renderTicket}
        />
      </Section>
      <Section title={t('staff.customer.quotes')}>
        <RecordList
          list={quotes}
          emptyMessage={t('staff.customer.noQuotes')}
          renderRow={(quote) => (
            <QuoteRow
              quote={{ ...quote, sync: SYNCED }}
              onPress={() => router.navigate(`/quotes/${quote.id}`)}
            />
          )}
        />
      </Section>
    </Screen>
  );
}
