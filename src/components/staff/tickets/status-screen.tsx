import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/http/api-error';
import { useRecentTechnicians } from '@/api/staff/recent-technicians';
import { useChangeStatus } from '@/api/tickets/hooks';
import type { TicketView } from '@/api/tickets/ticket-view';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import { TicketGate } from '@/components/tickets/detail/ticket-gate';
import { buildStatusSchema, buildStatusValues, type StatusFields } from '@/core/staff/status-form';
import { Banner } from '@/ui/feedback/banner';
import { useShowToast } from '@/ui/feedback/toast';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { PageTitle } from '@/ui/layout/page-title';
import { Screen } from '@/ui/layout/screen';

import { StatusFormFields } from './status-form-fields';

export function StatusScreen(): ReactElement {
  return <TicketGate>{({ ticket }) => <StatusForm ticket={ticket} />}</TicketGate>;
}

function StatusForm({ ticket }: { ticket: TicketView }): ReactElement {
  const { t } = useTranslation();
  const { intent } = useLocalSearchParams<{ intent?: 'reschedule' }>();
  const changeStatus = useChangeStatus(ticket.id);
  const { rememberTechnician } = useRecentTechnicians();
  const showToast = useShowToast();
  const isRescheduling = intent === 'reschedule' && ticket.status === 'scheduled';
  const [initialStatus] = useState(ticket.status);
  const [defaultValues] = useState(() => ({
    ...buildStatusValues(ticket, new Date()),
    ...(isRescheduling && { status: ticket.status }),
  }));
  const form = useForm({
    resolver: zodResolver(buildStatusSchema(ticket.status, defaultValues.technician_name)),
    defaultValues,
  });
  const formSubmit = useFormSubmit(form, saveStatus);

  const statusName = t(`tickets.statuses.${ticket.status}`);
  const isClosed = ticket.status === 'closed';
  // The form's own change reaches the cache just before the screen closes.
  const isStale = ticket.status !== initialStatus && !formSubmit.isSubmitting;

  async function saveStatus(fields: StatusFields): Promise<void> {
    await changeStatus({ ...fields, expected_status: ticket.status });
    if (fields.technician_name) rememberTechnician(fields.technician_name);

    showToast({
      message: t(
        fields.status === ticket.status ? 'staff.status.rescheduled' : 'staff.status.saved',
      ),
    });
    navigateBack();
  }

  const error = isStale && hasErrorCode(formSubmit.error, 'stale_status') ? null : formSubmit.error;
  const footer = (
    <>
      {isStale && (
        <Banner
          tone="warning"
          title={t('staff.status.staleTitle', { status: statusName })}
          message={t('staff.status.staleMessage')}
        />
      )}
      <SubmitButton label={t('staff.status.save')} formSubmit={{ ...formSubmit, error }} />
    </>
  );

  return (
    <Screen
      gap={16}
      header={<NavigationHeader title={t('staff.ticket.title', { number: ticket.number })} />}
      footer={
        isClosed ? <Banner tone="warning" message={t('staff.status.closedMessage')} /> : footer
      }
    >
      <PageTitle
        title={t(isRescheduling ? 'staff.ticket.reschedule' : 'staff.status.change')}
        subtitle={t('staff.status.current', { status: statusName })}
      />
      <StatusFormFields
        control={form.control}
        currentStatus={ticket.status}
        isRescheduling={isRescheduling}
      />
      <FormLeaveGuard control={form.control} />
    </Screen>
  );
}
