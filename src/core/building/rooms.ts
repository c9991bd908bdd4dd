import { sumBy } from '@/core/math';
import { toHundredths } from '@/core/units';

export function sumRoomAreaM2(rooms: readonly { area_m2: number }[]): number {
  return sumBy(rooms, (room) => toHundredths(room.area_m2)) / 100;
}
