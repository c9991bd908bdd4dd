import type { components } from '@/api/schema';

type Schemas = components['schemas'];

export type Catalog = Schemas['Catalog'];
export type Company = Schemas['Company'];
export type LocalizedText = Schemas['LocalizedText'];
export type EnergyPrices = Schemas['EnergyPrices'];
export type EnergyPriceOverrides = Schemas['EnergyPriceOverrides'];
export type SubsidyProgram = Schemas['SubsidyProgram'];
export type SubsidyRule = Schemas['SubsidyRule'];

export type Product = Schemas['Product'];
export type HeatPumpProduct = Schemas['HeatPumpProduct'];
export type PanelProduct = Schemas['PanelProduct'];
export type InverterProduct = Schemas['InverterProduct'];
export type BatteryProduct = Schemas['BatteryProduct'];
export type AcIndoorProduct = Schemas['AcIndoorProduct'];
export type AcOutdoorProduct = Schemas['AcOutdoorProduct'];
export type RadiatorProduct = Schemas['RadiatorProduct'];
export type UfhProduct = Schemas['UfhProduct'];
export type TankProduct = Schemas['TankProduct'];
export type LaborProduct = Schemas['LaborProduct'];
export type LaborTask = Schemas['LaborTask'];

export type ProductCategory = Product['category'];
export type ProductOf<Category extends ProductCategory> = Extract<Product, { category: Category }>;
