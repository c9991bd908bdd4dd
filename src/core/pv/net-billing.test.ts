import { calculateNetBilling } from '@/core/pv/net-billing';
import { STARTER_CATALOG } from '@/core/testing/catalog';

// 3,000 kWh exported at 0.34 zł is a deposit of 1,020 zł. Imported energy costs 0.62 zł a kWh.
function calculateForImport(importedKwh: number, priceFactor?: number) {
  const balance = { selfConsumedKwh: 1000, exportedKwh: 3000, importedKwh, batteryLossKwh: 0 };

  return calculateNetBilling(balance, STARTER_CATALOG.energy_prices, priceFactor);
}

test('uses the whole deposit when imports cost more', () => {
  expect(calculateForImport(3000)).toEqual({
    selfConsumptionSavingsPln: 1050,
    depositUsedPln: 1020,
    refundPln: 0,
    savingsPln: 2070,
  });
});

test('refunds a small remainder in full', () => {
  expect(calculateForImport(1500)).toMatchObject({ depositUsedPln: 930, refundPln: 90 });
});

test('refunds at most 30% of the deposit', () => {
  expect(calculateForImport(500)).toMatchObject({ depositUsedPln: 310, refundPln: 306 });
});

test('dearer electricity does not raise the export price', () => {
  expect(calculateForImport(3000, 1.2)).toMatchObject({
    selfConsumptionSavingsPln: 1260,
    depositUsedPln: 1020,
  });
});
