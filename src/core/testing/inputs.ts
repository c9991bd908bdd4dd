import type { AcInputs, HeatingInputs, HeatPumpInputs, PvInputs } from '@/core/quotes/types';

export function buildHeatPumpInputs(overrides: Partial<HeatPumpInputs> = {}): HeatPumpInputs {
  return {
    heated_area_m2: 150,
    building_standard: 'modernised',
    hot_water_user_count: 4,
    climate_zone: 'III',
    emitter: 'radiators',
    current_fuel: 'old_coal',
    annual_fuel_use: null,
    tariff: 'g11',
    income_tier: 'basic',
    product_id: null,
    ...overrides,
  };
}

export function buildPvInputs(overrides: Partial<PvInputs> = {}): PvInputs {
  return {
    annual_consumption_kwh: 5000,
    monthly_bill_pln: null,
    orientation: 'south',
    tilt_degrees: 35,
    has_storage: false,
    is_existing_house: true,
    panel_id: null,
    battery_id: null,
    heat_pump: null,
    ...overrides,
  };
}

/** Builds shaded rooms named "Room 1", "Room 2" and so on. */
export function buildAcInputs(
  roomAreasM2: readonly number[],
  brand: string | null = null,
): AcInputs {
  const rooms = roomAreasM2.map((areaM2, index) => ({
    name: `Room ${index + 1}`,
    area_m2: areaM2,
    is_sunny: false,
  }));

  return { rooms, brand };
}

export function buildHeatingInputs(overrides: Partial<HeatingInputs> = {}): HeatingInputs {
  return {
    building_standard: 'modernised',
    water_temperature_c: 55,
    hot_water_user_count: 0,
    rooms: [{ name: 'Living room', area_m2: 20, emitter: 'radiators' }],
    ...overrides,
  };
}
