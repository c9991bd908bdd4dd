import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketCategory } from '@/core/tickets/types';
import { Button } from '@/ui/primitives/button';

/** What the report form preselects. */
export type ReportParams = { installationId?: string; category?: TicketCategory };

export function openReportForm(params: ReportParams = {}): void {
  router.navigate({ pathname: '/tickets/new', params });
}

export function ReportButton(params: ReportParams): ReactElement {
  const { t } = useTranslation();

  return (
    <Button
      label={t('tickets.report.title')}
      icon="alert-circle-outline"
      onPress={() => openReportForm(params)}
    />
  );
}
