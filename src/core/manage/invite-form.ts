import { z } from 'zod';

import { createRequiredTextField } from '@/core/input/fields';
import { MAX_PERSON_NAME_LENGTH } from '@/core/limits';

export const inviteSchema = z.object({
  label: createRequiredTextField({ max: MAX_PERSON_NAME_LENGTH }),
  valid_days: z.int(),
});
