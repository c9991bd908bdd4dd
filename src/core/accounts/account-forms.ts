import { z } from 'zod';

import { encodeFieldError } from '@/core/input/field-error';
import {
  createOptionalTextField,
  createRequiredTextField,
  currentPasswordField,
  emailField,
  newPasswordField,
  phoneField,
} from '@/core/input/fields';
import { MAX_CODE_LENGTH, MAX_PERSON_NAME_LENGTH } from '@/core/limits';

const registrationFields = {
  full_name: createRequiredTextField({ max: MAX_PERSON_NAME_LENGTH }),
  phone: phoneField,
  email: emailField,
  password: newPasswordField,
};

export const registrationSchema = z.discriminatedUnion('role', [
  z
    .object({
      ...registrationFields,
      role: z.literal('customer'),
      // The field is hidden for a customer, so its text neither blocks the form nor is sent.
      invite_code: z.string().transform(() => null),
      referral_code: createOptionalTextField({ max: MAX_CODE_LENGTH }),
      referral_consent: z.boolean(),
    })
    .refine((values) => values.referral_code === '' || values.referral_consent, {
      path: ['referral_consent'],
      error: encodeFieldError('consentRequired'),
    }),
  z.object({
    ...registrationFields,
    role: z.literal('sales'),
    invite_code: createRequiredTextField({ max: MAX_CODE_LENGTH }),
    referral_code: z.string().transform(() => null),
    referral_consent: z.boolean().transform(() => null),
  }),
]);

export const signInSchema = z.object({ email: emailField, password: currentPasswordField });

export const linkRequestSchema = z.object({ email: emailField });

export const profileDetailsSchema = z.object({
  full_name: createRequiredTextField({ max: MAX_PERSON_NAME_LENGTH }),
  phone: phoneField,
});
