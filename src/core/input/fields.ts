import { z } from 'zod';

import { isAmbiguousDecimal, parseDecimal } from '@/core/input/decimal';
import { encodeFieldError } from '@/core/input/field-error';
import { normalizePhone } from '@/core/input/phone';
import { MAX_EMAIL_LENGTH, PASSWORD_LENGTH, type Range } from '@/core/limits';

/** A schema that takes the text of an input. Its messages come from `encodeFieldError`. */
type Field<Value> = z.ZodType<Value, string>;

const REQUIRED = { error: encodeFieldError('required'), abort: true };

const requiredText = z.string(REQUIRED).trim().min(1, REQUIRED);

function rejectValue(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

export function createRequiredTextField({
  min = 1,
  max,
}: {
  min?: number;
  max: number;
}): Field<string> {
  return requiredText
    .min(min, encodeFieldError('tooShort', { min }))
    .max(max, encodeFieldError('tooLong', { max }));
}

/** Trimmed text that may be empty. */
export function createOptionalTextField({ max }: { max: number }): Field<string> {
  return z.string().trim().max(max, encodeFieldError('tooLong', { max }));
}

export function createDecimalField({ min, max }: Range): Field<number> {
  return requiredText.transform((text, context) => {
    const value = parseDecimal(text);
    if (value === null) {
      const key = isAmbiguousDecimal(text) ? 'ambiguousNumber' : 'invalidNumber';
      return rejectValue(context, encodeFieldError(key));
    }

    if (value < min || value > max) {
      return rejectValue(context, encodeFieldError('outOfRange', { min, max }));
    }

    return value;
  });
}

export function createIntegerField(range: Range): Field<number> {
  return createDecimalField(range).refine(Number.isInteger, encodeFieldError('notInteger'));
}

/** Makes blank text valid, with the value null. Other text must pass `field`. */
export function createNullableField<Value>(field: Field<Value>): Field<Value | null> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(field.nullable());
}

export const emailField: Field<string> = requiredText
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, encodeFieldError('tooLong', { max: MAX_EMAIL_LENGTH }))
  .pipe(z.email(encodeFieldError('invalidEmail')));

export const phoneField: Field<string> = requiredText.transform(
  (text, context) => normalizePhone(text) ?? rejectValue(context, encodeFieldError('invalidPhone')),
);

/** The password at sign-in. Spaces are part of a password, so it is not trimmed. */
export const currentPasswordField = z
  .string(REQUIRED)
  .min(1, REQUIRED)
  .max(PASSWORD_LENGTH.max, encodeFieldError('tooLong', { max: PASSWORD_LENGTH.max }));

export const newPasswordField: Field<string> = currentPasswordField.min(
  PASSWORD_LENGTH.min,
  encodeFieldError('passwordTooShort', { min: PASSWORD_LENGTH.min }),
);

/** A checkbox that must be ticked. */
export const consentField = z.boolean().pipe(z.literal(true, encodeFieldError('consentRequired')));
