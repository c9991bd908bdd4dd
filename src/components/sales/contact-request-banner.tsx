import type { ReactElement } from 'react';

import { useContactRequestState } from '@/api/leads/quote-hooks';
import { useProfile } from '@/api/profile/hooks';
import type { OpenQuote } from '@/api/quotes/open-quote';
import { translateErrorCode } from '@/components/shared/error-message';
import { Banner } from '@/ui/feedback/banner';
import { useLocalizer } from '@/ui/i18n/localizer';

/** Tells the customer where their contact request is. Renders nothing without one. */
export function ContactRequestBanner({ quote }: { quote: OpenQuote }): ReactElement | null {
  const { t, formatPhone } = useLocalizer();
  const { phone } = useProfile();
  const state = useContactRequestState(quote);

  switch (state?.status) {
    case undefined:
      return null;
    case 'synced':
      return (
        <Banner
          tone="success"
          title={t('sales.request.received')}
          message={t('sales.request.receivedMessage', { phone: formatPhone(phone) })}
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
