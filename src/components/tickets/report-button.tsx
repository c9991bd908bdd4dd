import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/primitives/button';

export function openReportForm(installationId?: string): void {
  router.navigate({ pathname: '/tickets/new', params: { installationId } });
}

export function ReportButton({ installationId }: { installationId?: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <Button
      label={t('tickets.report.title')}
      icon="alert-circle-outline"
      onPress={() => openReportForm(installationId)}
    />
  );
}
