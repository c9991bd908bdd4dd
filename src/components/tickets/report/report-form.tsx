import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PickedMedia } from '@/api/device/media-picker';
import type { Installation } from '@/api/installations/queries';
import { useProfile } from '@/api/profile/hooks';
import { useSubmitReport } from '@/api/tickets/hooks';
import {
  getInstallationAddress,
  getInstallationTitle,
} from '@/components/installations/installation-texts';
import { EmergencyBanner } from '@/components/service/emergency-banner';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import {
  MIN_DESCRIPTION_LENGTH,
  isUrgent,
  type Report,
  reportSchema,
  TICKET_CATEGORIES,
} from '@/core/tickets/report';
import type { TicketCategory } from '@/core/tickets/types';
import { playSuccessHaptic } from '@/ui/feedback/haptics';
import { FormChips, FormChoiceCards, FormTextField } from '@/ui/forms/form-fields';
import { LeaveGuard } from '@/ui/forms/leave-guard';
import { Screen } from '@/ui/layout/screen';

import { AttachmentField } from './attachment-field';
import { useReportDraft } from './use-report-draft';

const FIELD_GAP = 20;

type ReportFormProps = {
  header: ReactNode;
  installations: Installation[];
  initialInstallationId: string | undefined;
  initialCategory?: TicketCategory;
};

export function ReportForm({
  header,
  installations,
  initialInstallationId,
  initialCategory,
}: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const isCustomer = useProfile().role === 'customer';
  const submitReport = useSubmitReport();
  const [files, setFiles] = useState<PickedMedia[]>([]);
  const [isPicking, setIsPicking] = useState(false);

  const form = useForm<Report, unknown, Report>({
    resolver: zodResolver(reportSchema),
    mode: 'onTouched',
    defaultValues: {
      installation_id: initialInstallationId,
      category: initialCategory,
      description: '',
    },
  });
  const { control } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const category = useWatch({ control, name: 'category' });

  useReportDraft(form, installations);

  async function sendReport({ installation_id, ...report }: Report): Promise<void> {
    const installation = installations.find(({ id }) => id === installation_id);

    if (!installation) {
      throw new Error(`installation_id ${installation_id} is not one of the offered installations`);
    }

    const ticketId = await submitReport({ ...report, installation, files });

    playSuccessHaptic();
    router.replace(`/tickets/${ticketId}`);
  }

  const formSubmit = useFormSubmit(form, sendReport);

  return (
    <Screen
      header={header}
      gap={FIELD_GAP}
      footer={
        <SubmitButton
          label={t('tickets.report.submit')}
          formSubmit={{ ...formSubmit, isSubmitting: formSubmit.isSubmitting || isPicking }}
        />
      }
    >
      <FormChoiceCards
        control={control}
        name="installation_id"
        label={t('tickets.report.installation')}
        layout="list"
        isRequired
        options={installations.map((installation) => ({
          value: installation.id,
          label: getInstallationTitle(installation, t),
          description: getInstallationAddress(installation),
        }))}
      />
      <FormChips
        control={control}
        name="category"
        label={t('tickets.report.category')}
        isRequired
        options={TICKET_CATEGORIES.map((value) => ({
          value,
          label: t(`tickets.categories.${value}`),
        }))}
      />
      {isCustomer && isUrgent(category) && <EmergencyBanner />}
      <FormTextField
        control={control}
        name="description"
        label={t('tickets.report.description')}
        placeholder={t('tickets.report.descriptionPlaceholder')}
        hint={t('tickets.report.descriptionHint', { min: MIN_DESCRIPTION_LENGTH })}
        isRequired
        multiline
      />
      <AttachmentField
        files={files}
        onChange={setFiles}
        isPicking={isPicking}
        onPickingChange={setIsPicking}
      />
      <LeaveGuard isEnabled={(isDirty || files.length > 0) && !isSubmitting} />
    </Screen>
  );
}
