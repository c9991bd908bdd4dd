import type { ReactElement } from 'react';

import { useContactRequestState } from '@/api/leads/quote-hooks';
import { useProfile } from '@/api/profile/hooks';
import type { OpenQuote } from '@/api/quotes/open-quote';
import { isRefusedAsLocked } from '@/api/quotes/quote-lock';
import { translateErrorCode } from '@/components/shared/error-message';
import { Banner } from '@/ui/feedback/banner';
import { useLocalizer } from '@/ui/i18n/localizer';

import { REQUEST_TONES } from './quote-status';

/** Tells the customer where their contact request is. Renders nothing without one. */
export function ContactRequestBanner({ quote }: { quote: OpenQuote }): ReactElement | null {
  const { t, formatPhone } = useLocalizer();
  const { phone } = useProfile();
  const state = useContactRequestState(quote);

  // The screen shows the refused content, to which the adviser's status does not apply.
  if (quote.saved && isRefusedAsLocked(quote.saved.sync)) {
    return (
      <Banner
        tone="danger"
        title={t('sales.request.changeRefused')}
        message={t('errors.codes.quote_locked')}
      />
    );
  }

  switch (state?.status) {
    case undefined:
      return null;
    case 'synced':
      return (
        <Banner
          tone={REQUEST_TONES[quote.status]}
          title={t(`sales.request.progress.${quote.status}.title`)}
          message={t(`sales.request.progress.${quote.status}.message`, {
            phone: formatPhone(phone),
          })}
        />
      );
    case 'pending':
      return <Banner icon="clock-outline" message={t('sales.request.pending')} />;
    case 'failed':
      return (
        <Banner
          tone="danger"
          title={t('sales.request.failed')}
          message={translateErrorCode(t, state.reason.code)}
        />
      );
  }
}
