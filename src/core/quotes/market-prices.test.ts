// The bounds are published gross installed prices in Poland in January 2027, in PLN.
import { listAcBrandOptions } from '@/core/ac/options';
import { listProducts } from '@/core/catalog/products';
import { calculateHeatPumpQuote } from '@/core/heat-pump/quote';
import { calculateHeatingQuote } from '@/core/heating/quote';
import { listPanelOptions } from '@/core/pv/options';
import { buildContext, STARTER_CATALOG } from '@/core/testing/catalog';
import {
  buildAcInputs,
  buildHeatingInputs,
  buildHeatPumpInputs,
  buildPvInputs,
} from '@/core/testing/inputs';

const context = buildContext();

function expectAllWithin(pricesPln: number[], minPln: number, maxPln: number) {
  expect(pricesPln).not.toEqual([]);
  expect(pricesPln.filter((pricePln) => pricePln < minPln || pricePln > maxPln)).toEqual([]);
}

test.each([
  [5, 27_000, 34_000],
  [7, 30_000, 38_000],
  [10, 35_000, 45_000],
  [12, 39_000, 50_000],
  [16, 46_000, 60_000],
])('a %d kW heat pump with a tank costs %d to %d', (powerKw, minPln, maxPln) => {
  // Four users take 1 kW, and a new build takes 1 kW per 25 m².
  const inputs = buildHeatPumpInputs({
    building_standard: 'new_build',
    heated_area_m2: (powerKw - 1) * 25,
  });

  expectAllWithin([calculateHeatPumpQuote(inputs, context).gross_pln], minPln, maxPln);
});

test.each([
  [5, 15_000, 22_000],
  [8, 21_000, 32_000],
  [10, 24_000, 40_000],
])('%d kWp with any panel costs %d to %d', (powerKwp, minPln, maxPln) => {
  const options = listPanelOptions(
    buildPvInputs({ annual_consumption_kwh: powerKwp * 1000 }),
    context,
  );

  expectAllWithin(
    options.map((option) => option.systemPricePln),
    minPln,
    maxPln,
  );
});

test.each([
  ['Sofar', 750, 1300],
  ['Huawei', 1630, 2050],
])('a %s battery costs %d to %d per kWh', (brand, minPln, maxPln) => {
  const batteries = listProducts(STARTER_CATALOG, 'battery').filter(
    (battery) => battery.brand === brand,
  );

  expectAllWithin(
    batteries.map((battery) => battery.price_pln / battery.specs.capacity_kwh),
    minPln,
    maxPln,
  );
});

test.each([
  [[25], 4400, 5500],
  [[35], 4900, 6100],
  [[50], 6500, 8000],
  [[70], 8500, 10_300],
  [[25, 20], 9000, 16_300],
  [[25, 20, 15], 9000, 16_300],
  [[25, 20, 15, 15], 9000, 16_300],
])('air conditioning of any brand for rooms of %j m² costs %d to %d', (areasM2, minPln, maxPln) => {
  const options = listAcBrandOptions(buildAcInputs(areasM2), context);

  expectAllWithin(
    options.map((option) => option.systemPricePln),
    minPln,
    maxPln,
  );
});

test('turnkey underfloor heating of 100 m² costs 150 to 250 per m²', () => {
  const rooms = [40, 20, 15, 15, 10].map((areaM2) => ({
    name: 'Room',
    area_m2: areaM2,
    emitter: 'underfloor' as const,
  }));

  expectAllWithin(
    [calculateHeatingQuote(buildHeatingInputs({ rooms }), context).gross_pln],
    15_000,
    25_000,
  );
});

test('an installed radiator of about 1.7 kW costs 700 to 1,100', () => {
  const inputs = buildHeatingInputs({
    water_temperature_c: 75,
    rooms: [{ name: 'Room', area_m2: 23.5, emitter: 'radiators' }],
  });

  expectAllWithin([calculateHeatingQuote(inputs, context).gross_pln], 700, 1100);
});
