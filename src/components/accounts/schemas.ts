import { z } from 'zod';

import {
  createRequiredTextField,
  currentPasswordField,
  emailField,
  newPasswordField,
  phoneField,
} from '@/core/input/fields';
import { CODE_MAX_LENGTH, PERSON_NAME_MAX_LENGTH } from '@/core/limits';

const registrationFields = {
  full_name: createRequiredTextField({ max: PERSON_NAME_MAX_LENGTH }),
  phone: phoneField,
  email: emailField,
  password: newPasswordField,
};

export const registrationSchema = z.discriminatedUnion('role', [
  z.object({
    ...registrationFields,
    role: z.literal('customer'),
    // The field is hidden for a customer, so its text neither blocks the form nor is sent.
    invite_code: z.string().transform(() => null),
  }),
  z.object({
    ...registrationFields,
    role: z.literal('sales'),
    invite_code: createRequiredTextField({ max: CODE_MAX_LENGTH }),
  }),
]);

export const signInSchema = z.object({ email: emailField, password: currentPasswordField });

export const linkRequestSchema = z.object({ email: emailField });
