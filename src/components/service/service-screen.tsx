import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInstallations } from '@/api/installations/hooks';
import type { Installation } from '@/api/installations/queries';
import { useTickets } from '@/api/tickets/hooks';
import { useRefreshAll } from '@/api/use-refresh-all';
import { DocumentsCard } from '@/components/installations/documents-card';
import { InstallationHero } from '@/components/installations/installation-hero';
import { InstallationRow, openInstallation } from '@/components/installations/installation-row';
import { getInstallationAddress } from '@/components/installations/installation-texts';
import { OfflineBanner } from '@/components/outbox/offline-banner';
import { ReportButton } from '@/components/tickets/report-button';
import { TicketCard } from '@/components/tickets/ticket-card';
import { PageTitle } from '@/ui/layout/page-title';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { ListCard } from '@/ui/primitives/card';
import { Touchable } from '@/ui/primitives/touchable';

import { InstallationsPlaceholder } from './installations-placeholder';

const RECENT_TICKET_COUNT = 2;
const RECENT_DOCUMENT_COUNT = 3;

function RecentTicketsSection(): ReactElement | null {
  const { t } = useTranslation();
  const { items } = useTickets();

  if (items.length === 0) return null;

  return (
    <Section
      title={t('tickets.list.title')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/tickets') }}
    >
      {items.slice(0, RECENT_TICKET_COUNT).map((ticket) => (
        <TicketCard key={ticket.id} ticket={ticket} />
      ))}
    </Section>
  );
}

type ServiceContentProps = { installation: Installation; otherInstallations: Installation[] };

function ServiceContent({ installation, otherInstallations }: ServiceContentProps): ReactElement {
  const { t } = useTranslation();
  const hasOthers = otherInstallations.length > 0;
  const hasDocuments = installation.documents.length > 0;
  const openDetails = (): void => openInstallation(installation.id);

  return (
    <>
      <Touchable accessibilityHint={t('service.installation.openHint')} onPress={openDetails}>
        <InstallationHero
          installation={installation}
          eyebrow={
            hasOthers ? getInstallationAddress(installation) : t('service.installation.title')
          }
        />
      </Touchable>
      <ReportButton />
      <RecentTicketsSection />
      <Section
        title={t('service.documents.title')}
        action={hasDocuments ? { label: t('common.seeAll'), onPress: openDetails } : undefined}
      >
        <DocumentsCard
          installationId={installation.id}
          documents={installation.documents.slice(0, RECENT_DOCUMENT_COUNT)}
        />
      </Section>
      {hasOthers && (
        <Section title={t('service.installation.others')}>
          <ListCard>
            {otherInstallations.map((other) => (
              <InstallationRow key={other.id} installation={other} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

export function ServiceScreen(): ReactElement {
  const { t } = useTranslation();
  const refreshAll = useRefreshAll();
  const installations = useInstallations();
  const [installation, ...otherInstallations] = installations.items;

  return (
    <Screen onRefresh={refreshAll}>
      <PageTitle title={t('shell.tabs.service')} />
      <OfflineBanner />
      {installation ? (
        <ServiceContent installation={installation} otherInstallations={otherInstallations} />
      ) : (
        <InstallationsPlaceholder installations={installations} />
      )}
    </Screen>
  );
}
