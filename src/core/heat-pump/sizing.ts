import { calculateHeatLoadW } from '@/core/building/standards';
import type { BuildingStandard } from '@/core/quotes/types';

const HOT_WATER_POWER_W_PER_USER = 250;
const OVERSIZE_RATIO = 1.5;

type House = {
  heatedAreaM2: number;
  buildingStandard: BuildingStandard;
  hotWaterUserCount: number;
};

export function calculateRequiredPowerW({
  heatedAreaM2,
  buildingStandard,
  hotWaterUserCount,
}: House): number {
  const spaceLoadW = calculateHeatLoadW(heatedAreaM2, buildingStandard);

  return spaceLoadW + hotWaterUserCount * HOT_WATER_POWER_W_PER_USER;
}

export function isOversized(unitPowerW: number, requiredPowerW: number): boolean {
  return unitPowerW > OVERSIZE_RATIO * requiredPowerW;
}
