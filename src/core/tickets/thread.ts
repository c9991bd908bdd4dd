import type { TicketEvent } from './types';

export type ThreadNotice =
  { kind: 'reopened' } | { kind: 'booked' | 'rescheduled'; scheduledAt: string };

type StatusEvent = Pick<TicketEvent, 'author_role' | 'status' | 'scheduled_at'>;

/** Returns what the thread says about `event` besides its note, or null if it says nothing. */
export function getThreadNotice(
  event: StatusEvent,
  earlierEvents: readonly StatusEvent[],
): ThreadNotice | null {
  if (event.author_role === 'customer' && event.status === 'assigned') return { kind: 'reopened' };

  const previousTime = earlierEvents.findLast(({ status }) => status !== null)?.scheduled_at;

  if (event.scheduled_at === null || event.scheduled_at === previousTime) return null;
  return { kind: previousTime ? 'rescheduled' : 'booked', scheduledAt: event.scheduled_at };
}

/** Returns the newest event with text: a message, or the note of a status change. */
export function findLastMessage<Event extends Pick<TicketEvent, 'body'>>(
  events: readonly Event[],
): Event | undefined {
  return events.findLast(({ body }) => body !== '');
}

/** Returns the thread's last message or note, unless `readerRole` wrote it. */
export function findUnansweredMessage<Event extends Pick<TicketEvent, 'author_role' | 'body'>>(
  events: readonly Event[],
  readerRole: TicketEvent['author_role'],
): Event | null {
  const message = findLastMessage(events);

  return message && message.author_role !== readerRole ? message : null;
}
