import { z } from 'zod';

import type { LaborTask, Product, ProductCategory } from '@/core/catalog/types';
import {
  createDecimalField,
  createIntegerField,
  createRequiredTextField,
} from '@/core/input/fields';
import { toWatts, WATTS_PER_KW } from '@/core/units';
import type { FormatInput } from '@/core/wizard/quote-form';

export const PRODUCT_CATEGORIES: readonly ProductCategory[] = [
  'heat_pump',
  'panel',
  'inverter',
  'battery',
  'ac_indoor',
  'ac_outdoor',
  'radiator',
  'ufh',
  'tank',
  'labor',
];

export const LABOR_TASKS: readonly LaborTask[] = [
  'heat_pump_installation',
  'tank_installation',
  'pv_installation',
  'panel_mounting',
  'battery_installation',
  'split_installation',
  'multi_split_installation',
  'radiator_installation',
  'underfloor_installation',
];

export const UFH_COMPONENTS = ['pipe', 'insulation', 'manifold'] as const;

/** Typed numbers have two decimals at most, which is too coarse for a panel's kilowatts. */
export const POWER_UNITS: Partial<Record<ProductCategory, 'kW' | 'W'>> = {
  heat_pump: 'kW',
  panel: 'W',
  inverter: 'kW',
  ac_indoor: 'kW',
  ac_outdoor: 'kW',
  radiator: 'W',
};

const textField = createRequiredTextField({ max: 100 });
const kilowattField = createDecimalField({ min: 0.01, max: 1000 });
const ratioField = createDecimalField({ min: 1, max: 15 });
// A category without a power field keeps the value that a price list gave it.
const hiddenPowerField = z.string().transform((text) => Number(text.replace(',', '.')));

function createWattField(max: number): z.ZodType<number, string> {
  return createIntegerField({ min: 50, max }).transform((powerW) => powerW / WATTS_PER_KW);
}

const baseSchema = z.object({
  brand: textField,
  model: textField,
  price_pln: createDecimalField({ min: 0.01, max: 1_000_000 }),
  power_kw: hiddenPowerField,
  active: z.boolean(),
});

/** The server's rules for each category. The specs of other categories are dropped. */
export const productSchema = z.discriminatedUnion('category', [
  baseSchema.extend({
    category: z.literal('heat_pump'),
    power_kw: kilowattField,
    specs: z.object({
      series: textField,
      refrigerant: textField,
      sound_power_dba: createDecimalField({ min: 20, max: 100 }),
      power_w55_kw: kilowattField,
      scop_w35: ratioField,
      cop_minus7_w35: ratioField,
      cop_plus2_w35: ratioField,
      cop_plus7_w35: ratioField,
      cop_plus12_w35: ratioField,
      scop_w55: ratioField,
      cop_minus7_w55: ratioField,
      cop_plus2_w55: ratioField,
      cop_plus7_w55: ratioField,
      cop_plus12_w55: ratioField,
    }),
  }),
  baseSchema.extend({
    category: z.literal('panel'),
    power_kw: createWattField(2000),
    specs: z.object({ area_m2: createDecimalField({ min: 0.01, max: 10 }) }),
  }),
  baseSchema.extend({
    category: z.literal('inverter'),
    power_kw: kilowattField,
    specs: z.object({ is_hybrid: z.boolean() }),
  }),
  baseSchema.extend({
    category: z.literal('battery'),
    specs: z.object({ capacity_kwh: createDecimalField({ min: 0.01, max: 1000 }) }),
  }),
  baseSchema.extend({
    category: z.literal('ac_indoor'),
    power_kw: kilowattField,
    specs: z.object({ seer: ratioField }),
  }),
  baseSchema.extend({
    category: z.literal('ac_outdoor'),
    power_kw: kilowattField,
    specs: z.object({ port_count: createIntegerField({ min: 1, max: 12 }) }),
  }),
  baseSchema.extend({
    category: z.literal('radiator'),
    power_kw: createWattField(20_000),
    specs: z.object({
      height_mm: createIntegerField({ min: 100, max: 3000 }),
      length_mm: createIntegerField({ min: 100, max: 6000 }),
    }),
  }),
  baseSchema.extend({
    category: z.literal('ufh'),
    specs: z.discriminatedUnion('component', [
      z.object({
        component: z.literal('manifold'),
        loop_count: createIntegerField({ min: 1, max: 24 }),
      }),
      z.object({
        component: z.enum(['pipe', 'insulation']),
        loop_count: z.string().transform(() => null),
      }),
    ]),
  }),
  baseSchema.extend({
    category: z.literal('tank'),
    specs: z.object({ volume_l: createIntegerField({ min: 10, max: 5000 }) }),
  }),
  baseSchema.extend({
    category: z.literal('labor'),
    specs: z.object({ task: z.enum(LABOR_TASKS) }),
  }),
]);

export type ProductValues = z.input<typeof productSchema>;
export type ProductFields = z.output<typeof productSchema>;

const EMPTY_SPECS = {
  series: '',
  refrigerant: '',
  sound_power_dba: '',
  power_w55_kw: '',
  scop_w35: '',
  cop_minus7_w35: '',
  cop_plus2_w35: '',
  cop_plus7_w35: '',
  cop_plus12_w35: '',
  scop_w55: '',
  cop_minus7_w55: '',
  cop_plus2_w55: '',
  cop_plus7_w55: '',
  cop_plus12_w55: '',
  area_m2: '',
  is_hybrid: false,
  capacity_kwh: '',
  seer: '',
  port_count: '',
  height_mm: '',
  length_mm: '',
  component: 'pipe',
  loop_count: '',
  volume_l: '',
  task: 'heat_pump_installation',
} as const;

export type SpecName = keyof typeof EMPTY_SPECS;

export function isSpecName(name: string): name is SpecName {
  return Object.hasOwn(EMPTY_SPECS, name);
}

export function buildEmptyProductValues(category: ProductCategory): ProductValues {
  return {
    category,
    brand: '',
    model: '',
    price_pln: '',
    power_kw: '',
    active: true,
    specs: EMPTY_SPECS,
  };
}

export function toProductValues(product: Product, formatInput: FormatInput): ProductValues {
  const { category, brand, model, power_kw: powerKw, active } = product;
  const specEntries = Object.entries(product.specs).map(
    ([name, value]) =>
      [name, typeof value === 'number' ? formatInput(value) : (value ?? '')] as const,
  );

  return {
    category,
    brand,
    model,
    price_pln: formatInput(product.price_pln),
    power_kw: formatInput(POWER_UNITS[category] === 'W' ? toWatts(powerKw) : powerKw),
    active,
    specs: { ...EMPTY_SPECS, ...Object.fromEntries(specEntries) },
  };
}
