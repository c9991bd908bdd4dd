import { z } from 'zod';

import {
  createNullableField,
  createOptionalTextField,
  createRequiredTextField,
  emailField,
  phoneField,
} from '@/core/input/fields';
import { MAX_PERSON_NAME_LENGTH } from '@/core/limits';

// The server enforces the same limits.
const MAX_CITY_LENGTH = 100;
const MAX_NOTES_LENGTH = 2000;

export const contactRequestFormSchema = z.object({
  city: createOptionalTextField({ max: MAX_CITY_LENGTH }),
  notes: createOptionalTextField({ max: MAX_NOTES_LENGTH }),
});

export const leadFormSchema = contactRequestFormSchema.extend({
  name: createRequiredTextField({ max: MAX_PERSON_NAME_LENGTH }),
  phone: phoneField,
  email: createNullableField(emailField),
});
