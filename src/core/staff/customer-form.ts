import { z } from 'zod';

import { createRequiredTextField, emailField, phoneField } from '@/core/input/fields';
import { MAX_PERSON_NAME_LENGTH } from '@/core/limits';

export const customerSchema = z.object({
  full_name: createRequiredTextField({ max: MAX_PERSON_NAME_LENGTH }),
  phone: phoneField,
  email: emailField,
  language: z.enum(['pl', 'en']),
});

const PHONE_CHARACTERS = /^[\d\s()+-]+$/;

/** Puts the text that was searched for in the field that it belongs to. */
export function buildCustomerValues(searchText: string): z.input<typeof customerSchema> {
  const emptyValues = { full_name: '', phone: '', email: '', language: 'pl' as const };
  const text = searchText.trim();

  if (text.includes('@')) return { ...emptyValues, email: text };
  if (PHONE_CHARACTERS.test(text)) return { ...emptyValues, phone: text };
  return { ...emptyValues, full_name: text };
}
