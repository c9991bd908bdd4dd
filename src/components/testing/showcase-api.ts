import type { Profile } from '@/api/profile/queries';
import { summarizeQuote } from '@/api/quotes/queries';
import { FakeApi } from '@/api/testing/fake-api';
import { buildQuote, buildSignInResult } from '@/api/testing/records';
import { calculateQuote } from '@/core/quotes/calculate-quote';
import { buildContext, buildSubsidyProgram, STARTER_CATALOG } from '@/core/testing/catalog';
import { buildAcInputs, buildHeatingInputs, buildPvInputs } from '@/core/testing/inputs';

import {
  ARTICLE,
  COMPANY,
  CUSTOMER,
  DOCUMENTED_INSTALLATION,
  LEAD,
  QUEUE_TICKET,
  REDEMPTION,
  REFERRAL,
  REWARD,
  SCHEDULED_TICKET,
} from './showcase-records';

const QUOTES = [
  buildQuote({ id: 'heat-pump', lead_id: LEAD.id, lead_name: LEAD.name, lead_city: LEAD.city }),
  ...(
    [
      { type: 'pv', inputs: buildPvInputs() },
      { type: 'ac', inputs: buildAcInputs([30, 14]) },
      { type: 'heating', inputs: buildHeatingInputs() },
    ] as const
  ).map((request) =>
    buildQuote({ id: request.type, snapshot: calculateQuote(request, buildContext()) }),
  ),
];

/** Each path answers with a page of its rows, and `path/{id}` with one row. */
const ROWS_BY_PATH: Record<string, { id: string }[]> = {
  '/content': [ARTICLE],
  '/installations': [DOCUMENTED_INSTALLATION],
  '/leads': [LEAD],
  '/quotes': QUOTES.map((quote) => ({ ...quote, ...summarizeQuote(quote) })),
  '/redemptions': [REDEMPTION],
  '/referrals': [REFERRAL],
  '/rewards': [REWARD],
  '/tickets': [SCHEDULED_TICKET],
  '/staff/accounts': [CUSTOMER],
  '/staff/content': [ARTICLE],
  '/staff/customers': [CUSTOMER],
  [`/staff/customers/${CUSTOMER.id}/quotes`]: QUOTES.map(summarizeQuote),
  '/staff/invites': [],
  '/staff/products': STARTER_CATALOG.products.slice(0, 1).map((row) => ({ ...row, id: 'unit' })),
  '/staff/referrals': [REFERRAL],
  '/staff/rewards': [REWARD],
  '/staff/salespeople': [CUSTOMER],
  '/staff/subsidy-programs': [buildSubsidyProgram({ id: 'program-1', name: 'Clean Air' })],
  '/staff/tickets': [QUEUE_TICKET],
};

/** Creates an API that has a record for every screen to show. */
export function createShowcaseApi(profile: Profile): FakeApi {
  const api = new FakeApi();

  for (const [path, items] of Object.entries(ROWS_BY_PATH)) {
    api.setHandler(`GET ${path}`, () => ({ items, next_cursor: null }));
    items.forEach((row) => api.setHandler(`GET ${path}/${row.id}`, () => row));
  }

  api.setHandler('GET /me', () => profile);
  api.setHandler('GET /catalog', () => ({ ...STARTER_CATALOG, company: COMPANY }));
  api.setHandler('GET /privacy-notice', () => COMPANY);
  api.setHandler('POST /auth/link', () => buildSignInResult(profile));
  api.setHandler('GET /sales/summary', () => ({
    sent_gross_pln: 0,
    sent_count: 0,
    draft_count: 4,
    accepted_this_month_count: 0,
  }));

  return api;
}
