import { randomUUID } from 'node:crypto';

import type { components } from '@/api/schema';
import { getWarsawDate } from '@/core/calendar';
import { calculateQuote } from '@/core/quotes/calculate-quote';
import type { QuoteRequest, QuoteSnapshot } from '@/core/quotes/types';
import { buildContext, getStarterProduct, STARTER_CATALOG } from '@/core/testing/catalog';
import { buildHeatingInputs, buildHeatPumpInputs, buildPvInputs } from '@/core/testing/inputs';

import { expectData, type TestUser } from './users';

type Schemas = components['schemas'];

const HEAT_PUMP: QuoteRequest = { type: 'heat_pump', inputs: buildHeatPumpInputs() };

function storeQuote(
  owner: TestUser,
  snapshot: QuoteSnapshot,
  leadId: string | null = null,
): Promise<Schemas['Quote']> {
  const body = { id: randomUUID(), lead_id: leadId, status: 'draft' as const, snapshot };

  return expectData(owner.api.POST('/quotes', { body }));
}

/** Stores a quote at today's prices: by default a heat pump for 150 m². */
export async function createQuote(
  owner: TestUser,
  { request = HEAT_PUMP, leadId }: { request?: QuoteRequest; leadId?: string } = {},
): Promise<Schemas['Quote']> {
  const catalog = await expectData(owner.api.GET('/catalog'));
  const snapshot = calculateQuote(request, { catalog, today: getWarsawDate(new Date()) });

  return storeQuote(owner, snapshot, leadId);
}

/** Stores a heat pump quote for 150 m² that is priced from `catalog`, not the server's. */
export function createHeatPumpQuote(
  owner: TestUser,
  catalog = STARTER_CATALOG,
): Promise<Schemas['Quote']> {
  return storeQuote(owner, calculateQuote(HEAT_PUMP, { ...buildContext(), catalog }));
}

export function createPvQuote(owner: TestUser): Promise<Schemas['Quote']> {
  return storeQuote(owner, calculateQuote({ type: 'pv', inputs: buildPvInputs() }, buildContext()));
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

  return storeQuote(owner, snapshot, leadId);
}

export async function listQuotes(user: TestUser): Promise<Schemas['QuoteSummary'][]> {
  return (await expectData(user.api.GET('/quotes'))).items;
}
