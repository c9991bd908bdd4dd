import { parsePhoneNumberFromString } from 'libphonenumber-js';

const POLISH_CALLING_CODE = '48';
const NATIONAL_NUMBER_LENGTH = 9;

/** Returns the nine national digits of a typed Polish phone number, or null when it is not one. */
export function normalizePhone(text: string): string | null {
  // The strict parser rejects the common notation "(+48) 600 000 001".
  const textWithoutParentheses = text.replace(/[()]/g, '').trim();
  const phone = parsePhoneNumberFromString(textWithoutParentheses, {
    defaultCountry: 'PL',
    extract: false,
  });
  if (phone?.countryCallingCode !== POLISH_CALLING_CODE || phone.ext) {
    return null;
  }

  return phone.nationalNumber.length === NATIONAL_NUMBER_LENGTH ? phone.nationalNumber : null;
}
