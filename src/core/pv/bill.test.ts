import { convertBillToAnnualKwh } from '@/core/pv/bill';
import { STARTER_CATALOG } from '@/core/testing/catalog';

test.each([
  [405, 4000],
  [300, 2800],
  [40, 0],
])('a monthly bill of %d zł is %d kWh a year', (billPln, expected) => {
  expect(convertBillToAnnualKwh(billPln, STARTER_CATALOG.energy_prices)).toBe(expected);
});
