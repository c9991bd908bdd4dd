import { findUnansweredMessage, getThreadNotice } from './thread';
import type { TicketEvent } from './types';

const MONDAY = '2027-01-11T08:00:00Z';
const TUESDAY = '2027-01-12T13:30:00Z';

function buildEvent(overrides: Partial<TicketEvent>) {
  return {
    author_role: 'staff' as const,
    status: null,
    body: '',
    scheduled_at: null,
    ...overrides,
  };
}

function buildBooking(scheduledAt: string) {
  return buildEvent({ status: 'scheduled', scheduled_at: scheduledAt });
}

describe('getThreadNotice', () => {
  const reopening = buildEvent({ author_role: 'customer', status: 'assigned' });

  test('the first visit time is a booking', () => {
    const notice = getThreadNotice(buildBooking(MONDAY), [buildEvent({ status: 'new' })]);

    expect(notice).toEqual({ kind: 'booked', scheduledAt: MONDAY });
  });

  test('another visit time is a rescheduling, also after a message', () => {
    const earlierEvents = [buildBooking(MONDAY), buildEvent({ body: 'Is Tuesday better?' })];

    const notice = getThreadNotice(buildBooking(TUESDAY), earlierEvents);

    expect(notice).toEqual({ kind: 'rescheduled', scheduledAt: TUESDAY });
  });

  test('an unchanged visit time has no notice', () => {
    expect(getThreadNotice(buildBooking(MONDAY), [buildBooking(MONDAY)])).toBeNull();
  });

  test('a visit after a reopening is a new booking', () => {
    const notice = getThreadNotice(buildBooking(TUESDAY), [buildBooking(MONDAY), reopening]);

    expect(notice?.kind).toBe('booked');
  });

  test("the customer's change to assigned is a reopening", () => {
    expect(getThreadNotice(reopening, [])).toEqual({ kind: 'reopened' });
  });
});

describe('findUnansweredMessage', () => {
  const question = buildEvent({ body: 'Is it warmer now?' });

  test("finds the other side's last message behind a status change without a note", () => {
    expect(findUnansweredMessage([question, buildBooking(MONDAY)], 'customer')).toBe(question);
  });

  test('finds nothing once the reader has replied', () => {
    const reply = buildEvent({ author_role: 'customer', body: 'Yes.' });

    expect(findUnansweredMessage([question, reply], 'customer')).toBeNull();
  });
});
