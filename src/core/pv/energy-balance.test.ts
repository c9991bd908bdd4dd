import * as fc from 'fast-check';

import { ANNUAL_CONSUMPTION_KWH } from '@/core/limits';
import { estimateEnergyBalance } from '@/core/pv/energy-balance';
import { generateDecimal, PROPERTY_OPTIONS } from '@/core/testing/arbitraries';

const capacityKwh = generateDecimal({ min: 0, max: 100 });
const systemArbitrary = fc.record({
  annualProductionKwh: generateDecimal({ min: 0, max: 60_000 }),
  annualConsumptionKwh: generateDecimal(ANNUAL_CONSUMPTION_KWH),
  batteryCapacityKwh: capacityKwh,
});

test.each([
  [0, 1551, 3749],
  [5, 2819, 2257],
])(
  '5,300 kWh for 5,000 with a %d kWh battery: %d self-consumed, %d exported',
  (batteryCapacityKwh, ...expected) => {
    const balance = estimateEnergyBalance({
      annualProductionKwh: 5300,
      annualConsumptionKwh: 5000,
      batteryCapacityKwh,
    });

    expect([balance.selfConsumedKwh, balance.exportedKwh].map(Math.round)).toEqual(expected);
  },
);

test.each([
  [0, 30.5],
  [0.5, 45.2],
  [1, 55.5],
])(
  "with %d kWh of battery per MWh, self-sufficiency is within 1 point of HTW Berlin's %d%%",
  (batteryCapacityKwh, expected) => {
    const balance = estimateEnergyBalance({
      annualProductionKwh: 1024,
      annualConsumptionKwh: 1000,
      batteryCapacityKwh,
    });

    expect(Math.abs(balance.selfConsumedKwh / 10 - expected)).toBeLessThan(1);
  },
);

test('production is self-consumed, exported or lost in the battery', () => {
  fc.assert(
    fc.property(systemArbitrary, (system) => {
      const { selfConsumedKwh, exportedKwh, batteryLossKwh } = estimateEnergyBalance(system);

      expect(selfConsumedKwh + exportedKwh + batteryLossKwh).toBeCloseTo(
        system.annualProductionKwh,
        6,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test("consumption, a heat pump's included, is self-consumed or imported", () => {
  fc.assert(
    fc.property(systemArbitrary, (system) => {
      const balance = estimateEnergyBalance({ ...system, monthlyHeatPumpKwh: Array(12).fill(500) });

      expect(balance.selfConsumedKwh + balance.importedKwh).toBeCloseTo(
        system.annualConsumptionKwh + 6000,
        6,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('no energy flow is negative', () => {
  fc.assert(
    fc.property(systemArbitrary, (system) => {
      expect(Math.min(...Object.values(estimateEnergyBalance(system)))).toBeGreaterThanOrEqual(0);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a larger battery never lowers self-consumption', () => {
  fc.assert(
    fc.property(systemArbitrary, capacityKwh, (system, addedKwh) => {
      const smaller = estimateEnergyBalance(system);
      const larger = estimateEnergyBalance({
        ...system,
        batteryCapacityKwh: system.batteryCapacityKwh + addedKwh,
      });

      expect(larger.selfConsumedKwh).toBeGreaterThanOrEqual(smaller.selfConsumedKwh);
    }),
    PROPERTY_OPTIONS,
  );
});
