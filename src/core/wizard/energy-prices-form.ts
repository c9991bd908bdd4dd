import { z } from 'zod';

import { ENERGY_PRICE_RANGES } from '@/core/catalog/energy-prices';
import type { EnergyPriceOverrides } from '@/core/catalog/types';
import { createDecimalField, createNullableField } from '@/core/input/fields';
import type { EnergyPriceKey } from '@/core/quotes/energy-price-keys';
import type { FormatInput } from '@/core/wizard/quote-form';

type OverrideValues = Record<string, string>;

/** A blank field is no override: the catalog's price applies. */
export function buildOverridesSchema(
  keys: EnergyPriceKey[],
): z.ZodType<EnergyPriceOverrides, OverrideValues> {
  const fields = keys.map(
    (key) => [key, createNullableField(createDecimalField(ENERGY_PRICE_RANGES[key]))] as const,
  );

  return z
    .object(Object.fromEntries(fields))
    .transform((prices) =>
      Object.fromEntries(Object.entries(prices).filter(([, price]) => price !== null)),
    );
}

export function toOverrideValues(
  keys: EnergyPriceKey[],
  overrides: EnergyPriceOverrides,
  formatInput: FormatInput,
): OverrideValues {
  return Object.fromEntries(
    keys.map((key) => [key, overrides[key] === undefined ? '' : formatInput(overrides[key])]),
  );
}
