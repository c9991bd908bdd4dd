import {
  createDecimalField,
  createIntegerField,
  createNullableField,
  createOptionalTextField,
  createRequiredTextField,
  currentPasswordField,
  emailField,
  newPasswordField,
  phoneField,
} from '@/core/input/fields';

const FIELDS = {
  decimal: createDecimalField({ min: 5, max: 2000 }),
  integer: createIntegerField({ min: 0, max: 20 }),
  nullableDecimal: createNullableField(createDecimalField({ min: 5, max: 2000 })),
  requiredText: createRequiredTextField({ min: 3, max: 5 }),
  optionalText: createOptionalTextField({ max: 5 }),
  email: emailField,
  phone: phoneField,
  currentPassword: currentPasswordField,
  newPassword: newPasswordField,
};

test.each([
  ['decimal', '120,5', 120.5],
  ['decimal', '5', 5],
  ['decimal', '2 000', 2000],
  ['integer', '0', 0],
  ['nullableDecimal', ' ', null],
  ['nullableDecimal', '7,5', 7.5],
  ['requiredText', ' Anna ', 'Anna'],
  ['optionalText', ' ', ''],
  ['email', ' Anna@Example.COM ', 'anna@example.com'],
  ['phone', '+48 600-000-001', '600000001'],
  ['currentPassword', 'a', 'a'],
  ['newPassword', ' long password ', ' long password '],
] as const)('the %s field parses %j as %j', (name, text, expected) => {
  expect(FIELDS[name].parse(text)).toBe(expected);
});

test.each([
  ['decimal', ' ', 'required'],
  ['decimal', '1e3', 'invalidNumber'],
  ['decimal', '34.900', 'ambiguousNumber'],
  ['decimal', '4.99', 'outOfRange min=5 max=2000'],
  ['decimal', '2000,01', 'outOfRange min=5 max=2000'],
  ['integer', '2,5', 'notInteger'],
  ['integer', 'two', 'invalidNumber'],
  ['nullableDecimal', 'x', 'invalidNumber'],
  ['requiredText', '  ', 'required'],
  ['requiredText', 'ab ', 'tooShort min=3'],
  ['requiredText', 'abcdef', 'tooLong max=5'],
  ['optionalText', 'abcdef', 'tooLong max=5'],
  ['email', '', 'required'],
  ['email', 'anna@', 'invalidEmail'],
  ['phone', '', 'required'],
  ['phone', '60000000', 'invalidPhone'],
  ['currentPassword', '', 'required'],
  ['newPassword', 'short', 'passwordTooShort min=8'],
] as const)('the %s field rejects %j with only "%s"', (name, text, expected) => {
  const result = FIELDS[name].safeParse(text);

  expect(result.error?.issues.map((issue) => issue.message)).toEqual([expected]);
});
