import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetQuoteStatus } from '@/api/leads/quote-hooks';
import { useProfile } from '@/api/profile/hooks';
import type { OpenQuote } from '@/api/quotes/open-quote';
import { ShareOfferSheet } from '@/components/offer/share-offer-sheet';
import { useShareOffer } from '@/components/offer/use-share-offer';
import { useRunAction } from '@/components/shared/use-run-action';
import { ConfirmSheet } from '@/ui/feedback/confirm-sheet';
import { Button } from '@/ui/primitives/button';

type SheetName = 'share' | 'markAsSent';

/** Shares the quote, then asks about a draft's status: no platform reports whether it was sent. */
export function SendOfferButton({ quote }: { quote: OpenQuote }): ReactElement {
  const { t } = useTranslation();
  const isSalesperson = useProfile().role === 'sales';
  const setStatus = useSetQuoteStatus(quote);
  const runAction = useRunAction();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const sharing = useShareOffer(quote, () => {
    if (isSalesperson && quote.status === 'draft') setOpenSheet('markAsSent');
  });

  // The share sheet reports its closing after the question has replaced it.
  function closeSheet(name: SheetName): void {
    setOpenSheet((currentName) => (currentName === name ? null : currentName));
  }

  function markAsSent(): Promise<void> {
    closeSheet('markAsSent');

    return runAction(() => setStatus('sent'), t('sales.status.changed'));
  }

  return (
    <>
      <Button label={t('offer.send')} onPress={() => setOpenSheet('share')} />
      <ShareOfferSheet
        {...sharing}
        isOpen={openSheet === 'share'}
        onClose={() => closeSheet('share')}
      />
      <ConfirmSheet
        isOpen={openSheet === 'markAsSent'}
        title={t('sales.markAsSent.title')}
        message={t('sales.markAsSent.message')}
        confirmLabel={t('sales.markAsSent.confirm')}
        cancelLabel={t('sales.markAsSent.cancel')}
        onConfirm={markAsSent}
        onClose={() => closeSheet('markAsSent')}
      />
    </>
  );
}
