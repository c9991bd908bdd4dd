import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetQuoteStatus } from '@/api/leads/quote-hooks';
import type { OpenQuote } from '@/api/quotes/open-quote';
import { useRunAction } from '@/components/shared/use-run-action';
import { Sheet } from '@/ui/feedback/sheet';
import { ChoiceCards } from '@/ui/forms/choice-cards';
import { Badge } from '@/ui/primitives/badge';
import { Icon } from '@/ui/primitives/icon';
import { Row } from '@/ui/primitives/stack';
import { Touchable } from '@/ui/primitives/touchable';
import { sizes, type Tone } from '@/ui/theme/tokens';

type QuoteStatus = OpenQuote['status'];

const STATUSES: QuoteStatus[] = ['draft', 'sent', 'accepted', 'lost'];

const STATUS_TONES: Record<QuoteStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  accepted: 'success',
  lost: 'danger',
};

/** A customer sees the status as the progress of their contact request. */
export const REQUEST_TONES: Record<QuoteStatus, Tone> = {
  draft: 'success',
  sent: 'info',
  accepted: 'success',
  lost: 'neutral',
};

export function RequestProgressBadge({ status }: { status: QuoteStatus }): ReactElement {
  const { t } = useTranslation();

  return <Badge tone={REQUEST_TONES[status]} label={t(`sales.request.progress.${status}.badge`)} />;
}

export function QuoteStatusBadge({ status }: { status: QuoteStatus }): ReactElement {
  const { t } = useTranslation();

  return <Badge tone={STATUS_TONES[status]} label={t(`sales.status.${status}.name`)} />;
}

/** Shows the status, and changes it in a sheet. */
export function QuoteStatusButton({ quote }: { quote: OpenQuote }): ReactElement {
  const { t } = useTranslation();
  const setStatus = useSetQuoteStatus(quote);
  const runAction = useRunAction();
  const [isChoosing, setIsChoosing] = useState(false);

  function chooseStatus(status: QuoteStatus): void {
    setIsChoosing(false);
    void runAction(() => setStatus(status), t('sales.status.changed'));
  }

  return (
    <>
      <Touchable
        aria-label={`${t('sales.status.title')}: ${t(`sales.status.${quote.status}.name`)}`}
        onPress={() => setIsChoosing(true)}
      >
        <Row gap={0} style={{ minHeight: sizes.touchTarget }}>
          <QuoteStatusBadge status={quote.status} />
          <Icon name="chevron-down" color="textMuted" />
        </Row>
      </Touchable>
      <Sheet
        isOpen={isChoosing}
        title={t('sales.status.title')}
        onClose={() => setIsChoosing(false)}
      >
        <ChoiceCards
          accessibilityLabel={t('sales.status.title')}
          layout="list"
          options={STATUSES.map((value) => ({
            value,
            label: t(`sales.status.${value}.name`),
            description: t(`sales.status.${value}.description`),
          }))}
          value={quote.status}
          onChange={chooseStatus}
        />
      </Sheet>
    </>
  );
}
