import { getWarsawDate } from '@/core/calendar';

import type { TicketEvent, TicketStatus, TicketSummary } from './types';

export const STATUS_ORDER: readonly TicketStatus[] = [
  'new',
  'assigned',
  'scheduled',
  'in_progress',
  'resolved',
  'closed',
];

export type TimelineStep = {
  status: TicketStatus;
  state: 'done' | 'current' | 'upcoming';
  /** Null for a step that was skipped or lies ahead. */
  reachedAt: string | null;
};

type StatusFields = Pick<TicketSummary, 'status' | 'reopen_until'>;

export function isOpen(status: TicketStatus): boolean {
  return status !== 'resolved' && status !== 'closed';
}

export function canReopen({ reopen_until }: StatusFields, now: Date): boolean {
  return reopen_until !== null && getWarsawDate(now) <= reopen_until;
}

/** Whether the customer still follows the ticket: it is open, or awaits their confirmation. */
export function isActive(ticket: StatusFields, now: Date): boolean {
  return isOpen(ticket.status) || canReopen(ticket, now);
}

function getStepState(status: TicketStatus, currentStatus: TicketStatus): TimelineStep['state'] {
  if (STATUS_ORDER.indexOf(status) > STATUS_ORDER.indexOf(currentStatus)) return 'upcoming';

  return status === currentStatus && isOpen(status) ? 'current' : 'done';
}

/** `closed` appears once it is reached. Reopening clears the times of the steps to be repeated. */
export function buildTimeline(
  currentStatus: TicketStatus,
  events: readonly Pick<TicketEvent, 'status' | 'created_at'>[],
): TimelineStep[] {
  const reachedTimes: string[] = [];

  for (const { status, created_at } of events) {
    if (status !== null) {
      const index = STATUS_ORDER.indexOf(status);

      reachedTimes.splice(index);
      reachedTimes[index] = created_at;
    }
  }

  return STATUS_ORDER.map((status, index) => ({
    status,
    state: getStepState(status, currentStatus),
    reachedAt: reachedTimes[index] ?? null,
  })).filter((step) => step.status !== 'closed' || step.state === 'done');
}
