import { z } from 'zod';

import {
  createNullableField,
  createOptionalTextField,
  createRequiredTextField,
  emailField,
  phoneField,
} from '@/core/input/fields';
import { PERSON_NAME_MAX_LENGTH } from '@/core/limits';

// The server enforces the same limits.
const CITY_MAX_LENGTH = 100;
const NOTES_MAX_LENGTH = 2000;

export const contactRequestFormSchema = z.object({
  city: createOptionalTextField({ max: CITY_MAX_LENGTH }),
  notes: createOptionalTextField({ max: NOTES_MAX_LENGTH }),
});

export const leadFormSchema = contactRequestFormSchema.extend({
  name: createRequiredTextField({ max: PERSON_NAME_MAX_LENGTH }),
  phone: phoneField,
  email: createNullableField(emailField),
});
