import { suggestRoomName } from '@/components/wizard/rooms/room-names';
import type { WizardDefinition } from '@/components/wizard/wizard-definition';
import { calculateHeatingQuote } from '@/core/heating/quote';
import type { HeatingSnapshot } from '@/core/quotes/types';
import { heatingForm, type HeatingValues } from '@/core/wizard/heating-form';

import { BuildingStep } from './building-step';
import { HeatingRoomsStep } from './rooms-step';

export const heatingWizard: WizardDefinition<HeatingValues, HeatingSnapshot> = {
  type: 'heating',
  form: heatingForm,
  steps: [
    {
      Content: BuildingStep,
      fields: ['building_standard', 'hot_water_user_count', 'water_temperature_c'],
    },
    { Content: HeatingRoomsStep, fields: ['rooms'] },
  ],
  createInitialValues: ({ t }) => ({
    building_standard: 'modernised',
    hot_water_user_count: 4,
    water_temperature_c: 55,
    rooms: [{ name: suggestRoomName([], t), area_m2: '', emitter: 'underfloor' }],
  }),
  calculate: calculateHeatingQuote,
  getSizeW: ({ snapshot }) => snapshot?.size_w ?? null,
};
