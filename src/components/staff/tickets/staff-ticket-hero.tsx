import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { TicketView } from '@/api/tickets/ticket-view';
import { LiveBadge } from '@/components/tickets/detail/ticket-hero';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

type StaffTicketHeroProps = { ticket: TicketView; isLive: boolean };

/** Where the ticket stands, and the ways to move it on. */
export function StaffTicketHero({ ticket, isLive }: StaffTicketHeroProps): ReactElement {
  const { t, formatAppointment, formatElapsed } = useLocalizer();
  const { id, status, scheduled_at, technician_name } = ticket;
  const statusName = t(`tickets.statuses.${status}`);
  const isBooked = status === 'scheduled' && scheduled_at !== null;
  const isClosed = status === 'closed';
  const details = [
    isBooked && statusName,
    technician_name && t('staff.ticket.technician', { name: technician_name }),
  ].filter(Boolean);

  return (
    <Card color="hero" size="hero" gap={2}>
      <Row gap={8} style={{ paddingBottom: 4 }}>
        <Text variant="caption" color="onHeroMuted" fill>
          {`${t(`tickets.categories.${ticket.category}`)} · ${formatElapsed(ticket.created_at)}`}
        </Text>
        {!isClosed && <LiveBadge isLive={isLive} />}
      </Row>
      <Text role="heading" accessibilityLiveRegion="polite" variant="title" color="onHero">
        {isBooked ? formatAppointment(scheduled_at) : statusName}
      </Text>
      {details.length > 0 && <Text color="onHeroMuted">{details.join('\n')}</Text>}
      {!isClosed && (
        <Row gap={8} wrap style={{ paddingTop: 12 }}>
          <Column style={{ flexGrow: 1 }}>
            <Button
              label={t('staff.status.change')}
              variant="accent"
              size="small"
              onPress={() => router.navigate(`/staff/tickets/${id}/status`)}
            />
          </Column>
          {status === 'scheduled' && (
            <Column style={{ flexGrow: 1 }}>
              <Button
                label={t('staff.ticket.reschedule')}
                variant="onHero"
                size="small"
                onPress={() => router.navigate(`/staff/tickets/${id}/status?intent=reschedule`)}
              />
            </Column>
          )}
        </Row>
      )}
    </Card>
  );
}
