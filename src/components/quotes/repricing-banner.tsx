import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { haveTotalsChanged, recalculateQuote } from '@/core/quotes/calculate-quote';
import type { QuoteContext, QuoteSnapshot } from '@/core/quotes/types';
import { Banner } from '@/ui/feedback/banner';

type RepricingBannerProps = { snapshot: QuoteSnapshot; context: QuoteContext };

/** Warns that saving the form also applies today's catalog, if that changes the totals. */
export function RepricingBanner({ snapshot, context }: RepricingBannerProps): ReactElement | null {
  const { t } = useTranslation();

  if (!haveTotalsChanged(snapshot, recalculateQuote(snapshot, context))) return null;

  return <Banner tone="warning" icon="update" message={t('result.pricesChanged.alsoUpdated')} />;
}
