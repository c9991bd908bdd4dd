import { z } from 'zod';

import { createDecimalField, createNullableField } from '@/core/input/fields';
import { calculatePercentGrosze, toGrosze, toPln } from '@/core/money';

export const MAX_DISCOUNT_PERCENT = 100;

export type DiscountFormValues = {
  unit: 'pln' | 'percent';
  value: string;
};

/** Parses the form into a discount in PLN of at most `subtotalPln`. A blank value is no discount. */
export function buildDiscountSchema(
  subtotalPln: number,
): z.ZodType<{ discountPln: number }, DiscountFormValues> {
  function createValueField(max: number): z.ZodType<number, string> {
    return createNullableField(createDecimalField({ min: 0, max })).transform(
      (value) => value ?? 0,
    );
  }

  return z
    .discriminatedUnion('unit', [
      z.object({ unit: z.literal('pln'), value: createValueField(subtotalPln) }),
      z.object({ unit: z.literal('percent'), value: createValueField(MAX_DISCOUNT_PERCENT) }),
    ])
    .transform(({ unit, value }) => ({
      discountPln:
        unit === 'pln' ? value : toPln(calculatePercentGrosze(toGrosze(subtotalPln), value)),
    }));
}
