import { STARTER_CATALOG } from '@/core/testing/catalog';
import { buildHeatPumpInputs } from '@/core/testing/inputs';
import {
  heatPumpForm,
  INITIAL_HEAT_PUMP_VALUES,
  previewRequiredPowerW,
  type HeatPumpValues,
} from '@/core/wizard/heat-pump-form';
import { validateValues } from '@/core/wizard/quote-form';

function validateAnswers(answers: Partial<HeatPumpValues>) {
  return validateValues(heatPumpForm, { ...INITIAL_HEAT_PUMP_VALUES, ...answers }, STARTER_CATALOG);
}

test('asks only for the area and the fuel', () => {
  expect(validateAnswers({}).invalidFields).toEqual(['heated_area_m2', 'current_fuel']);
});

test('refuses kilograms typed as tonnes of coal', () => {
  const validation = validateAnswers({
    heated_area_m2: '150',
    current_fuel: 'old_coal',
    annual_fuel_use: '5000',
  });

  expect(validation.invalidFields).toEqual(['annual_fuel_use']);
});

test('accepts the same figure as kilowatt-hours of gas', () => {
  const validation = validateAnswers({
    heated_area_m2: '150',
    current_fuel: 'natural_gas',
    annual_fuel_use: '5000',
  });

  expect(validation.inputs?.annual_fuel_use).toBe(5000);
});

test('previews the power before a fuel is chosen', () => {
  expect(previewRequiredPowerW({ ...INITIAL_HEAT_PUMP_VALUES, heated_area_m2: '150' })).toBe(
    11_500,
  );
});

test('saved inputs survive editing without a change', () => {
  const inputs = buildHeatPumpInputs({ heated_area_m2: 120.5, annual_fuel_use: 4.25 });

  expect(validateAnswers(heatPumpForm.toValues(inputs, String)).inputs).toEqual(inputs);
});
