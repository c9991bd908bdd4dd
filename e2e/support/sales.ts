import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { components } from '@/api/schema';
import { getWarsawDate } from '@/core/calendar';
import { calculateQuote } from '@/core/quotes/calculate-quote';
import type { QuoteRequest } from '@/core/quotes/types';
import { buildContext, getStarterProduct } from '@/core/testing/catalog';
import { buildHeatingInputs, buildHeatPumpInputs } from '@/core/testing/inputs';
import { i18n } from '@/ui/i18n/i18n';

import { getField } from './locators';
import { expectData, type TestUser } from './users';

type Schemas = components['schemas'];

const HEAT_PUMP: QuoteRequest = { type: 'heat_pump', inputs: buildHeatPumpInputs() };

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

/** Stores a quote at today's prices: by default a heat pump for 150 m². */
export async function createQuote(
  owner: TestUser,
  { request = HEAT_PUMP, leadId }: { request?: QuoteRequest; leadId?: string } = {},
): Promise<Schemas['Quote']> {
  const catalog = await expectData(owner.api.GET('/catalog'));
  const snapshot = calculateQuote(request, { catalog, today: getWarsawDate(new Date()) });
  const body = { id: randomUUID(), lead_id: leadId ?? null, status: 'draft' as const, snapshot };

  return expectData(owner.api.POST('/quotes', { body }));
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

export async function listLeads(user: TestUser, search = ''): Promise<Schemas['Lead'][]> {
  return (await expectData(user.api.GET('/leads', { params: { query: { search } } }))).items;
}

export async function listQuotes(user: TestUser): Promise<Schemas['QuoteSummary'][]> {
  return (await expectData(user.api.GET('/quotes'))).items;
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

/** Stores a heating quote of exactly `itemCount` radiators at 500 zł, in "Room 1" and onwards. */
export function createQuoteWithItems(
  owner: TestUser,
  itemCount: number,
  leadId: string | null = null,
): Promise<Schemas['Quote']> {
  const product = { ...getStarterProduct('radiator', 'Compact'), price_pln: 500 };
  const items = Array.from({ length: itemCount }, (_item, index) => ({
    kind: 'product' as const,
    product,
    quantity: 1,
    room_name: `Room ${index + 1}`,
    total_pln: product.price_pln,
  }));
  const totalPln = itemCount * product.price_pln;
  const snapshot = {
    ...calculateQuote({ type: 'heating', inputs: buildHeatingInputs() }, buildContext()),
    items,
    gross_pln: totalPln,
    net_pln: totalPln,
    tax_relief_pln: 0,
  };
  const body = { id: randomUUID(), lead_id: leadId, status: 'draft' as const, snapshot };

  return expectData(owner.api.POST('/quotes', { body }));
}
