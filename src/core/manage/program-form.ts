import { z } from 'zod';

import { BUILDING_STANDARDS } from '@/core/building/standards';
import type { LocalizedText, SubsidyProgram } from '@/core/catalog/types';
import { FUELS } from '@/core/heat-pump/fuels';
import { encodeFieldError } from '@/core/input/field-error';
import {
  createDecimalField,
  createNullableField,
  createRequiredTextField,
} from '@/core/input/fields';
import { createLocalizedTextField, toLocalizedValues } from '@/core/manage/localized-text';
import { PRODUCT_CATEGORIES } from '@/core/manage/product-form';
import { QUOTE_TYPES } from '@/core/quotes/quote-types';
import type { FormatInput } from '@/core/wizard/quote-form';

export const INCOME_TIERS = ['basic', 'raised', 'highest', 'above_limits'] as const;

const amountField = createDecimalField({ min: 0, max: 10_000_000 });
const dateField = z.iso.date(encodeFieldError('required'));
const optionalTextField = createLocalizedTextField({ max: 20_000, isRequired: false }).transform(
  (text): LocalizedText | null => (text.pl === '' ? null : text),
);

/** No selected option means no restriction. */
function createRestrictionField<Option extends string>(
  options: readonly Option[],
): z.ZodType<Option[] | null, Option[]> {
  return z.array(z.enum(options)).transform((values) => (values.length > 0 ? values : null));
}

export const programSchema = z
  .object({
    name: createRequiredTextField({ max: 100 }),
    applies_to: z.array(z.enum(QUOTE_TYPES)).min(1, encodeFieldError('required')),
    valid_from: dateField,
    valid_to: dateField,
    active: z.boolean(),
    conditions: optionalTextField,
    income_limit: optionalTextField,
    rule: z.object({
      percent: createDecimalField({ min: 0, max: 100 }),
      cap_pln: amountField,
      income_tier: z.enum(INCOME_TIERS).nullable(),
      building_standards: createRestrictionField(BUILDING_STANDARDS),
      current_fuels: createRestrictionField(FUELS),
      eligible_categories: createRestrictionField(PRODUCT_CATEGORIES),
      cost_basis: z.enum(['including_vat', 'excluding_vat']),
      cap_per_kwh_pln: createNullableField(amountField),
      min_battery_kwh: createNullableField(createDecimalField({ min: 0, max: 1000 })),
      min_battery_kwh_per_kwp: createNullableField(createDecimalField({ min: 0, max: 100 })),
    }),
  })
  .refine((program) => program.valid_from <= program.valid_to, {
    path: ['valid_to'],
    error: encodeFieldError('endBeforeStart'),
  });

export type ProgramValues = z.input<typeof programSchema>;
export type ProgramFields = z.output<typeof programSchema>;

export function toProgramValues(
  program: SubsidyProgram | null,
  formatInput: FormatInput,
): ProgramValues {
  const rule = program?.rule;
  const toText = (value: number | null | undefined): string =>
    typeof value === 'number' ? formatInput(value) : '';

  return {
    name: program?.name ?? '',
    applies_to: program?.applies_to ?? [],
    valid_from: program?.valid_from ?? '',
    valid_to: program?.valid_to ?? '',
    active: program?.active ?? true,
    conditions: toLocalizedValues(program?.conditions),
    income_limit: toLocalizedValues(program?.income_limit),
    rule: {
      percent: toText(rule?.percent),
      cap_pln: toText(rule?.cap_pln),
      income_tier: rule?.income_tier ?? null,
      building_standards: rule?.building_standards ?? [],
      current_fuels: rule?.current_fuels ?? [],
      eligible_categories: rule?.eligible_categories ?? [],
      cost_basis: rule?.cost_basis ?? 'including_vat',
      cap_per_kwh_pln: toText(rule?.cap_per_kwh_pln),
      min_battery_kwh: toText(rule?.min_battery_kwh),
      min_battery_kwh_per_kwp: toText(rule?.min_battery_kwh_per_kwp),
    },
  };
}

export type ProgramStatus = 'current' | 'upcoming' | 'ended' | 'inactive';

export function getProgramStatus(program: SubsidyProgram, today: string): ProgramStatus {
  if (!program.active) return 'inactive';
  if (today < program.valid_from) return 'upcoming';
  return today > program.valid_to ? 'ended' : 'current';
}
