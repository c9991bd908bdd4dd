import { listBatteryOptions, listPanelOptions } from '@/core/pv/options';
import { buildContext } from '@/core/testing/catalog';
import { buildPvInputs } from '@/core/testing/inputs';

const context = buildContext();

test('lists every panel with its count, the cheapest system first', () => {
  const options = listPanelOptions(buildPvInputs(), context);

  expect(options.map(({ product, panelCount }) => [product.brand, panelCount])).toEqual([
    ['Jinko', 12],
    ['JA Solar', 12],
    ['Trina', 12],
    ['AIKO', 11],
    ['LONGi', 11],
  ]);
});

test('lists no panel for a north roof', () => {
  expect(listPanelOptions(buildPvInputs({ orientation: 'north' }), context)).toEqual([]);
});

test('marks the smallest battery that meets the suggestion', () => {
  const options = listBatteryOptions(
    buildPvInputs({ annual_consumption_kwh: 6000, has_storage: true }),
    context,
  );

  expect(options.filter((option) => option.isSuggested)).toMatchObject([
    { product: { specs: { capacity_kwh: 6.9 } } },
  ]);
});

test('shows a grant only for batteries of at least 2 kWh per kWp', () => {
  const options = listBatteryOptions(buildPvInputs({ has_storage: true }), context);

  const subsidizedOptions = options.filter((option) => option.subsidyPln > 0);
  expect(subsidizedOptions.map(({ product }) => product.specs.capacity_kwh)).toEqual([
    13.8, 15, 15.36, 20.48, 20.7,
  ]);
});

test('omits the batteries of a brand whose hybrid inverter is too small', () => {
  const options = listBatteryOptions(
    buildPvInputs({ annual_consumption_kwh: 12_000, has_storage: true }),
    context,
  );

  expect(new Set(options.map(({ product }) => product.brand))).toEqual(new Set(['Huawei']));
});
