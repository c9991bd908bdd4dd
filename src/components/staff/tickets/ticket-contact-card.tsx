import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { TicketView } from '@/api/tickets/ticket-view';
import { openInstallation } from '@/components/installations/installation-row';
import {
  getInstallationAddress,
  getInstallationTitle,
} from '@/components/installations/installation-texts';
import { QuoteTypePicture } from '@/components/quotes/quote-visuals';
import { CallButton } from '@/components/shared/call-button';
import { getWarsawDate } from '@/core/calendar';
import { getWarranty } from '@/core/warranty';
import { useLocalizer } from '@/ui/i18n/localizer';
import { ListCard } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { Column, Row } from '@/ui/primitives/stack';
import { Avatar, IconTile } from '@/ui/primitives/tile';

const AVATAR_SIZE = 54;

/** Whom to call, and where to send the technician. */
export function TicketContactCard({ ticket }: { ticket: TicketView }): ReactElement {
  const { t, formatPhone } = useLocalizer();
  const { customer, installation } = ticket;

  if (customer === null) {
    return (
      <ListCard>
        <ListRow
          leading={<IconTile icon="account-off-outline" />}
          title={t('staff.ticket.deletedCustomer')}
        />
      </ListCard>
    );
  }

  const { installed_on, warranty_until, equipment } = installation;
  // The day of the report decides whether the repair is covered.
  const reportDate = getWarsawDate(new Date(ticket.created_at));
  const { isActive } = getWarranty(installed_on, warranty_until, reportDate);
  const warranty = t(isActive ? 'staff.ticket.underWarranty' : 'staff.ticket.outOfWarranty');

  return (
    <ListCard>
      <Row>
        <Column fill>
          <ListRow
            leading={<Avatar name={customer.full_name} size={AVATAR_SIZE} />}
            title={customer.full_name}
            subtitle={formatPhone(customer.phone)}
            trailing={false}
            onPress={() => router.navigate(`/staff/customers/${customer.id}`)}
          />
        </Column>
        <CallButton name={customer.full_name} phone={customer.phone} />
      </Row>
      <ListRow
        leading={<QuoteTypePicture type={installation.type} />}
        title={equipment[0]?.name ?? getInstallationTitle(installation, t)}
        subtitle={`${getInstallationAddress(installation)}\n${warranty}`}
        onPress={() => openInstallation(installation.id)}
      />
    </ListCard>
  );
}
