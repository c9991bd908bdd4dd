import { describeAnnualFigure, describePayback } from '@/components/quotes/texts/key-figures';
import { listTotals } from '@/components/quotes/texts/totals';
import type { QuoteSnapshot } from '@/core/quotes/types';
import type { Localizer } from '@/ui/i18n/localizer';

import { BRAND_NAME, describeDisclaimer, describeSystem, type Offer } from './offer';

function listFigureLines(snapshot: QuoteSnapshot, localizer: Localizer): string[] {
  if (snapshot.individual_design_reason) return [localizer.t('result.individualDesign.title')];

  return [
    ...listTotals(snapshot, localizer),
    describeAnnualFigure(snapshot, localizer),
    ...(snapshot.payback_years === null ? [] : [describePayback(snapshot, localizer)]),
  ].map(({ label, value }) => `${label}: ${value}`);
}

/** A few lines for a text message. */
export function buildOfferText(offer: Offer, localizer: Localizer): string {
  const { snapshot, salesperson, company } = offer;
  const phone = salesperson?.phone ?? company?.phone;
  const signature = [
    salesperson?.full_name,
    company?.name ?? BRAND_NAME,
    phone && localizer.formatPhone(phone),
  ];

  return [
    describeSystem(snapshot, localizer),
    ...listFigureLines(snapshot, localizer),
    '',
    describeDisclaimer(snapshot, localizer),
    signature.filter(Boolean).join(', '),
  ].join('\n');
}
