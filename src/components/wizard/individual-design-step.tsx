import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuoteTypePicture } from '@/components/quotes/quote-visuals';
import type { QuoteSnapshot } from '@/core/quotes/types';
import { EmptyState } from '@/ui/feedback/empty-state';

/** Takes the place of an equipment step when the catalog has nothing to choose from. */
export function IndividualDesignStep({
  snapshot,
}: {
  snapshot: QuoteSnapshot | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!snapshot?.individual_design_reason) return null;

  return (
    <EmptyState
      picture={<QuoteTypePicture type={snapshot.type} size="large" />}
      title={t('result.individualDesign.title')}
      message={t(`result.individualDesign.reason.${snapshot.individual_design_reason}`)}
    />
  );
}
