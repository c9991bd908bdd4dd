import { buildEmptyContentValues, contentSchema } from '@/core/manage/content-form';
import { createLocalizedTextField, toLocalizedValues } from '@/core/manage/localized-text';
import {
  buildEmptyProductValues,
  productSchema,
  toProductValues,
} from '@/core/manage/product-form';
import { getProgramStatus, programSchema, toProgramValues } from '@/core/manage/program-form';
import { buildEnergyPricesSchema, toEnergyPriceValues } from '@/core/manage/settings-forms';
import { buildSubsidyProgram, STARTER_CATALOG } from '@/core/testing/catalog';

const formatPolish = (value: number) => String(value).replace('.', ',');

function listInvalidFields({ error }: { error?: { issues: { path: PropertyKey[] }[] } }) {
  return error?.issues.map((issue) => issue.path.join('.'));
}

describe('product form', () => {
  const panel = { ...buildEmptyProductValues('panel'), brand: 'Jinko', model: 'Tiger' };

  test('saves every starter product unchanged', () => {
    const savedProducts = STARTER_CATALOG.products.map((product) => ({
      id: product.id,
      ...productSchema.parse(toProductValues(product, formatPolish)),
    }));

    expect(savedProducts).toEqual(STARTER_CATALOG.products);
  });

  test("takes a panel's power in watts and a price as typed in Polish", () => {
    const values = { ...panel, power_kw: '445', price_pln: '1 399,50', specs: { area_m2: '2' } };

    expect(productSchema.parse(values)).toMatchObject({ power_kw: 0.445, price_pln: 1399.5 });
  });

  test("requires only the specs of the product's category", () => {
    const result = productSchema.safeParse({ ...panel, power_kw: '445', price_pln: '399' });

    expect(listInvalidFields(result)).toEqual(['specs.area_m2']);
  });

  test('drops the loop count of a part that is not a manifold', () => {
    const specs = { component: 'pipe', loop_count: 'many' };

    const product = productSchema.parse({ ...panel, category: 'ufh', price_pln: '5', specs });

    expect(product.specs).toEqual({ component: 'pipe', loop_count: null });
  });
});

describe('programme form', () => {
  const program = buildSubsidyProgram({ valid_from: '2027-01-01', valid_to: '2027-06-30' });

  test.each(STARTER_CATALOG.subsidy_programs)('saves $name unchanged', ({ id, ...fields }) => {
    const saved = programSchema.parse(toProgramValues({ id, ...fields }, formatPolish));

    const rule = { ...fields.rule, cost_basis: fields.rule.cost_basis ?? 'including_vat' };
    expect(saved).toEqual({ ...fields, rule });
  });

  test('refuses an end before the start', () => {
    const values = { ...toProgramValues(program, String), valid_to: '2026-12-31' };

    expect(listInvalidFields(programSchema.safeParse(values))).toEqual(['valid_to']);
  });

  test.each([
    ['2026-12-31', 'upcoming'],
    ['2027-01-01', 'current'],
    ['2027-06-30', 'current'],
    ['2027-07-01', 'ended'],
  ])('on %s the programme is %s', (today, expected) => {
    expect(getProgramStatus(program, today)).toBe(expected);
  });
});

test('the energy price form changes only the edited price', () => {
  const prices = STARTER_CATALOG.energy_prices;
  const values = { ...toEnergyPriceValues(prices, formatPolish), coal_pln_per_t: '1 750' };

  expect(buildEnergyPricesSchema(prices).parse(values)).toEqual({
    ...prices,
    coal_pln_per_t: 1750,
  });
});

describe('localized text', () => {
  const field = createLocalizedTextField({ max: 20, isRequired: false });

  test('uses the Polish text when the English text is blank', () => {
    expect(field.parse({ pl: 'Kubek', en: ' ' })).toEqual({ pl: 'Kubek', en: 'Kubek' });
  });

  test('refuses English text without Polish text', () => {
    expect(listInvalidFields(field.safeParse({ pl: '', en: 'Mug' }))).toEqual(['pl']);
  });

  test('reopens untranslated text with the English field blank', () => {
    expect(toLocalizedValues({ pl: 'Kubek', en: 'Kubek' })).toEqual({ pl: 'Kubek', en: '' });
  });
});

describe('content form', () => {
  test.each([
    ['article', 'body'],
    ['video', 'file_key'],
    ['guide', 'file_key'],
  ] as const)('kind %s requires %s', (kind, expected) => {
    const values = { ...buildEmptyContentValues(kind, 'pl'), title: 'Tytuł' };

    expect(listInvalidFields(contentSchema.safeParse(values))).toEqual([expected]);
  });

  test('splits tags and drops blank and repeated ones', () => {
    const values = { ...buildEmptyContentValues('article', 'pl'), title: 'A', body: 'B' };

    expect(contentSchema.parse({ ...values, tags: 'pv, dach;; pv,' }).tags).toEqual(['pv', 'dach']);
  });
});
