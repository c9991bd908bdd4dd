import { act, waitFor } from '@testing-library/react-native';

import { useSetQuoteStatus } from '@/api/leads/quote-hooks';
import { SYNCED } from '@/api/outbox/item';
import { summarizeQuote } from '@/api/quotes/queries';
import { FakeApi } from '@/api/testing/fake-api';
import { buildProfile, buildQuote } from '@/api/testing/records';
import { TestDevice } from '@/api/testing/test-device';

import { useCustomerQuotes } from './customers';

const device = new TestDevice();

afterEach(() => device.reset());

test("a status that staff set on a quote shows in its customer's list", async () => {
  const api = new FakeApi();
  let quote = buildQuote({ status: 'draft' });
  api.setHandler('GET /staff/customers/anna/quotes', () => ({
    items: [summarizeQuote(quote)],
    next_cursor: null,
  }));
  api.setHandler('PUT /quotes/quote-1/status', () => (quote = buildQuote({ status: 'accepted' })));
  await device.signIn(buildProfile({ id: 'marek', role: 'staff' }));
  const { result } = device.renderHook(() => ({
    quotes: useCustomerQuotes('anna').items,
    setStatus: useSetQuoteStatus({
      ...quote,
      saved: { ...quote, sync: SYNCED },
      isOwn: false,
      isEditable: false,
    }),
  }));
  await waitFor(() => expect(result.current.quotes).toHaveLength(1));

  await act(() => result.current.setStatus('accepted'));

  await waitFor(() => expect(result.current.quotes).toMatchObject([{ status: 'accepted' }]));
});
