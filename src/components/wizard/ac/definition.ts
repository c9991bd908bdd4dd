import { suggestRoomName } from '@/components/wizard/rooms/room-names';
import type { WizardDefinition } from '@/components/wizard/wizard-definition';
import { calculateAcQuote } from '@/core/ac/quote';
import type { AcSnapshot } from '@/core/quotes/types';
import { acForm, type AcValues } from '@/core/wizard/ac-form';

import { AcRoomsStep } from './rooms-step';
import { SystemStep } from './system-step';

export const acWizard: WizardDefinition<AcValues, AcSnapshot> = {
  type: 'ac',
  form: acForm,
  steps: [
    { Content: AcRoomsStep, fields: ['rooms'] },
    { Content: SystemStep, fields: ['brand'] },
  ],
  createInitialValues: ({ t }) => ({
    rooms: [{ name: suggestRoomName([], t), area_m2: '', is_sunny: false }],
    brand: null,
  }),
  calculate: calculateAcQuote,
  getSizeW: ({ snapshot }) => snapshot?.size_w ?? null,
};
