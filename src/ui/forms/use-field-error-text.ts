import type { FieldError } from 'react-hook-form';

import { decodeFieldError } from '@/core/input/field-error';
import { useLocalizer } from '@/ui/i18n/localizer';

/** The `type` for `setError` when its `message` is already in the user's language. */
export const TRANSLATED_ERROR_TYPE = 'translated';

export function useFieldErrorText(
  error: FieldError | undefined,
  requiredKey: 'required' | 'choiceRequired' = 'required',
): string | undefined {
  const { t, formatNumber } = useLocalizer();

  if (!error) return undefined;
  if (error.type === TRANSLATED_ERROR_TYPE) return error.message;

  const fieldError = decodeFieldError(error.message ?? '');
  if (!fieldError) return t('validation.invalid');
  if (fieldError.key === 'required') return t(`validation.${requiredKey}`);

  const params = Object.entries(fieldError.params ?? {}).map(([name, value]) => [
    name,
    formatNumber(value, 2),
  ]);
  return t(`validation.${fieldError.key}`, { replace: Object.fromEntries(params) });
}
