import { type ReactElement, useState } from 'react';

import { useChangeStatus } from '@/api/tickets/hooks';
import type { TicketView } from '@/api/tickets/ticket-view';
import { useRunAction } from '@/components/shared/use-run-action';
import { openReportForm } from '@/components/tickets/report-button';
import { canReopen } from '@/core/tickets/status';
import { ConfirmSheet } from '@/ui/feedback/confirm-sheet';
import { useLocalizer } from '@/ui/i18n/localizer';
import { useNow } from '@/ui/i18n/now';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

/** Lets the customer close a resolved ticket, or reopen it in time. */
export function ResolutionCard({ ticket }: { ticket: TicketView }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const now = useNow();
  const changeStatus = useChangeStatus(ticket.id);
  const runAction = useRunAction();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const reopenUntil = canReopen(ticket, now) ? ticket.reopen_until : null;

  function reopenTicket(): Promise<void> {
    return runAction(
      () => changeStatus({ expected_status: 'resolved', status: 'assigned' }),
      t('tickets.resolution.reopened'),
    );
  }

  function reportAgain(): void {
    openReportForm({ installationId: ticket.installation_id, category: ticket.category });
  }

  function closeTicket(): Promise<void> {
    setIsConfirmingClose(false);
    return runAction(
      () => changeStatus({ expected_status: 'resolved', status: 'closed' }),
      t('tickets.resolution.closed'),
    );
  }

  return (
    <Card gap={8}>
      <Column gap={2} style={{ paddingBottom: 4 }}>
        <Text role="heading" variant="heading">
          {t('tickets.resolution.title')}
        </Text>
        <Text color="textMuted">
          {reopenUntil === null
            ? t('tickets.resolution.periodEnded')
            : t('tickets.resolution.reopenUntil', { date: formatDate(reopenUntil) })}
        </Text>
      </Column>
      <Button
        label={t('tickets.resolution.close')}
        size="small"
        onPress={() => setIsConfirmingClose(true)}
      />
      <Button
        label={t(
          reopenUntil === null ? 'tickets.resolution.reportAgain' : 'tickets.resolution.reopen',
        )}
        size="small"
        variant="secondary"
        onPress={reopenUntil === null ? reportAgain : reopenTicket}
      />
      <ConfirmSheet
        isOpen={isConfirmingClose}
        title={t('tickets.resolution.confirmTitle')}
        message={t('tickets.resolution.confirmMessage')}
        confirmLabel={t('tickets.resolution.confirm')}
        onConfirm={closeTicket}
        onClose={() => setIsConfirmingClose(false)}
      />
    </Card>
  );
}
