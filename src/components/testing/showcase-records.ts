import type { components } from '@/api/schema';
import { buildProfile } from '@/api/testing/records';
import { buildTicket, INSTALLATION, PHOTO_FILE } from '@/api/testing/service-records';

type Schemas = components['schemas'];

const CREATED_AT = '2027-01-10T05:00:00Z';

export const COMPANY: Schemas['Company'] = {
  name: 'Promyk sp. z o.o.',
  address: 'ul. Słoneczna 1, Łódź',
  tax_id: '5260250274',
  phone: '426001020',
  emergency_phone: '600900800',
  email: 'biuro@example.com',
  service_email: 'serwis@example.com',
  privacy_notice: { pl: 'Dbamy o Twoje dane.', en: 'We look after your data.' },
};

export const CUSTOMER: Schemas['Customer'] & Schemas['AccountSummary'] = {
  ...buildProfile(),
  installation_count: 1,
  city: 'Łódź',
  is_disabled: false,
};

export const LEAD: Schemas['Lead'] = {
  id: 'lead-1',
  sales_id: null,
  sales_name: null,
  is_contact_request: true,
  is_awaiting_contact: true,
  name: 'Ewa Nowak',
  phone: '600300400',
  email: null,
  city: '',
  notes: '',
  quote_count: 1,
  created_at: CREATED_AT,
  updated_at: CREATED_AT,
};

export const DOCUMENTED_INSTALLATION: Schemas['Installation'] = {
  ...INSTALLATION,
  documents: [
    {
      id: 'document-1',
      title: 'Warranty card',
      file: { ...PHOTO_FILE, kind: 'pdf', mime: 'application/pdf', name: 'warranty.pdf' },
      uploaded_at: CREATED_AT,
    },
  ],
};

export const SCHEDULED_TICKET = buildTicket({
  customer: CUSTOMER,
  status: 'scheduled',
  scheduled_at: '2027-01-12T08:00:00Z',
  technician_name: 'Marek Zieliński',
  attachments: [{ id: 'attachment-1', file: PHOTO_FILE }],
  events: [
    {
      id: 'event-1',
      author_role: 'staff',
      kind: 'status',
      status: 'scheduled',
      body: 'We will come on Tuesday.',
      scheduled_at: '2027-01-12T08:00:00Z',
      created_at: CREATED_AT,
    },
  ],
});

export const QUEUE_TICKET: Schemas['QueueTicket'] = {
  ...SCHEDULED_TICKET,
  is_urgent: true,
  has_customer_reply: false,
  customer_activity_at: CREATED_AT,
  customer_name: CUSTOMER.full_name,
  city: 'Łódź',
  preview: SCHEDULED_TICKET.description,
  is_reopened: false,
  is_preview_from_staff: false,
};

export const ARTICLE: Schemas['Content'] = {
  id: 'article-1',
  kind: 'article',
  language: 'en',
  title: 'How a heat pump works',
  summary: '',
  cover: 'heat_pump',
  reading_minutes: 3,
  is_published: true,
  published_at: CREATED_AT,
  body: '## The cycle\n\n- It moves **heat**\n\n| Air | COP |\n| - | - |\n| 7 °C | 5 |',
  file_key: null,
  file: null,
  calculator: 'heat_pump',
  tags: [],
};

export const REWARD: Schemas['Reward'] = {
  id: 'reward-1',
  name: { pl: 'Termostat', en: 'Thermostat' },
  description: { pl: '', en: '' },
  image_key: null,
  points_cost: 500,
  stock: 2,
  active: true,
};

export const REDEMPTION: Schemas['Redemption'] = {
  id: 'order-1',
  reward_id: REWARD.id,
  reward_name: REWARD.name,
  reward_image_key: null,
  points: 500,
  address: 'ul. Lipowa 7\n90-001 Łódź',
  status: 'pending',
  created_at: CREATED_AT,
  settled_at: null,
  customer_name: CUSTOMER.full_name,
  customer_phone: CUSTOMER.phone,
};

export const REFERRAL: Schemas['StaffReferral'] = {
  id: 'referral-1',
  source: 'form',
  friend_name: 'Jan Wójcik',
  friend_phone: '600500600',
  status: 'submitted',
  points_awarded: 0,
  created_at: CREATED_AT,
  referrer_name: CUSTOMER.full_name,
};
