import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueueTicket } from '@/api/staff/queue';
import { CATEGORY_VISUALS, TicketStatusBadge } from '@/components/tickets/ticket-visuals';
import { isOpen } from '@/core/tickets/status';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Card } from '@/ui/primitives/card';
import { Icon } from '@/ui/primitives/icon';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { IconTile } from '@/ui/primitives/tile';

export function QueueCard({ ticket }: { ticket: QueueTicket }): ReactElement {
  const { t, formatAppointment, formatAge } = useLocalizer();
  const { id, number, category, status, scheduled_at } = ticket;
  const { icon, tone } = CATEGORY_VISUALS[category];
  const customer = [ticket.customer_name ?? t('staff.ticket.deletedCustomer'), ticket.city];

  return (
    <Card gap={10} onPress={() => router.navigate(`/tickets/${id}`)}>
      <Row>
        <IconTile icon={icon} tone={isOpen(status) ? tone : 'neutral'} />
        <Column gap={0} fill>
          <Row gap={0} justify="space-between" wrap>
            <Text
              variant="bodyStrong"
              style={{ paddingRight: 6 }}
            >{`${t(`tickets.categories.${category}`)} · ${number}`}</Text>
            <TicketStatusBadge status={status} />
          </Row>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {customer.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      <Row gap={10}>
        <Text variant="caption" numberOfLines={ticket.is_reopened ? 2 : 1} fill>
          <Preview ticket={ticket} />
        </Text>
        <Text variant="caption" color="textMuted">
          {formatAge(ticket.customer_activity_at)}
        </Text>
      </Row>
      {status === 'scheduled' && scheduled_at !== null && (
        <Row gap={6} style={{ marginTop: -4 }}>
          <Icon name="calendar-clock" size={16} color="info" />
          <Text variant="captionStrong" color="info">
            {formatAppointment(scheduled_at)}
          </Text>
        </Row>
      )}
    </Card>
  );
}

function Preview({ ticket }: { ticket: QueueTicket }): ReactElement {
  const { t } = useTranslation();
  const { has_customer_reply, is_reopened, is_preview_from_staff, preview } = ticket;

  if (is_reopened) {
    return <Text variant="captionStrong">{t('staff.queue.reopened')}</Text>;
  }

  return (
    <>
      {has_customer_reply && (
        <Text variant="captionStrong">{`${t('staff.queue.customerReplied')} `}</Text>
      )}
      {is_preview_from_staff && (
        <Text variant="caption" color="textMuted">{`${t('staff.queue.staffReplied')} `}</Text>
      )}
      {preview}
    </>
  );
}
