import { toGrosze, toPln } from '@/core/money';
import { sumLinesGrosze, type PricedLine } from '@/core/pricing/lines';
import type { QuoteItem } from '@/core/quotes/types';

/** Catalog prices include the reduced rate, which covers a house up to this floor area. */
export const MAX_REDUCED_VAT_AREA_M2 = 300;
const REDUCED_VAT_PERCENT = 8;
const STANDARD_VAT_PERCENT = 23;

export type Price = {
  lines: readonly PricedLine[];
  vatSurchargeGrosze: number;
  discountGrosze: number;
  grossGrosze: number;
  grossExcludingVatGrosze: number;
};

type PriceTerms = {
  /** Undefined when the calculator does not ask for it. */
  floorAreaM2?: number;
  discountPln?: number;
};

/** Adds up `lines`, the standard VAT on the area above the limit, and a discount of at most both. */
export function calculatePrice(
  lines: readonly PricedLine[],
  { floorAreaM2 = MAX_REDUCED_VAT_AREA_M2, discountPln = 0 }: PriceTerms,
): Price {
  const linesGrosze = sumLinesGrosze(lines);
  const linesExcludingVatGrosze = (linesGrosze * 100) / (100 + REDUCED_VAT_PERCENT);

  const excessAreaShare = Math.max(1 - MAX_REDUCED_VAT_AREA_M2 / floorAreaM2, 0);
  const surchargeRate = (STANDARD_VAT_PERCENT - REDUCED_VAT_PERCENT) / 100;
  const vatSurchargeGrosze = Math.round(linesExcludingVatGrosze * excessAreaShare * surchargeRate);

  const subtotalGrosze = linesGrosze + vatSurchargeGrosze;
  const discountGrosze = Math.min(Math.max(toGrosze(discountPln), 0), subtotalGrosze);
  const grossGrosze = subtotalGrosze - discountGrosze;

  return {
    lines,
    vatSurchargeGrosze,
    discountGrosze,
    grossGrosze,
    grossExcludingVatGrosze: Math.round(linesExcludingVatGrosze * (grossGrosze / subtotalGrosze)),
  };
}

export function listQuoteItems({ lines, vatSurchargeGrosze, discountGrosze }: Price): QuoteItem[] {
  const items = lines.map((line): QuoteItem => ({
    kind: 'product',
    product: line.product,
    quantity: line.quantity,
    room_name: line.roomName,
    total_pln: toPln(line.totalGrosze),
  }));

  if (vatSurchargeGrosze > 0) {
    items.push({ kind: 'vat_surcharge', total_pln: toPln(vatSurchargeGrosze) });
  }
  if (discountGrosze > 0) {
    items.push({ kind: 'discount', total_pln: toPln(-discountGrosze) });
  }

  return items;
}
