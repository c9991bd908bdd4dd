import type { Product } from '@/core/catalog/types';
import { sumBy } from '@/core/math';
import { multiplyGrosze, toGrosze } from '@/core/money';

export type PricedLine = {
  product: Product;
  quantity: number;
  roomName: string | null;
  totalGrosze: number;
};

/** A line that a system needs. It or its product is undefined when the catalog has none. */
export type LineRequest =
  { product: Product | undefined; quantity: number; roomName?: string } | undefined;

/** Prices every line, or returns null when a product is missing: nothing is priced as zero. */
export function priceLines(requests: readonly LineRequest[]): PricedLine[] | null {
  const lines: PricedLine[] = [];

  for (const request of requests) {
    if (!request?.product) {
      return null;
    }

    const { product, quantity, roomName = null } = request;
    const totalGrosze = multiplyGrosze(toGrosze(product.price_pln), quantity);
    lines.push({ product, quantity, roomName, totalGrosze });
  }

  return lines;
}

export function sumLinesGrosze(lines: readonly PricedLine[]): number {
  return sumBy(lines, (line) => line.totalGrosze);
}
