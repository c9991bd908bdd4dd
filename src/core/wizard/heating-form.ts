import { z } from 'zod';

import { HEATING_ROOM_COUNT } from '@/core/limits';
import type { HeatingInputs } from '@/core/quotes/types';
import {
  areaField,
  buildingStandardField,
  emitterField,
  hotWaterUserCountField,
  roomNameField,
} from '@/core/wizard/fields';
import type { QuoteForm } from '@/core/wizard/quote-form';

export const WATER_TEMPERATURES_C = [45, 55, 75] as const;

const schema = z.object({
  building_standard: buildingStandardField,
  water_temperature_c: z.literal(WATER_TEMPERATURES_C),
  hot_water_user_count: hotWaterUserCountField,
  rooms: z
    .array(z.object({ name: roomNameField, area_m2: areaField, emitter: emitterField }))
    .min(HEATING_ROOM_COUNT.min)
    .max(HEATING_ROOM_COUNT.max),
});

export type HeatingValues = z.input<typeof schema>;

export const heatingForm: QuoteForm<HeatingValues, HeatingInputs> = {
  buildSchema: () => schema,

  toValues: (inputs, formatInput) => ({
    ...inputs,
    rooms: inputs.rooms.map((room) => ({ ...room, area_m2: formatInput(room.area_m2) })),
  }),
};
