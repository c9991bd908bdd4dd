import { calculatePrice, listQuoteItems } from '@/core/pricing/price';
import { getStarterProduct } from '@/core/testing/catalog';
import { buildLine } from '@/core/testing/quotes';

const lines = [buildLine(getStarterProduct('heat_pump', 'HM161HF'), 10_800)];

test('a house of 300 m² pays no VAT surcharge', () => {
  expect(calculatePrice(lines, { floorAreaM2: 300 }).grossGrosze).toBe(1_080_000);
});

test('a house of 400 m² pays 23% instead of 8% on a quarter of the price', () => {
  const items = listQuoteItems(calculatePrice(lines, { floorAreaM2: 400 }));

  expect(items[1]).toEqual({ kind: 'vat_surcharge', total_pln: 375 });
});

test('the surcharge does not raise the price excluding VAT', () => {
  expect(calculatePrice(lines, { floorAreaM2: 400 }).grossExcludingVatGrosze).toBe(1_000_000);
});

test('a discount is a negative line', () => {
  const items = listQuoteItems(calculatePrice(lines, { discountPln: 1080 }));

  expect(items[1]).toEqual({ kind: 'discount', total_pln: -1080 });
});

test('a discount lowers the price with and without VAT', () => {
  expect(calculatePrice(lines, { discountPln: 1080 })).toMatchObject({
    grossGrosze: 972_000,
    grossExcludingVatGrosze: 900_000,
  });
});

test('a discount never exceeds the price', () => {
  expect(calculatePrice(lines, { discountPln: 99_999 })).toMatchObject({
    discountGrosze: 1_080_000,
    grossGrosze: 0,
  });
});
