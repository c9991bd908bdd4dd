import { fireEvent, screen } from 'expo-router/testing-library';

import { FakeApi } from '@/api/testing/fake-api';
import { installFakeWebSocket } from '@/api/testing/fake-web-socket';
import { buildProfile } from '@/api/testing/records';
import { buildTicket, INSTALLATION } from '@/api/testing/service-records';
import { renderApp } from '@/components/testing/render-app';
import type { Ticket, TicketEvent } from '@/core/tickets/types';

let api: FakeApi;

beforeEach(() => {
  installFakeWebSocket();
  api = new FakeApi();
});

function buildBooking(scheduledAt: string): TicketEvent {
  return {
    id: scheduledAt,
    author_role: 'staff',
    kind: 'status',
    status: 'scheduled',
    body: '',
    scheduled_at: scheduledAt,
    created_at: '2027-01-10T09:00:00Z',
  };
}

async function openTicket(overrides: Partial<Ticket>): Promise<void> {
  const ticket = buildTicket(overrides);

  api.setHandler(`GET /tickets/${ticket.id}`, () => ticket);
  await renderApp({ profile: buildProfile(), path: `/tickets/${ticket.id}` });
}

test('the thread gives the new time of a rescheduled visit', async () => {
  const events = [buildBooking('2027-01-11T08:00:00Z'), buildBooking('2027-01-12T13:30:00Z')];

  await openTicket({ status: 'scheduled', events });

  expect(await screen.findByText('New visit time: 12 January 2027, 14:30')).toBeOnTheScreen();
});

test("reporting again preselects the ticket's installation and category", async () => {
  const cottage = { ...INSTALLATION, id: '7b1d1f0e-6a52-4c0b-9d55-0d5c5a1f7a02', address: 'Las 1' };
  api.setHandler('GET /installations', () => ({
    items: [cottage, INSTALLATION],
    next_cursor: null,
  }));
  await openTicket({ status: 'resolved', category: 'leak', reopen_until: '2020-01-15' });

  fireEvent.press(await screen.findByRole('button', { name: 'No, report it again' }));

  expect(await screen.findByRole('radio', { name: 'Leak' })).toBeChecked();
  expect(screen.getByRole('radio', { name: /Lipowa/ })).toBeChecked();
});
