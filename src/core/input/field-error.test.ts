import { decodeFieldError, encodeFieldError } from '@/core/input/field-error';

test('encodes an error without parameters as its key', () => {
  expect(encodeFieldError('required')).toBe('required');
});

test('decodes an error without parameters', () => {
  expect(decodeFieldError('invalidPhone')).toEqual({ key: 'invalidPhone' });
});

test('decodes the parameters that were encoded', () => {
  const message = encodeFieldError('outOfRange', { min: 0.01, max: 2000 });

  expect(decodeFieldError(message)).toEqual({
    key: 'outOfRange',
    params: { min: 0.01, max: 2000 },
  });
});

test.each(['', 'This email is taken', 'outOfRange', 'tooLong max=many'])(
  'returns null for the foreign message %j',
  (message) => {
    expect(decodeFieldError(message)).toBeNull();
  },
);
