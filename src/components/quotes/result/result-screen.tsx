import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenQuote } from '@/api/quotes/open-quote';
import { OfflineBanner } from '@/components/outbox/offline-banner';
import { QuoteGate } from '@/components/quotes/quote-gate';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';

import { AssumptionsSection } from './assumptions-section';
import { IndividualDesignHero } from './individual-design-hero';
import { PricedSections } from './priced-sections';
import { PricesChangedBanner } from './prices-changed-banner';
import { QuoteActions } from './quote-actions';
import { ResultFooter } from './result-footer';
import { useCloseFinishedWizard } from './use-close-finished-wizard';

export function ResultScreen(): ReactElement {
  return <QuoteGate>{(quote) => <Result quote={quote} />}</QuoteGate>;
}

function Result({ quote }: { quote: OpenQuote }): ReactElement {
  const { t } = useTranslation();
  const { snapshot } = quote;
  const designReason = snapshot.individual_design_reason;

  useCloseFinishedWizard(quote.saved !== null);

  return (
    <Screen
      header={<NavigationHeader title={t(`quotes.type.${snapshot.type}.resultTitle`)} />}
      footer={quote.isOwn && <ResultFooter quote={quote} />}
    >
      <OfflineBanner />
      <PricesChangedBanner quote={quote} />
      {designReason ? (
        <IndividualDesignHero snapshot={snapshot} reason={designReason} />
      ) : (
        <PricedSections quote={quote} />
      )}
      <AssumptionsSection snapshot={snapshot} />
      {quote.isOwn && <QuoteActions quote={quote} />}
    </Screen>
  );
}
