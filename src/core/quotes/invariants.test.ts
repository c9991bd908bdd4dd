import * as fc from 'fast-check';

import { sumBy } from '@/core/math';
import { toGrosze } from '@/core/money';
import { calculateQuote, recalculateQuote } from '@/core/quotes/calculate-quote';
import type { QuoteSnapshot } from '@/core/quotes/types';
import {
  generateDecimal,
  PROPERTY_OPTIONS,
  quoteRequestArbitrary,
} from '@/core/testing/arbitraries';
import { buildContext } from '@/core/testing/catalog';

const discountArbitrary = fc.option(generateDecimal({ min: 0, max: 50_000 }), {
  nil: undefined,
  freq: 2,
});

function assertForEveryQuote(check: (quote: QuoteSnapshot) => void) {
  fc.assert(
    fc.property(quoteRequestArbitrary, discountArbitrary, (request, discountPln) => {
      check(calculateQuote(request, buildContext({ discountPln })));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  );
}

test('the items add up to gross', () => {
  assertForEveryQuote((quote) => {
    expect(sumBy(quote.items, (item) => toGrosze(item.total_pln))).toBe(toGrosze(quote.gross_pln));
  });
});

test('the subsidies add up to gross minus net', () => {
  assertForEveryQuote((quote) => {
    const subsidyGrosze = sumBy(quote.subsidies, (subsidy) => toGrosze(subsidy.amount_pln));

    expect(subsidyGrosze).toBe(toGrosze(quote.subsidy_pln));
    expect(subsidyGrosze).toBe(toGrosze(quote.gross_pln) - toGrosze(quote.net_pln));
  });
});

test('net lies between 0 and gross', () => {
  assertForEveryQuote((quote) => {
    expect(quote.net_pln).toBeGreaterThanOrEqual(0);
    expect(quote.net_pln).toBeLessThanOrEqual(quote.gross_pln);
  });
});

test('no product is priced as zero', () => {
  assertForEveryQuote((quote) => {
    expect(quote.items.filter((item) => item.kind === 'product' && !(item.total_pln > 0))).toEqual(
      [],
    );
  });
});

test('a quote has either items or a reason for an individual design', () => {
  assertForEveryQuote((quote) => {
    expect(quote.items.length === 0).toBe(quote.individual_design_reason !== null);
  });
});

test('there is a payback exactly when the savings are positive', () => {
  assertForEveryQuote((quote) => {
    expect(quote.payback_years !== null).toBe(quote.annual_savings_pln > 0);
  });
});

test('the payback lies within its likely range', () => {
  assertForEveryQuote((quote) => {
    expect(quote.payback_years ?? 0).toBeGreaterThanOrEqual(quote.payback_min_years ?? 0);
    expect(quote.payback_years ?? 0).toBeLessThanOrEqual(quote.payback_max_years ?? Infinity);
  });
});

test('a quote survives JSON, so it holds no NaN, infinity or negative zero', () => {
  assertForEveryQuote((quote) => {
    expect(JSON.parse(JSON.stringify(quote))).toEqual(quote);
  });
});

test('recalculating against the same catalog changes nothing', () => {
  assertForEveryQuote((quote) => {
    expect(recalculateQuote(quote, buildContext())).toEqual(quote);
  });
});
