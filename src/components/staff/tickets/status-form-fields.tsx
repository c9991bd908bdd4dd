import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateTimeField } from '@/components/shared/date-time-field';
import { getWarsawDate } from '@/core/calendar';
import {
  listTargetStatuses,
  needsTechnician,
  type StatusFields,
  type StatusValues,
} from '@/core/staff/status-form';
import type { TicketStatus } from '@/core/tickets/types';
import { Banner } from '@/ui/feedback/banner';
import { FormChips, FormTextField } from '@/ui/forms/form-fields';

import { TechnicianField } from './technician-field';

type StatusFormFieldsProps = {
  control: Control<StatusValues, unknown, StatusFields>;
  currentStatus: TicketStatus;
  /** The status stays `scheduled`, so the form does not ask for one. */
  isRescheduling: boolean;
};

export function StatusFormFields({
  control,
  currentStatus,
  isRescheduling,
}: StatusFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const selectedStatus = useWatch({ control, name: 'status' });
  const options = listTargetStatuses(currentStatus).map((value) => ({
    value,
    label:
      value === currentStatus ? t('staff.status.newVisitTime') : t(`tickets.statuses.${value}`),
  }));
  // A change made elsewhere can take the selected status off the list.
  const status = options.find(({ value }) => value === selectedStatus)?.value;

  return (
    <>
      {!isRescheduling && options.length > 0 && (
        <FormChips
          control={control}
          name="status"
          label={t('staff.status.label')}
          isRequired
          options={options}
        />
      )}
      {status === 'resolved' && <Banner message={t('staff.status.resolvedHint')} />}
      {status === 'closed' && <Banner tone="warning" message={t('staff.status.closedHint')} />}
      {status === 'scheduled' && (
        <>
          <FormDateTimeField
            control={control}
            name="visit_date"
            mode="date"
            minDate={getWarsawDate(new Date())}
            label={t('staff.status.visitDate')}
            isRequired
          />
          <FormDateTimeField
            control={control}
            name="visit_time"
            mode="time"
            label={t('staff.status.visitTime')}
            isRequired
          />
        </>
      )}
      {status && needsTechnician(status) && <TechnicianField control={control} />}
      <FormTextField
        control={control}
        name="note"
        label={t('staff.status.note')}
        hint={t('staff.status.noteHint')}
        multiline
      />
    </>
  );
}
