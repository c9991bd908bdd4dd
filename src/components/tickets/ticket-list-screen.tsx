import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTickets } from '@/api/tickets/hooks';
import { OfflineBanner } from '@/components/outbox/offline-banner';
import { EmptyState } from '@/ui/feedback/empty-state';
import { IllustrationTile } from '@/ui/illustrations/illustration';
import { serviceSvg } from '@/ui/illustrations/svg/service';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { PagedList } from '@/ui/layout/paged-list';
import { ScreenFrame } from '@/ui/layout/screen';
import { IconButton } from '@/ui/primitives/icon-button';

import { openReportForm } from './report-button';
import { TicketCard } from './ticket-card';

export function TicketListScreen(): ReactElement {
  const { t } = useTranslation();
  const tickets = useTickets();
  const reportAction = { label: t('tickets.report.title'), onPress: () => openReportForm() };

  const reportButton = (
    <IconButton
      icon="plus"
      variant="primary"
      accessibilityLabel={reportAction.label}
      onPress={reportAction.onPress}
    />
  );

  return (
    <ScreenFrame
      header={<NavigationHeader title={t('tickets.list.title')} action={reportButton} />}
    >
      <PagedList
        query={tickets}
        renderItem={(ticket) => <TicketCard ticket={ticket} />}
        header={<OfflineBanner />}
        emptyState={
          <EmptyState
            picture={<IllustrationTile svg={serviceSvg} color="acTint" size="large" />}
            title={t('tickets.list.emptyTitle')}
            message={t('tickets.list.emptyMessage')}
            action={reportAction}
          />
        }
      />
    </ScreenFrame>
  );
}
