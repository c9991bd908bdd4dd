import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/api/profile/hooks';
import type { OpenQuote } from '@/api/quotes/open-quote';
import { ShareOfferSheet } from '@/components/offer/share-offer-sheet';
import { useShareOffer } from '@/components/offer/use-share-offer';
import { OfflineBanner } from '@/components/outbox/offline-banner';
import { QuoteGate } from '@/components/quotes/quote-gate';
import { ContactRequestBanner } from '@/components/sales/contact-request-banner';
import { QuoteLeadBar } from '@/components/sales/quote-lead-bar';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { IconButton } from '@/ui/primitives/icon-button';

import { AssumptionsSection } from './assumptions-section';
import { CopyQuoteCard } from './copy-quote-card';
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
  const isCustomer = useProfile().role === 'customer';
  const sharing = useShareOffer(quote);
  const [isSharing, setIsSharing] = useState(false);

  const { snapshot } = quote;
  const designReason = snapshot.individual_design_reason;

  useCloseFinishedWizard(quote.saved !== null);

  return (
    <Screen
      header={
        <NavigationHeader
          title={t(`quotes.type.${snapshot.type}.resultTitle`)}
          action={
            <IconButton
              icon="share-variant-outline"
              accessibilityLabel={t('offer.share.title')}
              onPress={() => setIsSharing(true)}
            />
          }
        />
      }
      footer={<ResultFooter quote={quote} onExportPdf={sharing.sharePdf} />}
    >
      <OfflineBanner />
      {isCustomer ? <ContactRequestBanner quote={quote} /> : <QuoteLeadBar quote={quote} />}
      <PricesChangedBanner quote={quote} />
      {designReason ? (
        <IndividualDesignHero snapshot={snapshot} reason={designReason} />
      ) : (
        <PricedSections quote={quote} />
      )}
      <AssumptionsSection snapshot={snapshot} />
      {quote.isEditable ? <QuoteActions quote={quote} /> : <CopyQuoteCard quoteId={quote.id} />}
      <ShareOfferSheet {...sharing} isOpen={isSharing} onClose={() => setIsSharing(false)} />
    </Screen>
  );
}
