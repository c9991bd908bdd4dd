import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Sheet } from '@/ui/feedback/sheet';
import { ListCard } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { IconTile } from '@/ui/primitives/tile';
import { useSingleFlight } from '@/ui/primitives/use-single-flight';
import { useColors } from '@/ui/theme/theme';

import type { OfferSharing } from './use-share-offer';

type ShareOfferSheetProps = OfferSharing & { isOpen: boolean; onClose: () => void };

export function ShareOfferSheet({
  isOpen,
  sharePdf,
  shareSummary,
  onClose,
}: ShareOfferSheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const pdf = useSingleFlight(() => sharePdf().then(onClose));
  const summary = useSingleFlight(() => shareSummary().then(onClose));

  return (
    <Sheet isOpen={isOpen} title={t('offer.share.title')} onClose={onClose}>
      <ListCard>
        <ListRow
          leading={<IconTile icon="file-document-outline" tone="success" />}
          title={t('offer.share.pdf')}
          subtitle={t('offer.share.pdfHint')}
          trailing={pdf.isRunning ? <ActivityIndicator color={colors.text} aria-hidden /> : null}
          onPress={pdf.run}
        />
        <ListRow
          leading={<IconTile icon="message-text-outline" tone="info" />}
          title={t('offer.share.summary')}
          subtitle={t('offer.share.summaryHint')}
          onPress={summary.run}
        />
      </ListCard>
    </Sheet>
  );
}
