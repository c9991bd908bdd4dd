import { z } from 'zod';

import { consentField, createRequiredTextField, phoneField } from '@/core/input/fields';
import { PERSON_NAME_MAX_LENGTH } from '@/core/limits';

export const referralSchema = z.object({
  friend_name: createRequiredTextField({ max: PERSON_NAME_MAX_LENGTH }),
  friend_phone: phoneField,
  consent: consentField,
});
