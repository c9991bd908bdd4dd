import type { Product, ProductCategory } from '@/core/catalog/types';
import { toGrosze } from '@/core/money';
import type { PricedLine } from '@/core/pricing/lines';
import type { ProductItem, QuoteSnapshot } from '@/core/quotes/types';
import type { QuoteDraft } from '@/core/subsidies/quote-draft';
import { TODAY } from '@/core/testing/catalog';

export function buildLine(product: Product, totalPln: number, quantity = 1): PricedLine {
  return { product, quantity, roomName: null, totalGrosze: toGrosze(totalPln) };
}

export function buildQuoteDraft(overrides: Partial<QuoteDraft> = {}): QuoteDraft {
  return {
    type: 'heat_pump',
    today: TODAY,
    lines: [],
    vatSurchargeGrosze: 0,
    discountGrosze: 0,
    grossGrosze: 1_080_000,
    grossExcludingVatGrosze: 1_000_000,
    ...overrides,
  };
}

export function listItems(snapshot: QuoteSnapshot, category: ProductCategory): ProductItem[] {
  return snapshot.items.filter(
    (item): item is ProductItem => item.kind === 'product' && item.product.category === category,
  );
}

export function listModels(snapshot: QuoteSnapshot, category: ProductCategory): string[] {
  return listItems(snapshot, category).map((item) => item.product.model);
}
