import { z } from 'zod';

import { AC_ROOM_COUNT } from '@/core/limits';
import type { AcInputs } from '@/core/quotes/types';
import { areaField, roomNameField, selectionField } from '@/core/wizard/fields';
import type { QuoteForm } from '@/core/wizard/quote-form';

const schema = z.object({
  rooms: z
    .array(z.object({ name: roomNameField, area_m2: areaField, is_sunny: z.boolean() }))
    .min(AC_ROOM_COUNT.min)
    .max(AC_ROOM_COUNT.max),
  brand: selectionField,
});

export type AcValues = z.input<typeof schema>;

export const acForm: QuoteForm<AcValues, AcInputs> = {
  buildSchema: () => schema,

  toValues: (inputs, formatInput) => ({
    ...inputs,
    rooms: inputs.rooms.map((room) => ({ ...room, area_m2: formatInput(room.area_m2) })),
  }),
};
