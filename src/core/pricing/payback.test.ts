import {
  calculateBalanceByYear,
  calculatePaybackRange,
  calculatePaybackYears,
} from '@/core/pricing/payback';

test.each([
  [40_000, 3200, 12.5],
  [0, 3200, 0],
  [40_000, 0, null],
  [40_000, -100, null],
  [0, 0, null],
])('a net cost of %d with savings of %d pays back in %j years', (netPln, savingsPln, expected) => {
  expect(calculatePaybackYears(netPln, savingsPln)).toBe(expected);
});

test.each([
  [5000, { minYears: 6, maxYears: 14 }],
  [8000, { minYears: 10.5, maxYears: null }],
  [11_000, { minYears: null, maxYears: null }],
])('replacing 10,000 zł of energy by %d zł gives the range %j', (runningCostPln, expected) => {
  const range = calculatePaybackRange(
    42_000,
    (priceFactor) => 10_000 * priceFactor - runningCostPln,
  );

  expect(range).toEqual(expected);
});

test('the balance runs from minus the net cost today to year 20', () => {
  const balances = calculateBalanceByYear(35_820, 3410);

  expect([balances.length, balances[0], balances[20]]).toEqual([21, -35_820, 32_380]);
});
