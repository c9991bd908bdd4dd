import { summarizeSystem } from '@/components/quotes/texts/summary';
import type { Catalog } from '@/core/catalog/types';
import type { QuoteSnapshot } from '@/core/quotes/types';
import type { Localizer } from '@/ui/i18n/localizer';

/** A quote with the people whom its PDF and its text summary name. */
export type Offer = {
  snapshot: QuoteSnapshot;
  recipient: { name: string; city: string | null } | null;
  salesperson: { full_name: string; phone: string; email: string } | null;
  company: Catalog['company'];
};

export const BRAND_NAME = 'Promyk';

// A longer name would push the date out of the 60 characters that a file name keeps.
const FILE_NAME_RECIPIENT_LENGTH = 26;

/** Such as "Heat pump · 11.5 kW · 150 m²". */
export function describeSystem(snapshot: QuoteSnapshot, localizer: Localizer): string {
  return `${localizer.t(`quotes.type.${snapshot.type}.name`)} · ${summarizeSystem(snapshot, localizer)}`;
}

export function describeDisclaimer(snapshot: QuoteSnapshot, { t, formatDate }: Localizer): string {
  return t('result.assumptions.disclaimer', { date: formatDate(snapshot.catalog_date) });
}

/** Such as "Quote Heat pump Ewa Nowak 2027-01-10.pdf". */
export function buildOfferFileName({ snapshot, recipient }: Offer, { t }: Localizer): string {
  const parts = [
    t('offer.title'),
    t(`quotes.type.${snapshot.type}.name`),
    recipient && [...recipient.name].slice(0, FILE_NAME_RECIPIENT_LENGTH).join('').trim(),
    snapshot.calculated_on,
  ];

  return `${parts.filter(Boolean).join(' ')}.pdf`;
}
