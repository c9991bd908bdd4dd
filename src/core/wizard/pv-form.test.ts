import { STARTER_CATALOG } from '@/core/testing/catalog';
import { buildPvInputs } from '@/core/testing/inputs';
import { INITIAL_PV_VALUES, pvForm, type PvValues } from '@/core/wizard/pv-form';
import { validateValues } from '@/core/wizard/quote-form';

function validateAnswers(answers: Partial<PvValues>) {
  return validateValues(pvForm, { ...INITIAL_PV_VALUES, ...answers }, STARTER_CATALOG);
}

test('ignores an invalid consumption while the bill is the source', () => {
  const validation = validateAnswers({
    consumption_source: 'monthly_bill',
    annual_consumption_kwh: '1e3',
    monthly_bill_pln: '475',
  });

  expect(validation.inputs?.annual_consumption_kwh).toBe(4800);
});

test('ignores an invalid bill while the consumption is the source', () => {
  const validation = validateAnswers({ annual_consumption_kwh: '4 500', monthly_bill_pln: 'x' });

  expect(validation.inputs).toEqual(buildPvInputs({ annual_consumption_kwh: 4500 }));
});

test.each([
  ['98', undefined],
  ['99', 503],
  ['17555', 200_000],
  ['17556', undefined],
])('a bill of %s zł gives %s kWh, inside the consumption limits', (bill, expectedKwh) => {
  const validation = validateAnswers({
    consumption_source: 'monthly_bill',
    monthly_bill_pln: bill,
  });

  expect(validation.inputs?.annual_consumption_kwh).toBe(expectedKwh);
});

test('a quote made from a bill is edited as a bill', () => {
  const inputs = buildPvInputs({ monthly_bill_pln: 475, annual_consumption_kwh: 4800 });

  expect(validateAnswers(pvForm.toValues(inputs, String)).inputs).toEqual(inputs);
});
