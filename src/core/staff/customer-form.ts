import { z } from 'zod';

import { createRequiredTextField, emailField, phoneField } from '@/core/input/fields';
import { PERSON_NAME_MAX_LENGTH } from '@/core/limits';

export const customerSchema = z.object({
  full_name: createRequiredTextField({ max: PERSON_NAME_MAX_LENGTH }),
  phone: phoneField,
  email: emailField,
  language: z.enum(['pl', 'en']),
});
