import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { components } from '@/api/schema';
import { i18n } from '@/ui/i18n/i18n';

import { getField } from './locators';
import { createQuote } from './quotes';
import { expectData, type TestUser } from './users';

type Schemas = components['schemas'];

export function createLead(
  salesperson: TestUser,
  overrides: Partial<Schemas['LeadCreate']> = {},
): Promise<Schemas['Lead']> {
  const body = {
    id: randomUUID(),
    name: 'Ewa Nowak',
    phone: '600100200',
    email: 'ewa@example.com',
    city: 'Łódź',
    notes: '',
    ...overrides,
  };

  return expectData(salesperson.api.POST('/leads', { body }));
}

/** Stores a customer's quote and its contact request. */
export async function createContactRequest(customer: TestUser): Promise<Schemas['Quote']> {
  const { id } = await createQuote(customer);

  return expectData(
    customer.api.POST('/quotes/{quote_id}/contact-request', {
      params: { path: { quote_id: id } },
      body: { city: 'Zgierz' },
    }),
  );
}

export async function assignLead(
  staff: TestUser,
  leadId: string,
  salesperson: TestUser,
): Promise<void> {
  await expectData(
    staff.api.PUT('/staff/leads/{lead_id}/assignment', {
      params: { path: { lead_id: leadId } },
      body: { sales_id: salesperson.profile.id },
    }),
  );
}

export async function setQuoteStatus(
  employee: TestUser,
  quoteId: string,
  status: Schemas['QuoteStatus'],
): Promise<void> {
  await expectData(
    employee.api.PUT('/quotes/{quote_id}/status', {
      params: { path: { quote_id: quoteId } },
      body: { status },
    }),
  );
}

export async function listLeads(user: TestUser, search = ''): Promise<Schemas['Lead'][]> {
  return (await expectData(user.api.GET('/leads', { params: { query: { search } } }))).items;
}

export async function fillLeadForm(
  page: Page,
  name: string,
  t: TFunction = i18n.getFixedT('en'),
): Promise<void> {
  await getField(page, t('leads.field.name')).fill(name);
  await getField(page, t('leads.field.phone')).fill('+48 600-100-200');
  await getField(page, t('leads.field.city')).fill('Łódź');
}
