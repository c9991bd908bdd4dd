import type { MediaSource } from '@/api/media/types';
import { SYNCED, type SyncState } from '@/api/outbox/item';
import { isEntityOf, type PendingEntity, type WithSync } from '@/api/outbox/pending-entities';
import type { OutboxResource } from '@/api/outbox/resource';
import type { Ticket, TicketEvent, TicketSummary } from '@/core/tickets/types';

import {
  attachmentResource,
  messageResource,
  type TicketPayload,
  ticketResource,
} from './outbox-resources';

/** `sync` is pending until the ticket and each of its files have arrived. */
export type TicketListItem = WithSync<Omit<TicketSummary, 'number'>> & {
  /** Null until the server has the ticket. */
  number: number | null;
  waitingFileCount: number;
};

export type AttachmentView = WithSync<{
  id: string;
  kind: 'image' | 'video';
  durationSeconds: number | null;
  source: MediaSource;
}>;

export type TicketView = TicketListItem &
  Pick<Ticket, 'description' | 'customer' | 'installation'> & {
    attachments: AttachmentView[];
    events: WithSync<TicketEvent>[];
  };

type Entities = readonly PendingEntity[];
type WaitingEntity<Payload> = PendingEntity & { payload: Payload };
type UnsentTicket = Omit<Ticket, 'number'> & { number: null };

function findEntities<Payload>(
  resource: OutboxResource<Payload>,
  entities: Entities,
): WaitingEntity<Payload>[] {
  return entities.filter(
    (entity): entity is WaitingEntity<Payload> =>
      isEntityOf(resource, entity) && entity.payload !== null,
  );
}

function findChildren<Payload extends { ticket_id: string }>(
  resource: OutboxResource<Payload>,
  entities: Entities,
  ticketId: string,
): WaitingEntity<Payload>[] {
  return findEntities(resource, entities).filter(({ payload }) => payload.ticket_id === ticketId);
}

/** A write reaches the cache just before it leaves the outbox, and must not show twice. */
function excludeStored<Entity extends { id: string }>(
  entities: Entity[],
  rows: readonly { id: string }[],
): Entity[] {
  return entities.filter((entity) => !rows.some((row) => row.id === entity.id));
}

function buildUnsentTicket({
  id,
  payload,
  enqueuedAt,
}: WaitingEntity<TicketPayload>): UnsentTicket {
  return {
    ...payload,
    id,
    number: null,
    status: 'new',
    technician_name: null,
    scheduled_at: null,
    resolved_at: null,
    reopen_until: null,
    created_at: enqueuedAt,
    updated_at: enqueuedAt,
    customer: null,
    attachments: [],
    events: [],
  };
}

function getProgress(
  ticketId: string,
  entities: Entities,
): { sync: SyncState; waitingFileCount: number } {
  const files = findChildren(attachmentResource, entities, ticketId);
  const states = [...entities.filter(({ id }) => id === ticketId), ...files].map(
    ({ sync }) => sync,
  );

  return {
    sync: states.find((state) => state.status === 'failed') ?? states[0] ?? SYNCED,
    waitingFileCount: files.length,
  };
}

/** Unsent tickets come first, newest first. */
export function mergeTicketList(rows: TicketSummary[], entities: Entities): TicketListItem[] {
  const unsentTickets = excludeStored(findEntities(ticketResource, entities), rows);

  return [...unsentTickets.reverse().map(buildUnsentTicket), ...rows].map((ticket) => ({
    ...ticket,
    ...getProgress(ticket.id, entities),
  }));
}

function mergeAttachments(ticket: Ticket | UnsentTicket, entities: Entities): AttachmentView[] {
  const waitingFiles = findChildren(attachmentResource, entities, ticket.id);

  return [
    ...ticket.attachments.map(({ id, file }): AttachmentView => ({
      id,
      kind: file.kind === 'video' ? 'video' : 'image',
      durationSeconds: file.duration_seconds,
      source: { origin: 'server', file },
      sync: SYNCED,
    })),
    ...excludeStored(waitingFiles, ticket.attachments).map(
      ({ id, payload: { file, durationSeconds }, sync }): AttachmentView => ({
        id,
        kind: durationSeconds === null ? 'image' : 'video',
        durationSeconds,
        source: { origin: 'outbox', file },
        sync,
      }),
    ),
  ];
}

function mergeEvents(
  ticket: Ticket | UnsentTicket,
  entities: Entities,
  authorRole: TicketEvent['author_role'],
): WithSync<TicketEvent>[] {
  const waitingMessages = findChildren(messageResource, entities, ticket.id);

  return [
    ...ticket.events.map((event) => ({ ...event, sync: SYNCED })),
    ...excludeStored(waitingMessages, ticket.events).map(
      ({ id, payload, enqueuedAt, sync }): WithSync<TicketEvent> => ({
        id,
        kind: 'message',
        author_role: authorRole,
        body: payload.body,
        status: null,
        scheduled_at: null,
        created_at: enqueuedAt,
        sync,
      }),
    ),
  ];
}

/** Returns the ticket with everything that waits to be added to it, or null if it is unknown. */
export function mergeTicket(
  id: string,
  row: Ticket | undefined,
  entities: Entities,
  userRole: TicketEvent['author_role'],
): TicketView | null {
  const entity = findEntities(ticketResource, entities).find((candidate) => candidate.id === id);
  const ticket = row ?? (entity && buildUnsentTicket(entity));

  if (!ticket) return null;

  return {
    ...ticket,
    ...getProgress(id, entities),
    attachments: mergeAttachments(ticket, entities),
    events: mergeEvents(ticket, entities, userRole),
  };
}
