import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { TicketListItem } from '@/api/tickets/ticket-view';
import { SyncBadge } from '@/components/outbox/sync-badge';
import { isOpen, STATUS_ORDER } from '@/core/tickets/status';
import { type Localizer, useLocalizer } from '@/ui/i18n/localizer';
import { Card } from '@/ui/primitives/card';
import { ProgressSegments } from '@/ui/primitives/progress-segments';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { IconTile } from '@/ui/primitives/tile';

import { CATEGORY_VISUALS, TicketStatusBadge } from './ticket-visuals';

// Below this width the badge moves under the text.
const MIN_TEXT_WIDTH = 116;

function describeTicket(
  ticket: TicketListItem,
  visitTime: string | null,
  { t, formatDay, formatAppointment }: Localizer,
): { title: string; details: (string | false)[] } {
  const { number, waitingFileCount } = ticket;
  const category = t(`tickets.categories.${ticket.category}`);
  const numberText = number !== null && t('tickets.number', { number });

  if (visitTime !== null) {
    return { title: formatAppointment(visitTime), details: [category, numberText] };
  }

  const fileText = t('tickets.fileCount', { count: waitingFileCount });

  return {
    title: category,
    details: [formatDay(ticket.created_at), waitingFileCount > 0 ? fileText : numberText],
  };
}

export function TicketCard({ ticket }: { ticket: TicketListItem }): ReactElement {
  const localizer = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const { id, status, category, sync } = ticket;
  const visitTime = status === 'scheduled' ? ticket.scheduled_at : null;
  const { title, details } = describeTicket(ticket, visitTime, localizer);
  const { icon, tone } = CATEGORY_VISUALS[category];
  const isSynced = sync.status === 'synced';

  return (
    <Card onPress={() => router.navigate(`/tickets/${id}`)}>
      <Row>
        {visitTime === null ? (
          <IconTile icon={icon} tone={isOpen(status) ? tone : 'neutral'} />
        ) : (
          <IconTile icon="calendar-clock" tone="info" />
        )}
        <Row gap={6} fill wrap>
          <Column
            gap={0}
            style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}
          >
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textMuted">
              {details.filter(Boolean).join(' · ')}
            </Text>
          </Column>
          {isSynced ? <TicketStatusBadge status={status} /> : <SyncBadge sync={sync} />}
        </Row>
      </Row>
      {isSynced && isOpen(status) && (
        <ProgressSegments
          color="success"
          completedCount={STATUS_ORDER.indexOf(status) + 1}
          totalCount={STATUS_ORDER.indexOf('resolved') + 1}
        />
      )}
    </Card>
  );
}
