import { Fragment, type ReactElement, type Ref } from 'react';
import type { View } from 'react-native';

import type { WithSync } from '@/api/outbox/pending-entities';
import { useProfile } from '@/api/profile/hooks';
import type { TicketView } from '@/api/tickets/ticket-view';
import { Gallery } from '@/components/media/gallery';
import { SyncBadge } from '@/components/outbox/sync-badge';
import { findLastMessage, getThreadNotice, type ThreadNotice } from '@/core/tickets/thread';
import type { TicketEvent } from '@/core/tickets/types';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

import { MessageBubble } from './message-bubble';
import { UploadOverlay } from './upload-overlay';

type Role = TicketEvent['author_role'];

type TicketThreadProps = { ticket: TicketView; lastMessageRef: Ref<View> };

/** The report and the conversation, from the side of whichever role is reading. */
export function TicketThread({ ticket, lastMessageRef }: TicketThreadProps): ReactElement {
  const { t, formatDate, formatDayTime, formatTime } = useLocalizer();
  const { role } = useProfile();
  const reporterRole = ticket.events[0]?.author_role ?? role;
  const lastMessageId = findLastMessage(ticket.events)?.id;

  function describeAuthor(authorRole: Role, sentAt: string): { isOwn: boolean; caption: string } {
    const isOwn = authorRole === role;
    const customerName = ticket.customer?.full_name ?? t('tickets.thread.customer');
    const author = authorRole === 'customer' ? customerName : t('tickets.thread.staff');
    const time = formatDayTime(sentAt);

    return { isOwn, caption: isOwn ? time : `${author} · ${time}` };
  }

  function describeNotice(notice: ThreadNotice, createdAt: string): string {
    if (notice.kind === 'reopened') {
      return `${t('tickets.thread.reopened')} · ${formatDayTime(createdAt)}`;
    }

    const { kind, scheduledAt } = notice;

    return t(`tickets.thread.${kind}`, {
      date: formatDate(scheduledAt),
      time: formatTime(scheduledAt),
    });
  }

  function renderEvent(event: WithSync<TicketEvent>, index: number): ReactElement {
    const notice = getThreadNotice(event, ticket.events.slice(0, index));

    return (
      <Fragment key={event.id}>
        {notice && (
          <Text variant="caption" color="textMuted" align="center">
            {describeNotice(notice, event.created_at)}
          </Text>
        )}
        {event.body !== '' && (
          <MessageBubble
            {...describeAuthor(event.author_role, event.created_at)}
            ref={event.id === lastMessageId ? lastMessageRef : undefined}
            body={event.body}
          >
            {event.sync.status !== 'synced' && (
              <Row justify="flex-end">
                <SyncBadge sync={event.sync} />
              </Row>
            )}
          </MessageBubble>
        )}
      </Fragment>
    );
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
