import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '@/api/catalog';
import { useInstallations } from '@/api/installations/hooks';
import { InstallationsPlaceholder } from '@/components/service/installations-placeholder';
import { CallButton } from '@/components/shared/call-button';
import type { ReportParams } from '@/components/tickets/report-button';
import { TICKET_CATEGORIES } from '@/core/tickets/report';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';

import { ReportForm } from './report-form';

export function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { installationId, category } = useLocalSearchParams<ReportParams>();
  const installations = useInstallations();
  const company = useCatalog().data?.company;
  const { items } = installations;

  const header = (
    <NavigationHeader
      title={t('tickets.report.title')}
      action={
        company && <CallButton name={t('tickets.thread.staff')} phone={company.emergency_phone} />
      }
    />
  );

  if (items.length === 0) {
    return (
      <Screen header={header}>
        <InstallationsPlaceholder installations={installations} />
      </Screen>
    );
  }

  const preselected = items.find(({ id }) => items.length === 1 || id === installationId);

  return (
    <ReportForm
      header={header}
      installations={items}
      initialInstallationId={preselected?.id}
      initialCategory={TICKET_CATEGORIES.find((value) => value === category)}
    />
  );
}
