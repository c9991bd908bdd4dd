import { calculateQuote } from '@/core/quotes/calculate-quote';
import type { QuoteRequest } from '@/core/quotes/types';
import { buildContext } from '@/core/testing/catalog';
import { buildAcInputs, buildHeatingInputs, buildHeatPumpInputs } from '@/core/testing/inputs';
import { localizers } from '@/ui/i18n/localizer';

import { listQuoteEquipment } from './quote-equipment';

function listEquipment(request: QuoteRequest) {
  return listQuoteEquipment(
    calculateQuote(request, buildContext({ discountPln: 500 })).items,
    localizers.en,
  );
}

test('leaves out labour and the discount', () => {
  const equipment = listEquipment({ type: 'heat_pump', inputs: buildHeatPumpInputs() });

  expect(equipment.map((device) => device.category)).toEqual(['heat_pump', 'tank']);
});

test('counts the same unit in several rooms as one row', () => {
  const equipment = listEquipment({ type: 'ac', inputs: buildAcInputs([20, 20, 20]) });

  expect(equipment.filter((device) => device.category === 'ac_indoor')).toMatchObject([
    { quantity: '3' },
  ]);
});

test('moves the length of underfloor pipe into its name', () => {
  const rooms = [{ name: 'Kitchen', area_m2: 20.5, emitter: 'underfloor' as const }];

  const equipment = listEquipment({ type: 'heating', inputs: buildHeatingInputs({ rooms }) });

  expect(equipment).toContainEqual(
    expect.objectContaining({ name: expect.stringMatching(/, [\d.]+\sm$/), quantity: '1' }),
  );
});
