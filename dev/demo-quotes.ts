// Reads the catalog as JSON on standard input and prints the demo quotes, priced for today.
// server/dev/demo/quotes.py runs it, because the quote logic exists only in TypeScript.
import { readFileSync } from 'node:fs';

import type { components } from '@/api/schema';
import { getWarsawDate } from '@/core/calendar';
import { calculateQuote } from '@/core/quotes/calculate-quote';
import type { QuoteRequest } from '@/core/quotes/types';
import { buildHeatingInputs, buildHeatPumpInputs, buildPvInputs } from '@/core/testing/inputs';

type DemoQuote = {
  request: QuoteRequest;
  /** The name of a lead in server/dev/demo/leads.py. Without one, the customer owns the quote. */
  lead_name?: string;
  status?: components['schemas']['QuoteStatus'];
  contact_request?: { city: string; notes: string; is_assigned: boolean };
  discountPln?: number;
};

function buildHeatPump(...overrides: Parameters<typeof buildHeatPumpInputs>): QuoteRequest {
  return { type: 'heat_pump', inputs: buildHeatPumpInputs(...overrides) };
}

function buildPv(...overrides: Parameters<typeof buildPvInputs>): QuoteRequest {
  return { type: 'pv', inputs: buildPvInputs(...overrides) };
}

const AC: QuoteRequest = {
  type: 'ac',
  inputs: {
    brand: null,
    rooms: [
      { name: 'Salon', area_m2: 28, is_sunny: true },
      { name: 'Sypialnia', area_m2: 14, is_sunny: false },
      { name: 'Gabinet', area_m2: 11, is_sunny: true },
    ],
  },
};

const HEATING: QuoteRequest = {
  type: 'heating',
  inputs: buildHeatingInputs({
    building_standard: 'new_build',
    hot_water_user_count: 4,
    rooms: [
      { name: 'Salon z kuchnią', area_m2: 42, emitter: 'underfloor' },
      { name: 'Łazienka', area_m2: 8, emitter: 'underfloor' },
      { name: 'Sypialnia', area_m2: 16, emitter: 'radiators' },
      { name: 'Pokój dziecka', area_m2: 13, emitter: 'radiators' },
    ],
  }),
};

// Newest first. The customer's own house already has a heat pump and PV.
const DEMO_QUOTES: DemoQuote[] = [
  { request: buildHeatPump(), lead_name: 'Ewa Nowak', status: 'sent', discountPln: 1500 },
  {
    request: buildPv({ annual_consumption_kwh: 6200 }),
    lead_name: 'Jan Zieliński',
    status: 'accepted',
  },
  {
    request: buildHeatPump({ heated_area_m2: 130, current_fuel: 'heating_oil' }),
    contact_request: {
      city: 'Łódź',
      notes: 'To dom moich rodziców. Proszę o telefon po 17:00.',
      is_assigned: true,
    },
  },
  {
    request: AC,
    contact_request: { city: 'Łódź', notes: 'Czy zdążycie przed latem?', is_assigned: false },
  },
  { request: buildPv({ heat_pump: buildHeatPumpInputs() }), lead_name: 'Ewa Nowak' },
  { request: AC, lead_name: 'Małgorzata Dąbrowska', status: 'sent' },
  { request: HEATING, lead_name: 'Krzysztof Żak', status: 'sent' },
  {
    request: buildHeatPump({ heated_area_m2: 110, income_tier: 'raised' }),
    lead_name: 'Agnieszka Wróbel',
    status: 'accepted',
  },
  {
    request: buildHeatPump({ heated_area_m2: 180, current_fuel: 'heating_oil' }),
    lead_name: 'Tomasz Kaczmarek',
    status: 'lost',
  },
  {
    request: buildPv({ annual_consumption_kwh: 9000, has_storage: true }),
    lead_name: 'Łukasz Pawłowski',
    status: 'sent',
  },
  {
    request: buildHeatPump({ heated_area_m2: 420, building_standard: 'old' }),
    lead_name: 'Stanisław Gajewski',
  },
  { request: HEATING },
];

const context = { catalog: JSON.parse(readFileSync(0, 'utf8')), today: getWarsawDate(new Date()) };

const pricedQuotes = DEMO_QUOTES.map(({ request, discountPln, ...fields }) => ({
  ...fields,
  snapshot: calculateQuote(request, { ...context, discountPln }),
}));

console.log(JSON.stringify(pricedQuotes));
