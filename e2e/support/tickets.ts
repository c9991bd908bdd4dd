import { randomUUID } from 'node:crypto';

import type { components } from '@/api/schema';

import { queryDatabase } from './database';
import { expectData, type TestUser } from './users';

type Schemas = components['schemas'];

export function createInstallation(
  staff: TestUser,
  customer: TestUser,
): Promise<Schemas['Installation']> {
  const body: Schemas['InstallationCreate'] = {
    id: randomUUID(),
    customer_id: customer.profile.id,
    type: 'heat_pump',
    address: 'ul. Polna 4',
    city: 'Łódź',
    installed_on: '2025-05-14',
    warranty_until: '2060-05-14',
    equipment: [{ category: 'heat_pump', name: 'LG Therma V', quantity: 1, serial_number: null }],
  };

  return expectData(staff.api.POST('/staff/installations', { body }));
}

export function createTicket(
  customer: TestUser,
  installationId: string,
  category: Schemas['TicketCategory'] = 'noise',
): Promise<Schemas['Ticket']> {
  const body = {
    id: randomUUID(),
    installation_id: installationId,
    category,
    description: 'The outdoor unit rattles at night.',
  };

  return expectData(customer.api.POST('/tickets', { body }));
}

export function changeStatus(
  staff: TestUser,
  ticketId: string,
  body: Schemas['TicketStatusChange'],
): Promise<Schemas['Ticket']> {
  return expectData(
    staff.api.POST('/tickets/{ticket_id}/status', {
      params: { path: { ticket_id: ticketId } },
      body,
    }),
  );
}

export function fetchTicket(user: TestUser, ticketId: string): Promise<Schemas['Ticket']> {
  return expectData(
    user.api.GET('/tickets/{ticket_id}', { params: { path: { ticket_id: ticketId } } }),
  );
}

/** Adds open tickets described as "Report 1" and up, oldest last. The API limits the rate. */
export async function insertTickets(
  installation: Schemas['Installation'],
  count: number,
): Promise<void> {
  await queryDatabase(
    `INSERT INTO tickets (id, installation_id, customer_id, category, description, status, has_customer_reply,
       created_at, updated_at, customer_activity_at)
     SELECT gen_random_uuid(), $1, $2, 'other', 'Report ' || n, 'in_progress', false,
       now(), now(), now() - n * interval '1 day'
     FROM generate_series(1, $3::int) AS n`,
    [installation.id, installation.customer_id, count],
  );
}
