import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Installation } from '@/api/installations/queries';
import { EquipmentCard } from '@/components/installations/equipment-card';
import { InstallationGate } from '@/components/installations/installation-gate';
import { InstallationHero } from '@/components/installations/installation-hero';
import { getInstallationAddress } from '@/components/installations/installation-texts';
import { OfflineBanner } from '@/components/outbox/offline-banner';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Button } from '@/ui/primitives/button';
import { IconButton } from '@/ui/primitives/icon-button';

import { StaffDocumentsCard } from './staff-documents-card';

export function StaffInstallationScreen(): ReactElement {
  const { t } = useTranslation();

  function renderScreen(installation: Installation, refresh: () => Promise<unknown>): ReactElement {
    const { id } = installation;
    const editButton = (
      <IconButton
        icon="pencil-outline"
        accessibilityLabel={t('staff.installation.editTitle')}
        onPress={() => router.navigate(`/staff/installations/${id}/edit`)}
      />
    );

    return (
      <Screen
        header={<NavigationHeader title={t('staff.installation.title')} action={editButton} />}
        footer={
          <Button
            label={t('staff.documents.add')}
            icon="tray-arrow-up"
            onPress={() => router.navigate(`/staff/installations/${id}/new-document`)}
          />
        }
        onRefresh={refresh}
      >
        <OfflineBanner />
        <InstallationHero
          installation={installation}
          eyebrow={getInstallationAddress(installation)}
        />
        <Section title={t('service.documents.title')}>
          <StaffDocumentsCard installation={installation} />
        </Section>
        <Section title={t('service.equipment.title')}>
          <EquipmentCard equipment={installation.equipment} />
        </Section>
      </Screen>
    );
  }

  return <InstallationGate>{renderScreen}</InstallationGate>;
}
