import { z } from 'zod';

import { ENERGY_PRICE_RANGES } from '@/core/catalog/energy-prices';
import type { Company, EnergyPrices } from '@/core/catalog/types';
import {
  createDecimalField,
  createRequiredTextField,
  emailField,
  phoneField,
} from '@/core/input/fields';
import { createLocalizedTextField, toLocalizedValues } from '@/core/manage/localized-text';
import type { FormatInput } from '@/core/wizard/quote-form';

export const companySchema = z.object({
  name: createRequiredTextField({ max: 200 }),
  address: createRequiredTextField({ max: 300 }),
  tax_id: createRequiredTextField({ max: 20 }),
  phone: phoneField,
  emergency_phone: phoneField,
  email: emailField,
  service_email: emailField,
  privacy_notice: createLocalizedTextField({ max: 20_000, isRequired: true }),
});

const EMPTY_COMPANY = {
  name: '',
  address: '',
  tax_id: '',
  email: '',
  service_email: '',
};

export function toCompanyValues(
  company: Company | null,
  formatPhone: (phone: string) => string,
): Company {
  return {
    ...EMPTY_COMPANY,
    ...company,
    phone: formatPhone(company?.phone ?? ''),
    emergency_phone: formatPhone(company?.emergency_phone ?? ''),
    privacy_notice: toLocalizedValues(company?.privacy_notice),
  };
}

type EnergyPriceValues = Record<string, string>;

const priceFields = Object.fromEntries(
  Object.entries(ENERGY_PRICE_RANGES).map(([key, range]) => [key, createDecimalField(range)]),
);

export function buildEnergyPricesSchema(
  currentPrices: EnergyPrices,
): z.ZodType<EnergyPrices, EnergyPriceValues> {
  return z.object(priceFields).transform((prices) => ({ ...currentPrices, ...prices }));
}

export function toEnergyPriceValues(
  prices: EnergyPrices,
  formatInput: FormatInput,
): EnergyPriceValues {
  return Object.fromEntries(
    Object.entries(prices).map(([key, price]) => [key, formatInput(price)]),
  );
}
