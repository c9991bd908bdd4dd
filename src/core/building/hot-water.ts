import { listProducts, selectCoveringUnits, type UnitSelection } from '@/core/catalog/products';
import type { Catalog, TankProduct } from '@/core/catalog/types';

const VOLUME_L_PER_USER = 50;
const MIN_VOLUME_L = 150;

function calculateTankVolumeL(hotWaterUserCount: number): number {
  return hotWaterUserCount > 0 ? Math.max(MIN_VOLUME_L, hotWaterUserCount * VOLUME_L_PER_USER) : 0;
}

/** Selects the tanks for at least one user. Undefined when the catalog has no tank. */
export function selectTanks(
  catalog: Catalog,
  hotWaterUserCount: number,
): UnitSelection<TankProduct> | undefined {
  return selectCoveringUnits(
    listProducts(catalog, 'tank'),
    (tank) => tank.specs.volume_l,
    calculateTankVolumeL(hotWaterUserCount),
  );
}
