import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportButton } from '@/components/tickets/report-button';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';

import { DocumentsCard } from './documents-card';
import { EquipmentCard } from './equipment-card';
import { InstallationGate } from './installation-gate';
import { InstallationHero } from './installation-hero';
import { getInstallationAddress } from './installation-texts';

export function InstallationScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <InstallationGate>
      {(installation, refresh) => (
        <Screen
          header={<NavigationHeader title={t('service.installation.title')} />}
          footer={<ReportButton installationId={installation.id} />}
          onRefresh={refresh}
        >
          <InstallationHero
            installation={installation}
            eyebrow={getInstallationAddress(installation)}
          />
          <Section title={t('service.equipment.title')}>
            <EquipmentCard equipment={installation.equipment} />
          </Section>
          <Section title={t('service.documents.title')}>
            <DocumentsCard installationId={installation.id} documents={installation.documents} />
          </Section>
        </Screen>
      )}
    </InstallationGate>
  );
}
