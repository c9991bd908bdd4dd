import { buildTimeline, canReopen, isActive } from './status';
import type { TicketStatus } from './types';

const RESOLVED = { status: 'resolved', reopen_until: '2027-02-15' } as const;
const DAY_14_END = new Date('2027-02-15T23:59:00+01:00');
const DAY_15_START = new Date('2027-02-16T00:01:00+01:00');

/** Each event's time is its index in `statuses`. */
function summarizeTimeline(...statuses: [...(TicketStatus | null)[], TicketStatus]) {
  const events = statuses.map((status, index) => ({ status, created_at: `t${index}` }));

  return buildTimeline(statuses.at(-1) as TicketStatus, events).map(
    ({ status, state, reachedAt }) => `${status} ${state} ${reachedAt}`,
  );
}

test('a ticket can be reopened until day 14 ends in Warsaw', () => {
  expect([canReopen(RESOLVED, DAY_14_END), canReopen(RESOLVED, DAY_15_START)]).toEqual([
    true,
    false,
  ]);
});

test('a resolved ticket stays active while it can be reopened', () => {
  expect([isActive(RESOLVED, DAY_14_END), isActive(RESOLVED, DAY_15_START)]).toEqual([true, false]);
});

test('a skipped step is done and has no time', () => {
  expect(summarizeTimeline('new', null, 'scheduled')).toEqual([
    'new done t0',
    'assigned done null',
    'scheduled current t2',
    'in_progress upcoming null',
    'resolved upcoming null',
  ]);
});

test('reopening forgets the times of the first repair', () => {
  expect(summarizeTimeline('new', 'scheduled', 'resolved', 'assigned', 'in_progress')).toEqual([
    'new done t0',
    'assigned done t3',
    'scheduled done null',
    'in_progress current t4',
    'resolved upcoming null',
  ]);
});

test('a closed ticket ends with a closed step', () => {
  expect(summarizeTimeline('new', 'closed').at(-1)).toBe('closed done t1');
});
