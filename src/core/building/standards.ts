import type { BuildingStandard } from '@/core/quotes/types';
import { calculateLoadW } from '@/core/units';

export const BUILDING_STANDARDS: readonly BuildingStandard[] = [
  'passive',
  'new_build',
  'modernised',
  'old',
];

/** Design heat load per square metre of heated area. */
export const HEAT_FACTOR_W_PER_M2: Record<BuildingStandard, number> = {
  passive: 15,
  new_build: 40,
  modernised: 70,
  old: 120,
};

export function calculateHeatLoadW(areaM2: number, buildingStandard: BuildingStandard): number {
  return calculateLoadW(areaM2, HEAT_FACTOR_W_PER_M2[buildingStandard]);
}

export function isExistingHouse(buildingStandard: BuildingStandard): boolean {
  return buildingStandard === 'modernised' || buildingStandard === 'old';
}
