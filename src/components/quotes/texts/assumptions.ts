import { COOLING_SEASON_HOURS } from '@/core/ac/options';
import { HEAT_FACTOR_W_PER_M2 } from '@/core/building/standards';
import { CLIMATE_BY_ZONE } from '@/core/heat-pump/climate-zones';
import { PROPERTIES_BY_FUEL } from '@/core/heat-pump/fuels';
import { listEnergyPriceKeys, type EnergyPriceKey } from '@/core/quotes/energy-price-keys';
import type {
  BuildingStandard,
  HeatPumpSnapshot,
  PvSnapshot,
  QuoteSnapshot,
} from '@/core/quotes/types';
import type { Localizer } from '@/ui/i18n/localizer';

type Assumption = { label: string; value: string; caption?: string };

function describeBuilding(standard: BuildingStandard, localizer: Localizer): Assumption {
  const { t, formatQuantity } = localizer;

  return {
    label: t('result.assumptions.building'),
    value: t(`quotes.standard.${standard}.name`),
    caption: formatQuantity(HEAT_FACTOR_W_PER_M2[standard], 'W/m²'),
  };
}

function listHeatPumpAssumptions(snapshot: HeatPumpSnapshot, localizer: Localizer): Assumption[] {
  const { t, formatQuantity } = localizer;
  const { inputs, details } = snapshot;
  const { tradeUnit } = PROPERTIES_BY_FUEL[inputs.current_fuel];

  const answers = [
    describeBuilding(inputs.building_standard, localizer),
    { label: t('wizard.hotWaterUsers'), value: String(inputs.hot_water_user_count) },
    {
      label: t('wizard.heatPump.zone'),
      value: inputs.climate_zone,
      caption: formatQuantity(CLIMATE_BY_ZONE[inputs.climate_zone].designTemperatureC, '°C'),
    },
    {
      label: t('wizard.heatPump.emitter'),
      value: t(`quotes.emitter.${inputs.emitter}`),
      caption: t(`wizard.heatPump.waterTemperature.${inputs.emitter}`),
    },
    {
      label: t('result.assumptions.replacedHeating'),
      value: t(`quotes.fuel.${inputs.current_fuel}.name`),
      caption: inputs.annual_fuel_use
        ? formatQuantity(inputs.annual_fuel_use, t(`quotes.tradeUnit.${tradeUnit}`), 2)
        : undefined,
    },
  ];
  if (!details) return answers;

  const heatKwh = details.space_heat_kwh + details.hot_water_heat_kwh;
  return [
    ...answers,
    { label: t('result.assumptions.annualHeat'), value: formatQuantity(heatKwh, 'kWh') },
    {
      label: t('result.assumptions.heatPumpElectricity'),
      value: formatQuantity(details.electricity_kwh, 'kWh'),
    },
  ];
}

function listPvAssumptions({ inputs }: PvSnapshot, localizer: Localizer): Assumption[] {
  const { t, formatMoney, formatNumber, formatQuantity } = localizer;
  const billPln = inputs.monthly_bill_pln;

  return [
    {
      label: t('result.assumptions.householdConsumption'),
      value: formatQuantity(inputs.annual_consumption_kwh, 'kWh'),
      caption: billPln ? t('result.assumptions.fromBill', { bill: formatMoney(billPln) }) : '',
    },
    {
      label: t('wizard.pv.orientation'),
      value: t(`quotes.orientation.${inputs.orientation}.name`),
    },
    { label: t('wizard.pv.tilt'), value: `${formatNumber(inputs.tilt_degrees, 2)}°` },
  ];
}

function listAnswers(snapshot: QuoteSnapshot, localizer: Localizer): Assumption[] {
  const { t, formatQuantity } = localizer;

  switch (snapshot.type) {
    case 'heat_pump':
      return listHeatPumpAssumptions(snapshot, localizer);
    case 'pv':
      return listPvAssumptions(snapshot, localizer);
    case 'ac':
      return [
        ...snapshot.inputs.rooms.map((room) => ({
          label: room.name,
          value: formatQuantity(room.area_m2, 'm²', 2),
          caption: t(room.is_sunny ? 'wizard.ac.sunny' : 'wizard.ac.shaded'),
        })),
        {
          label: t('result.assumptions.coolingSeason'),
          value: formatQuantity(COOLING_SEASON_HOURS, 'h'),
        },
      ];
    case 'heating':
      return [
        describeBuilding(snapshot.inputs.building_standard, localizer),
        { label: t('wizard.hotWaterUsers'), value: String(snapshot.inputs.hot_water_user_count) },
        {
          label: t('wizard.heating.waterTemperature'),
          value: formatQuantity(snapshot.inputs.water_temperature_c, '°C'),
        },
      ];
  }
}

export function formatEnergyPrice(
  key: EnergyPriceKey,
  pricePln: number,
  { t, formatQuantity }: Localizer,
): string {
  return formatQuantity(pricePln, t(`quotes.energyPrice.${key}.unit`), 4);
}

/** The answers and the energy prices that a quote rests on. */
export function listAssumptions(snapshot: QuoteSnapshot, localizer: Localizer): Assumption[] {
  const { t } = localizer;
  const priceKeys = snapshot.details ? listEnergyPriceKeys(snapshot) : [];

  return [
    ...listAnswers(snapshot, localizer),
    ...priceKeys.map((key) => ({
      label: t(`quotes.energyPrice.${key}.name`),
      value: formatEnergyPrice(key, snapshot.energy_prices[key], localizer),
      caption: key in snapshot.energy_price_overrides ? t('result.assumptions.ownPrice') : '',
    })),
  ];
}
