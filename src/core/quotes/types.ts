import type { components } from '@/api/schema';
import type { Catalog, EnergyPriceOverrides } from '@/core/catalog/types';

type Schemas = components['schemas'];

export type QuoteType = Schemas['QuoteType'];
export type BuildingStandard = Schemas['BuildingStandard'];
export type ClimateZone = Schemas['ClimateZone'];
export type Emitter = Schemas['Emitter'];
export type Fuel = Schemas['Fuel'];
export type IncomeTier = Schemas['IncomeTier'];
export type Orientation = Schemas['Orientation'];
export type Tariff = Schemas['Tariff'];

export type HeatPumpInputs = Schemas['HeatPumpInputs'];
export type PvInputs = Schemas['PvInputs'];
export type AcInputs = Schemas['AcInputs'];
export type AcRoom = Schemas['AcRoom'];
export type HeatingInputs = Schemas['HeatingInputs'];
export type HeatingRoom = Schemas['HeatingRoom'];
export type WaterTemperatureC = HeatingInputs['water_temperature_c'];

export type HeatPumpDetails = Schemas['HeatPumpDetails'];
export type PvDetails = Schemas['PvDetails'];
export type GrantBattery = Schemas['GrantBattery'];
export type CombinedInvestment = Schemas['CombinedInvestment'];
export type AcDetails = Schemas['AcDetails'];
export type HeatingDetails = Schemas['HeatingDetails'];

export type QuoteItem = Schemas['QuoteItem'];
export type ProductItem = Schemas['ProductItem'];
export type AppliedSubsidy = Schemas['AppliedSubsidy'];
export type RejectedSubsidy = Schemas['RejectedSubsidy'];
export type SubsidyRejectionReason = Schemas['SubsidyRejectionReason'];
export type IndividualDesignReason = Schemas['IndividualDesignReason'];

export type QuoteSnapshot = Schemas['QuoteSnapshot'];
export type HeatPumpSnapshot = Schemas['HeatPumpSnapshot'];
export type PvSnapshot = Schemas['PvSnapshot'];
export type AcSnapshot = Schemas['AcSnapshot'];
export type HeatingSnapshot = Schemas['HeatingSnapshot'];

export type QuoteRequest =
  | { type: 'heat_pump'; inputs: HeatPumpInputs }
  | { type: 'pv'; inputs: PvInputs }
  | { type: 'ac'; inputs: AcInputs }
  | { type: 'heating'; inputs: HeatingInputs };

export type QuoteContext = {
  catalog: Catalog;
  /** The Europe/Warsaw calendar date as YYYY-MM-DD. */
  today: string;
  discountPln?: number;
  energyPriceOverrides?: EnergyPriceOverrides;
  /** Keeps a sufficient heat pump even when its brand now has a smaller sufficient one. */
  keepsSavedUnit?: boolean;
};
