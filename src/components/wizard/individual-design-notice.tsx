import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuoteSnapshot } from '@/core/quotes/types';
import { Banner } from '@/ui/feedback/banner';

/** Renders only when the answers cannot be priced from the catalog. */
export function IndividualDesignNotice({
  snapshot,
}: {
  snapshot: QuoteSnapshot | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const reason = snapshot?.individual_design_reason;
  if (!reason) return null;

  return (
    <Banner
      icon="pencil-ruler"
      title={t('result.individualDesign.title')}
      message={t(`result.individualDesign.reason.${reason}`)}
    />
  );
}
