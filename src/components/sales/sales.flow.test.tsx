import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import type { Lead } from '@/api/leads/queries';
import type { Profile } from '@/api/profile/queries';
import { type Quote, summarizeQuote } from '@/api/quotes/queries';
import { FakeApi } from '@/api/testing/fake-api';
import { buildProfile, buildQuote } from '@/api/testing/records';
import { renderApp } from '@/components/testing/render-app';
import { LEAD } from '@/components/testing/showcase-records';
import { STARTER_CATALOG, TODAY } from '@/core/testing/catalog';

const customer = buildProfile();
const salesperson = buildProfile({ id: 'marek', role: 'sales' });
const staff = buildProfile({ id: 'ola', role: 'staff' });

let api: FakeApi;

/** Serves the customer's own quote, about which they have requested contact. */
function serveQuote(overrides: Partial<Quote> = {}) {
  const quote = buildQuote({
    lead_id: LEAD.id,
    contact_requested_at: LEAD.created_at,
    ...overrides,
  });

  api.setHandler('GET /quotes', () => ({ items: [summarizeQuote(quote)], next_cursor: null }));
  api.setHandler('GET /quotes/quote-1', () => quote);

  return quote;
}

function serveLeads(items: Lead[]) {
  api.setHandler('GET /leads', () => ({ items, next_cursor: null }));
}

function openApp(profile: Profile, path: string) {
  api.setHandler('GET /me', () => profile);

  return renderApp({ profile, path });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function saveCopy() {
  await pressButton(/Calculate as a new quote/);
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('See quote');
  await pressButton('Save');
  await waitFor(() => expect(api.getRequests('POST /quotes')).toHaveLength(1));

  return api.getRequests('POST /quotes')[0]?.body;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TODAY) });
  api = new FakeApi();
  api.setHandler('GET /catalog', () => STARTER_CATALOG);
  api.setHandler('POST /quotes', ({ body }) => buildQuote(body as object));
  serveLeads([LEAD]);
});

describe("a customer's quote that has left draft", () => {
  test('offers no change in place', async () => {
    serveQuote({ status: 'sent' });

    await openApp(customer, '/quotes/quote-1');
    await screen.findByText('Calculate as a new quote');

    expect(screen.queryByText(/Change the answers|energy prices|Delete quote/)).toBeNull();
  });

  test('has no delete action in the list', async () => {
    serveQuote({ status: 'accepted' });

    await openApp(customer, '/quotes');

    expect(await screen.findByRole('button', { name: /Accepted/ })).not.toHaveProp(
      'accessibilityActions',
    );
  });

  test('says that it is accepted', async () => {
    serveQuote({ status: 'accepted' });

    await openApp(customer, '/quotes/quote-1');

    expect(await screen.findByText('Quote accepted')).toBeOnTheScreen();
  });

  test('is copied as a draft without the lead', async () => {
    const { snapshot } = serveQuote({ status: 'accepted' });
    await openApp(customer, '/quotes/quote-1');

    const copy = await saveCopy();

    expect(copy).toMatchObject({
      lead_id: null,
      status: 'draft',
      snapshot: { inputs: snapshot.inputs },
    });
  });
});

test("links a salesperson's copy of a customer's quote to the lead", async () => {
  serveQuote();
  await openApp(salesperson, '/quotes/quote-1');

  expect(await saveCopy()).toMatchObject({ lead_id: 'lead-1' });
});

test('names the limit of a discount as money', async () => {
  serveQuote({ owner_id: salesperson.id, contact_requested_at: null });
  await openApp(salesperson, '/quotes/quote-1/discount');

  fireEvent.changeText(await screen.findByLabelText('Discount'), '900000');

  expect(await screen.findByText(/^The discount cannot exceed [\d,.]+ zł\.$/)).toBeOnTheScreen();
});

test('shows a handled contact request as an ordinary lead', async () => {
  serveLeads([{ ...LEAD, is_awaiting_contact: false }]);

  await openApp(salesperson, '/leads');

  expect(await screen.findByRole('button', { name: /Ewa Nowak/ })).not.toHaveTextContent(
    /Asked for contact/,
  );
});

describe('the lead form', () => {
  test('starts from the name that was searched for', async () => {
    await openApp(salesperson, '/leads');
    fireEvent.changeText(await screen.findByPlaceholderText('Name, phone or city'), 'Jan Żak');

    await pressButton('New lead');

    expect(await screen.findByLabelText(/^Name\b(?!, phone)/)).toHaveDisplayValue('Jan Żak');
  });

  test("warns offline about another lead's phone number", async () => {
    await openApp(salesperson, '/leads');
    await screen.findByText('Ewa Nowak');
    api.isReachable = false;
    await pressButton('New lead');

    fireEvent.changeText(await screen.findByLabelText(/^Phone/), '+48 600-300-400');

    expect(
      await screen.findByText('You already have a lead with this number: Ewa Nowak.'),
    ).toBeOnTheScreen();
  });

  test("does not warn about the edited lead's own number", async () => {
    api.setHandler('GET /leads/lead-1', () => LEAD);

    await openApp(salesperson, '/leads/lead-1/edit');
    await screen.findByLabelText(/^Phone/);

    expect(screen.queryByText(/You already have a lead/)).toBeNull();
  });
});

test('shows staff how many requests wait for assignment', async () => {
  api.setHandler('GET /staff/customers', () => ({ items: [], next_cursor: null }));
  serveLeads([LEAD, { ...LEAD, id: 'lead-2' }]);

  await openApp(staff, '/customers');

  expect(await screen.findByText('2 to assign')).toBeOnTheScreen();
});
