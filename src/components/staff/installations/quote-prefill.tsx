import { type ReactElement, useState } from 'react';

import { SYNCED } from '@/api/outbox/item';
import { useCustomerQuotes, useFetchQuote } from '@/api/staff/customers';
import { QuoteRow } from '@/components/quotes/quote-row';
import { useRunAction } from '@/components/shared/use-run-action';
import { RecordList } from '@/components/staff/customers/record-list';
import type { InstallationValues } from '@/core/staff/installation-form';
import { Banner } from '@/ui/feedback/banner';
import { Sheet } from '@/ui/feedback/sheet';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Card } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { IconTile } from '@/ui/primitives/tile';

import { listQuoteEquipment } from './quote-equipment';

export type Prefill = Pick<InstallationValues, 'type' | 'equipment'>;

type QuotePrefillProps = {
  customerId: string;
  hasEquipment: boolean;
  onPrefill: (prefill: Prefill) => void;
};

/** Offers the customer's priced quotes, and renders nothing if there are none. */
export function QuotePrefill({
  customerId,
  hasEquipment,
  onPrefill,
}: QuotePrefillProps): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const quotes = useCustomerQuotes(customerId);
  const fetchQuote = useFetchQuote();
  const runAction = useRunAction();
  const [isChoosing, setIsChoosing] = useState(false);
  const pricedQuotes = quotes.items.filter((quote) => !quote.needs_individual_design);

  async function applyQuote(id: string): Promise<void> {
    setIsChoosing(false);
    const { snapshot } = await fetchQuote(id);

    onPrefill({ type: snapshot.type, equipment: listQuoteEquipment(snapshot.items, localizer) });
  }

  if (pricedQuotes.length === 0) return null;

  return (
    <>
      <Card>
        <ListRow
          leading={<IconTile icon="file-import-outline" tone="success" />}
          title={t('staff.installation.fromQuote')}
          subtitle={t('staff.installation.fromQuoteHint')}
          onPress={() => setIsChoosing(true)}
        />
      </Card>
      <Sheet
        isOpen={isChoosing}
        title={t('staff.installation.chooseQuote')}
        onClose={() => setIsChoosing(false)}
      >
        {hasEquipment && (
          <Banner tone="warning" message={t('staff.installation.replacesEquipment')} />
        )}
        <RecordList
          list={{ ...quotes, items: pricedQuotes }}
          emptyMessage={t('staff.customer.noQuotes')}
          renderRow={(quote) => (
            <QuoteRow
              quote={{ ...quote, sync: SYNCED }}
              onPress={() =>
                runAction(() => applyQuote(quote.id), t('staff.installation.prefilled'))
              }
            />
          )}
        />
      </Sheet>
    </>
  );
}
