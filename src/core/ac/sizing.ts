import type { AcRoom } from '@/core/quotes/types';
import { calculateLoadW } from '@/core/units';

const LOAD_W_PER_M2 = 100;
const SUNNY_LOAD_W_PER_M2 = 120;

/** The rooms of a multi-split system do not all peak at once. */
const MULTI_SPLIT_DIVERSITY_PERCENT = 80;

export function calculateCoolingLoadW(room: Pick<AcRoom, 'area_m2' | 'is_sunny'>): number {
  return calculateLoadW(room.area_m2, room.is_sunny ? SUNNY_LOAD_W_PER_M2 : LOAD_W_PER_M2);
}

export function calculateMinOutdoorPowerW(totalIndoorPowerW: number, roomCount: number): number {
  return roomCount === 1
    ? totalIndoorPowerW
    : Math.ceil((totalIndoorPowerW * MULTI_SPLIT_DIVERSITY_PERCENT) / 100);
}
