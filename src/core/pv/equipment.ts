import { compareByPower, findLabor, listProducts } from '@/core/catalog/products';
import type {
  BatteryProduct,
  Catalog,
  InverterProduct,
  LaborProduct,
  PanelProduct,
} from '@/core/catalog/types';
import { roundToDecimals } from '@/core/math';
import { priceLines, type PricedLine } from '@/core/pricing/lines';
import { estimateAnnualProductionKwh } from '@/core/pv/production';
import {
  calculateMinInverterPowerW,
  calculatePanelCount,
  MAX_INSTALLED_POWER_W,
} from '@/core/pv/sizing';
import type { PvInputs } from '@/core/quotes/types';
import { toWatts } from '@/core/units';

/** The catalog's PV products. Inverters and batteries are in ascending order of size. */
export interface PvProducts {
  panels: PanelProduct[];
  inverters: InverterProduct[];
  batteries: BatteryProduct[];
  installation: LaborProduct | undefined;
  panelMounting: LaborProduct | undefined;
  batteryInstallation: LaborProduct | undefined;
}

export interface PanelLayout {
  product: PanelProduct;
  panelCount: number;
  installedPowerW: number;
  roofAreaM2: number;
  annualProductionKwh: number;
}

export interface PvSystem {
  layout: PanelLayout;
  inverter: InverterProduct;
  battery: BatteryProduct | null;
}

export interface StorageSystem extends PvSystem {
  battery: BatteryProduct;
}

export function listPvProducts(catalog: Catalog): PvProducts {
  return {
    panels: listProducts(catalog, 'panel'),
    inverters: listProducts(catalog, 'inverter').sort(compareByPower),
    batteries: listProducts(catalog, 'battery').sort(
      (first, second) =>
        first.specs.capacity_kwh - second.specs.capacity_kwh || first.price_pln - second.price_pln,
    ),
    installation: findLabor(catalog, 'pv_installation'),
    panelMounting: findLabor(catalog, 'panel_mounting'),
    batteryInstallation: findLabor(catalog, 'battery_installation'),
  };
}

/** Lists one layout per panel model, without those above the micro-installation limit. */
export function listPanelLayouts(
  { orientation, tilt_degrees: tiltDegrees }: PvInputs,
  annualConsumptionKwh: number,
  products: PvProducts,
): PanelLayout[] {
  return products.panels.flatMap((product) => {
    const panelPowerW = toWatts(product.power_kw);
    const panelCount = calculatePanelCount({ annualConsumptionKwh, orientation, panelPowerW });
    if (panelCount === null) {
      return [];
    }

    const installedPowerW = panelCount * panelPowerW;
    const annualProductionKwh = estimateAnnualProductionKwh({
      installedPowerW,
      orientation,
      tiltDegrees,
    });
    if (annualProductionKwh === null || installedPowerW > MAX_INSTALLED_POWER_W) {
      return [];
    }

    const roofAreaM2 = roundToDecimals(panelCount * product.specs.area_m2, 1);
    return { product, panelCount, installedPowerW, roofAreaM2, annualProductionKwh };
  });
}

function listSufficientInverters(layout: PanelLayout, products: PvProducts): InverterProduct[] {
  const minPowerW = calculateMinInverterPowerW(layout.installedPowerW);

  return products.inverters.filter((inverter) => toWatts(inverter.power_kw) >= minPowerW);
}

export function findSystemWithoutStorage(
  layout: PanelLayout,
  products: PvProducts,
): PvSystem | undefined {
  const [inverter] = listSufficientInverters(layout, products);

  return inverter && { layout, inverter, battery: null };
}

/** Pairs each battery with the smallest sufficient hybrid inverter of its own brand, if any. */
export function listStorageSystems(layout: PanelLayout, products: PvProducts): StorageSystem[] {
  const hybridByBrand = new Map<string, InverterProduct>();
  for (const inverter of listSufficientInverters(layout, products)) {
    if (inverter.specs.is_hybrid && !hybridByBrand.has(inverter.brand)) {
      hybridByBrand.set(inverter.brand, inverter);
    }
  }

  return products.batteries.flatMap((battery) => {
    const inverter = hybridByBrand.get(battery.brand);
    return inverter ? { layout, inverter, battery } : [];
  });
}

/** Returns the smallest battery that meets `suggestedKwh`, else the largest. */
export function findSuggestedSystem(
  systems: readonly StorageSystem[],
  suggestedKwh: number,
): StorageSystem | undefined {
  const largestKwh = Math.max(...systems.map(({ battery }) => battery.specs.capacity_kwh));
  const targetKwh = Math.min(suggestedKwh, largestKwh);

  return systems.find(({ battery }) => battery.specs.capacity_kwh >= targetKwh);
}

export function priceSystem(
  { layout, inverter, battery }: PvSystem,
  products: PvProducts,
): PricedLine[] | null {
  const batteryLines = battery ? [{ product: battery, quantity: 1 }] : [];
  const batteryLaborLines = battery ? [{ product: products.batteryInstallation, quantity: 1 }] : [];

  return priceLines([
    { product: layout.product, quantity: layout.panelCount },
    { product: inverter, quantity: 1 },
    ...batteryLines,
    { product: products.panelMounting, quantity: layout.panelCount },
    { product: products.installation, quantity: 1 },
    ...batteryLaborLines,
  ]);
}
