import { z } from 'zod';

import type { LocalizedText } from '@/core/catalog/types';
import { encodeFieldError } from '@/core/input/field-error';
import { createOptionalTextField } from '@/core/input/fields';

/** Polish and English text. Blank English text takes the Polish text. */
export function createLocalizedTextField({
  max,
  isRequired,
}: {
  max: number;
  isRequired: boolean;
}): z.ZodType<LocalizedText, LocalizedText> {
  const text = createOptionalTextField({ max });

  return z
    .object({ pl: text, en: text })
    .refine(({ pl, en }) => pl !== '' || (!isRequired && en === ''), {
      path: ['pl'],
      error: encodeFieldError('required'),
    })
    .transform(({ pl, en }) => ({ pl, en: en || pl }));
}

/** Leaves untranslated English text blank, so that it follows an edit of the Polish text. */
export function toLocalizedValues(text: LocalizedText | null | undefined): LocalizedText {
  return { pl: text?.pl ?? '', en: text && text.en !== text.pl ? text.en : '' };
}
