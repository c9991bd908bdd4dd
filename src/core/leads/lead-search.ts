import { normalizePhone } from '@/core/input/phone';
import { matchesSearch } from '@/core/input/search';

type SearchableLead = {
  name: string;
  phone: string;
  city: string;
};

/** Searches the same fields as the server, and reads a phone number in any notation. */
export function matchesLeadSearch({ name, phone, city }: SearchableLead, search: string): boolean {
  const terms = normalizePhone(search) ?? search.replace(/^\s*\+48|[,-]/g, ' ');

  return matchesSearch(`${name} ${phone} ${city}`, terms);
}
