import { z } from 'zod';

const fieldErrorSchema = z.union([
  z.object({
    key: z.enum([
      'required',
      'invalidNumber',
      'ambiguousNumber',
      'notInteger',
      'invalidPhone',
      'invalidEmail',
      'invalidPostalCode',
      'consentRequired',
      'notInFuture',
      'endBeforeStart',
    ]),
    params: z.undefined().optional(),
  }),
  z.object({
    key: z.enum(['tooShort', 'passwordTooShort']),
    params: z.object({ min: z.number() }),
  }),
  z.object({ key: z.literal('tooLong'), params: z.object({ max: z.number() }) }),
  z.object({
    key: z.literal('outOfRange'),
    params: z.object({ min: z.number(), max: z.number() }),
  }),
]);

/** A key of the app's validation texts, with the parameters that the text interpolates. */
export type FieldError = z.infer<typeof fieldErrorSchema>;

type FieldErrorArguments<Variant = FieldError> = Variant extends FieldError
  ? Variant extends { params: object }
    ? [key: Variant['key'], params: Variant['params']]
    : [key: Variant['key']]
  : never;

/** Packs a field error into the one string that zod and react-hook-form carry as a message. */
export function encodeFieldError(...[key, params]: FieldErrorArguments): string {
  const pairs = Object.entries(params ?? {}).map(([name, value]) => `${name}=${value}`);

  return [key, ...pairs].join(' ');
}

/** Reverses `encodeFieldError`. Returns null for any other message. */
export function decodeFieldError(message: string): FieldError | null {
  const [key, ...pairs] = message.split(' ');
  const entries = pairs.map((pair) => pair.split('=')).map(([name, text]) => [name, Number(text)]);
  const params: unknown = entries.length > 0 ? Object.fromEntries(entries) : undefined;

  return fieldErrorSchema.safeParse({ key, params }).data ?? null;
}
