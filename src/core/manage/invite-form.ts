import { z } from 'zod';

import { createRequiredTextField } from '@/core/input/fields';
import { PERSON_NAME_MAX_LENGTH } from '@/core/limits';

export const inviteSchema = z.object({
  label: createRequiredTextField({ max: PERSON_NAME_MAX_LENGTH }),
  valid_days: z.int(),
});
