import { z } from 'zod';

import type { components } from '@/api/schema';
import { addToDate, getWarsawDate, getWarsawTime, parseWarsawTime } from '@/core/calendar';
import { encodeFieldError } from '@/core/input/field-error';
import { createOptionalTextField } from '@/core/input/fields';
import { MAX_PERSON_NAME_LENGTH } from '@/core/limits';
import { MAX_TICKET_TEXT_LENGTH } from '@/core/tickets/report';
import { STATUS_ORDER } from '@/core/tickets/status';
import type { Ticket, TicketStatus } from '@/core/tickets/types';

type TicketState = Pick<Ticket, 'status' | 'technician_name' | 'scheduled_at'>;

export type StatusFields = Omit<components['schemas']['TicketStatusChange'], 'expected_status'>;

export type StatusValues = {
  status: TicketStatus;
  technician_name: string;
  visit_date: string;
  visit_time: string;
  note: string;
};

const DEFAULT_VISIT_TIME = '09:00';
const MAX_RECENT_TECHNICIAN_COUNT = 5;

/** Staff move a ticket forward by any number of steps. Repeating `scheduled` reschedules it. */
export function listTargetStatuses(status: TicketStatus): TicketStatus[] {
  return STATUS_ORDER.slice(STATUS_ORDER.indexOf(status) + (status === 'scheduled' ? 0 : 1));
}

export function needsTechnician(status: TicketStatus): boolean {
  return status === 'assigned' || status === 'scheduled' || status === 'in_progress';
}

/** Puts `name` first, in place of an entry that differs from it only in case. */
export function addRecentTechnician(recentNames: readonly string[], name: string): string[] {
  const otherNames = recentNames.filter((other) => other.toLowerCase() !== name.toLowerCase());

  return [name, ...otherNames].slice(0, MAX_RECENT_TECHNICIAN_COUNT);
}

/** Proposes the next status, and the booked visit or else one on the morning after `now`. */
export function buildStatusValues(ticket: TicketState, now: Date): StatusValues {
  const visit = ticket.scheduled_at === null ? null : new Date(ticket.scheduled_at);

  return {
    status: STATUS_ORDER[STATUS_ORDER.indexOf(ticket.status) + 1] ?? ticket.status,
    technician_name: ticket.technician_name ?? '',
    visit_date: visit ? getWarsawDate(visit) : addToDate(getWarsawDate(now), { days: 1 }),
    visit_time: visit ? getWarsawTime(visit) : DEFAULT_VISIT_TIME,
    note: '',
  };
}

/**
 * The output omits hidden fields, and a technician equal to `initialTechnicianName`, so that it
 * never undoes what a colleague has saved meanwhile.
 */
export function buildStatusSchema(
  currentStatus: TicketStatus,
  initialTechnicianName: string,
): z.ZodType<StatusFields, StatusValues> {
  return z
    .object({
      status: z.enum(listTargetStatuses(currentStatus), encodeFieldError('required')),
      technician_name: z.string().trim(),
      visit_date: z.string(),
      visit_time: z.string(),
      note: createOptionalTextField({ max: MAX_TICKET_TEXT_LENGTH }),
    })
    .transform(({ status, technician_name, visit_date, visit_time, note }, context) => {
      const visit = status === 'scheduled' ? parseWarsawTime(visit_date, visit_time) : null;
      const hasNewTechnician = needsTechnician(status) && technician_name !== initialTechnicianName;

      if (visit && visit <= new Date()) {
        context.addIssue({
          code: 'custom',
          path: ['visit_time'],
          message: encodeFieldError('notInFuture'),
        });
      }

      if (hasNewTechnician && technician_name.length > MAX_PERSON_NAME_LENGTH) {
        const message = encodeFieldError('tooLong', { max: MAX_PERSON_NAME_LENGTH });

        context.addIssue({ code: 'custom', path: ['technician_name'], message });
      }

      return {
        status,
        note: note || null,
        ...(hasNewTechnician && { technician_name: technician_name || null }),
        ...(visit && { scheduled_at: visit.toISOString() }),
      };
    });
}
