import { z } from 'zod';

import type { components } from '@/api/schema';
import { encodeFieldError } from '@/core/input/field-error';
import {
  createIntegerField,
  createNullableField,
  createRequiredTextField,
} from '@/core/input/fields';
import { QUOTE_TYPES } from '@/core/quotes/quote-types';
import type { QuoteType } from '@/core/quotes/types';

export type InstallationFields = components['schemas']['InstallationUpdate'];
export type EquipmentCategory = components['schemas']['ProductCategory'];

// The server enforces the same limits.
export const MAX_EQUIPMENT_COUNT = 50;
export const INSTALLATION_DATES = { minDate: '1990-01-01', maxDate: '2100-01-01' };

const REQUIRED = encodeFieldError('required');

/** The devices that each type of installation usually has, the main one first. */
const TYPICAL_CATEGORIES: Record<QuoteType, EquipmentCategory[]> = {
  heat_pump: ['heat_pump', 'tank'],
  pv: ['panel', 'inverter', 'battery'],
  ac: ['ac_outdoor', 'ac_indoor'],
  heating: ['radiator', 'ufh'],
};

const equipmentSchema = z.object({
  category: z.custom<EquipmentCategory>(),
  name: createRequiredTextField({ max: 200 }),
  quantity: createIntegerField({ min: 1, max: 10_000 }),
  serial_number: createNullableField(createRequiredTextField({ max: 100 })),
});

// A schema of their own, because an empty field in the same object would skip the comparison.
const datesSchema = z
  .object({ installed_on: z.iso.date(REQUIRED), warranty_until: z.iso.date(REQUIRED) })
  .refine(({ installed_on, warranty_until }) => !warranty_until || warranty_until >= installed_on, {
    path: ['warranty_until'],
    error: encodeFieldError('endBeforeStart'),
  });

export const installationSchema = z
  .object({
    type: z.enum(QUOTE_TYPES, REQUIRED),
    address: createRequiredTextField({ max: 200 }),
    city: createRequiredTextField({ max: 100 }),
    equipment: z.array(equipmentSchema).min(1, REQUIRED),
  })
  .and(datesSchema);

export type InstallationValues = z.input<typeof installationSchema>;
export type EquipmentValues = z.input<typeof equipmentSchema>;

/** Every category of device, starting with those that an installation of `type` usually has. */
export function listEquipmentCategories(type: QuoteType): EquipmentCategory[] {
  return [...new Set([...TYPICAL_CATEGORIES[type], ...Object.values(TYPICAL_CATEGORIES).flat()])];
}

export function buildEmptyInstallationValues(today: string): InstallationValues {
  return {
    type: 'heat_pump',
    address: '',
    city: '',
    installed_on: today,
    warranty_until: '',
    equipment: [],
  };
}

export function buildInstallationValues(installation: InstallationFields): InstallationValues {
  const { type, address, city, installed_on, warranty_until } = installation;
  const equipment = installation.equipment.map((item) => ({
    ...item,
    quantity: String(item.quantity),
    serial_number: item.serial_number ?? '',
  }));

  return { type, address, city, installed_on, warranty_until, equipment };
}
