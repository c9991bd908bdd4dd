import { normalizePhone } from '@/core/input/phone';
import { matchesSearch } from '@/core/input/search';

type SearchableLead = {
  name: string;
  phone: string;
  city: string;
};

const PHONE_FRAGMENT_PATTERN = /^[\d\s()+-]+$/;

/** Reads `search` as the phone number or the name of a lead that does not exist yet. */
export function parseLeadSearch(search: string): Pick<SearchableLead, 'name' | 'phone'> {
  const text = search.trim();

  return PHONE_FRAGMENT_PATTERN.test(text) ? { name: '', phone: text } : { name: text, phone: '' };
}

/** Searches the same fields as the server, and reads a phone number in any notation. */
export function matchesLeadSearch({ name, phone, city }: SearchableLead, search: string): boolean {
  const terms = normalizePhone(search) ?? search.replace(/^\s*\+48|[,-]/g, ' ');

  return matchesSearch(`${name} ${phone} ${city}`, terms);
}
