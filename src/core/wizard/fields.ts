import { z } from 'zod';

import { BUILDING_STANDARDS } from '@/core/building/standards';
import { createDecimalField, createRequiredTextField } from '@/core/input/fields';
import { AREA_M2, HOT_WATER_USER_COUNT, ROOM_NAME_LENGTH } from '@/core/limits';

export const areaField = createDecimalField(AREA_M2);
export const roomNameField = createRequiredTextField(ROOM_NAME_LENGTH);
export const buildingStandardField = z.enum(BUILDING_STANDARDS);
export const emitterField = z.enum(['radiators', 'underfloor']);
export const hotWaterUserCountField = z
  .int()
  .min(HOT_WATER_USER_COUNT.min)
  .max(HOT_WATER_USER_COUNT.max);

/** A product ID or a brand. Null lets the calculator preselect. */
export const selectionField = z.string().nullable();
