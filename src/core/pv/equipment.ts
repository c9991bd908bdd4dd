import { compareByPower, findLabor, groupByBrand, listProducts } from '@/core/catalog/products';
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
import { toWatts, WATTS_PER_KW } from '@/core/units';

/** The catalog's PV products. Inverters and batteries are in ascending order of size. */
export type PvProducts = {
  panels: PanelProduct[];
  inverters: InverterProduct[];
  hybridInvertersByBrand: Map<string, InverterProduct[]>;
  batteries: BatteryProduct[];
  installation: LaborProduct | undefined;
  panelMounting: LaborProduct | undefined;
  batteryInstallation: LaborProduct | undefined;
};

export type PanelLayout = {
  product: PanelProduct;
  panelCount: number;
  installedPowerW: number;
  roofAreaM2: number;
  annualProductionKwh: number;
};

export type PvSystem = {
  layout: PanelLayout;
  inverter: InverterProduct;
  battery: BatteryProduct | null;
};

export type StorageSystem = PvSystem & {
  battery: BatteryProduct;
};

export function listPvProducts(catalog: Catalog): PvProducts {
  const inverters = listProducts(catalog, 'inverter').sort(compareByPower);

  return {
    panels: listProducts(catalog, 'panel'),
    inverters,
    hybridInvertersByBrand: groupByBrand(inverters.filter(({ specs }) => specs.is_hybrid)),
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

function findSufficientInverter(
  layout: PanelLayout,
  inverters: readonly InverterProduct[],
): InverterProduct | undefined {
  const minPowerKw = calculateMinInverterPowerW(layout.installedPowerW) / WATTS_PER_KW;

  return inverters.find((inverter) => inverter.power_kw >= minPowerKw);
}

export function findSystemWithoutStorage(
  layout: PanelLayout,
  products: PvProducts,
): PvSystem | undefined {
  const inverter = findSufficientInverter(layout, products.inverters);

  return inverter && { layout, inverter, battery: null };
}

/** Returns the system with the first of `batteries` whose brand has a sufficient hybrid inverter. */
export function findStorageSystem(
  layout: PanelLayout,
  batteries: readonly BatteryProduct[],
  products: PvProducts,
): StorageSystem | undefined {
  for (const battery of batteries) {
    const inverter = findSufficientInverter(
      layout,
      products.hybridInvertersByBrand.get(battery.brand) ?? [],
    );
    if (inverter) {
      return { layout, inverter, battery };
    }
  }

  return undefined;
}

/** Lists a system for every battery that fits `layout`, by ascending capacity. */
export function listStorageSystems(layout: PanelLayout, products: PvProducts): StorageSystem[] {
  return products.batteries.flatMap(
    (battery) => findStorageSystem(layout, [battery], products) ?? [],
  );
}

/** Ranks the batteries that meet `suggestedKwh`, smallest first, before the rest, largest first. */
export function rankBatteries({ batteries }: PvProducts, suggestedKwh: number): BatteryProduct[] {
  const sufficientBatteries = batteries.filter(({ specs }) => specs.capacity_kwh >= suggestedKwh);
  const smallerBatteries = batteries
    .filter(({ specs }) => specs.capacity_kwh < suggestedKwh)
    .sort(
      (first, second) =>
        second.specs.capacity_kwh - first.specs.capacity_kwh || first.price_pln - second.price_pln,
    );

  return [...sufficientBatteries, ...smallerBatteries];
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
