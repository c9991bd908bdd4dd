import { z } from 'zod';

import { createRequiredTextField, emailField, phoneField } from '@/core/input/fields';
import { MAX_PERSON_NAME_LENGTH } from '@/core/limits';

export const customerSchema = z.object({
  full_name: createRequiredTextField({ max: MAX_PERSON_NAME_LENGTH }),
  phone: phoneField,
  email: emailField,
  language: z.enum(['pl', 'en']),
});
