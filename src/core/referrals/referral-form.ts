import { z } from 'zod';

import { consentField, createRequiredTextField, phoneField } from '@/core/input/fields';
import { MAX_PERSON_NAME_LENGTH } from '@/core/limits';

export const referralSchema = z.object({
  friend_name: createRequiredTextField({ max: MAX_PERSON_NAME_LENGTH }),
  friend_phone: phoneField,
  consent: consentField,
});
