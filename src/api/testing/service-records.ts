import type { Installation } from '@/api/installations/queries';
import type { MediaFile } from '@/api/media/types';
import type { Ticket } from '@/core/tickets/types';

const CREATED_AT = '2027-01-10T05:00:00Z';

export const PHOTO_FILE: MediaFile = {
  file_key: 'photo-key',
  kind: 'image',
  mime: 'image/jpeg',
  name: 'leak.jpg',
  size_bytes: 5,
  duration_seconds: null,
};

export const INSTALLATION: Installation = {
  id: '7b1d1f0e-6a52-4c0b-9d55-0d5c5a1f7a01',
  customer_id: 'anna',
  type: 'heat_pump',
  address: 'ul. Lipowa 7',
  city: 'Łódź',
  equipment: [{ category: 'heat_pump', name: 'LG Therma V', quantity: 1, serial_number: null }],
  installed_on: '2025-05-14',
  warranty_until: '2030-05-14',
  documents: [],
};

export function buildTicket(overrides: Partial<Ticket> = {}): Ticket {
  return {
    id: '3f0c8a54-1c1e-4f6b-8a53-6f1f0b9e2c02',
    number: 1042,
    installation_id: INSTALLATION.id,
    installation: INSTALLATION,
    customer: null,
    category: 'no_heat',
    description: 'The radiators are cold.',
    status: 'new',
    technician_name: null,
    scheduled_at: null,
    resolved_at: null,
    reopen_until: null,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    attachments: [],
    events: [],
    ...overrides,
  };
}
