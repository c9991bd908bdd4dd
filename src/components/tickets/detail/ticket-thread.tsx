import type { ReactElement } from 'react';

import type { WithSync } from '@/api/outbox/pending-entities';
import { useProfile } from '@/api/profile/hooks';
import type { TicketView } from '@/api/tickets/ticket-view';
import { Gallery } from '@/components/media/gallery';
import { SyncBadge } from '@/components/outbox/sync-badge';
import type { TicketEvent } from '@/core/tickets/types';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

import { MessageBubble } from './message-bubble';
import { UploadOverlay } from './upload-overlay';

type Role = TicketEvent['author_role'];

/** The report and the conversation, from the side of whichever role is reading. */
export function TicketThread({ ticket }: { ticket: TicketView }): ReactElement {
  const { t, formatDayTime } = useLocalizer();
  const { role } = useProfile();
  const reporterRole = ticket.events[0]?.author_role ?? role;

  function describeAuthor(authorRole: Role, sentAt: string): { isOwn: boolean; caption: string } {
    const isOwn = authorRole === role;
    const customerName = ticket.customer?.full_name ?? t('tickets.thread.customer');
    const author = authorRole === 'customer' ? customerName : t('tickets.thread.staff');
    const time = formatDayTime(sentAt);

    return { isOwn, caption: isOwn ? time : `${author} · ${time}` };
  }

  function renderEvent(event: WithSync<TicketEvent>): ReactElement | null {
    const isReopening = event.author_role === 'customer' && event.status === 'assigned';

    if (event.body) {
      return (
        <MessageBubble
          key={event.id}
          {...describeAuthor(event.author_role, event.created_at)}
          body={event.body}
        >
          {event.sync.status !== 'synced' && (
            <Row justify="flex-end">
              <SyncBadge sync={event.sync} />
            </Row>
          )}
        </MessageBubble>
      );
    }

    return isReopening ? (
      <Text key={event.id} variant="caption" color="textMuted" align="center">
        {`${t('tickets.thread.reopened')} · ${formatDayTime(event.created_at)}`}
      </Text>
    ) : null;
  }

  return (
    <Column gap={10}>
      <MessageBubble {...describeAuthor(reporterRole, ticket.created_at)} body={ticket.description}>
        <Gallery
          items={ticket.attachments}
          renderOverlay={(item, label) => <UploadOverlay attachment={item} label={label} />}
        />
      </MessageBubble>
      {ticket.events.map(renderEvent)}
    </Column>
  );
}
