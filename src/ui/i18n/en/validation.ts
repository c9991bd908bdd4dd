export const validation = {
  required: 'Fill in this field.',
  choiceRequired: 'Choose one option.',
  invalid: 'Check this value.',
  invalidNumber: 'Enter a number, for example 120 or 120.5.',
  ambiguousNumber: 'Use at most two decimals, and no dot or comma between thousands.',
  notInteger: 'Enter a whole number.',
  invalidPhone: 'Enter a 9-digit phone number.',
  invalidEmail: 'Enter an email address, for example anna@example.com.',
  tooShort: 'Write at least {{min}} characters.',
  passwordTooShort: 'Use at least {{min}} characters.',
  tooLong: 'Use at most {{max}} characters.',
  outOfRange: 'Enter a value from {{min}} to {{max}}.',
};
