import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import type { LeadPayload } from '@/api/leads/outbox-resources';
import type { Lead } from '@/api/leads/queries';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import { normalizePhone } from '@/core/input/phone';
import { leadFormSchema } from '@/core/leads/lead-form';
import { parseLeadSearch } from '@/core/leads/lead-search';
import { FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { focusNextField } from '@/ui/forms/return-key';
import { useLocalizer } from '@/ui/i18n/localizer';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';

import { DuplicatePhoneBanner } from './duplicate-phone-banner';

type LeadFormProps = {
  title: string;
  submitLabel: string;
  lead?: Lead;
  /** What the user searched for before adding a lead. It fills in the name or the phone. */
  search?: string;
  onSubmit: (lead: LeadPayload) => Promise<void>;
};

/** Autofill is off: it would offer the salesperson's own details. */
export function LeadForm({
  title,
  submitLabel,
  lead,
  search = '',
  onSubmit,
}: LeadFormProps): ReactElement {
  const { t, formatPhone } = useLocalizer();
  const { name, phone } = lead
    ? { ...lead, phone: formatPhone(lead.phone) }
    : parseLeadSearch(search);
  const form = useForm({
    resolver: zodResolver(leadFormSchema),
    defaultValues: {
      name,
      phone,
      email: lead?.email ?? '',
      city: lead?.city ?? '',
      notes: lead?.notes ?? '',
    },
    mode: 'onTouched',
  });
  const formSubmit = useFormSubmit(form, onSubmit);
  const { control } = form;

  const enteredPhone = normalizePhone(useWatch({ control, name: 'phone' }));
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  // A new lead is among the stored ones before this screen closes, and would match itself.
  const isLeaving = isSubmitting || isSubmitSuccessful;

  return (
    <Screen
      gap={16}
      header={<NavigationHeader title={title} />}
      footer={<SubmitButton label={submitLabel} formSubmit={formSubmit} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('leads.field.name')}
        isRequired
        {...inputPresets.name}
        {...focusNextField(form, 'phone')}
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('leads.field.phone')}
        isRequired
        {...inputPresets.phone}
        {...focusNextField(form, 'email')}
        autoComplete="off"
      />
      {enteredPhone && !isLeaving && (
        <DuplicatePhoneBanner phone={enteredPhone} editedLeadId={lead?.id} />
      )}
      <FormTextField
        control={control}
        name="email"
        label={t('leads.field.email')}
        {...inputPresets.email}
        {...focusNextField(form, 'city')}
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="city"
        label={t('leads.field.city')}
        autoCapitalize="words"
        {...focusNextField(form, 'notes')}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('leads.field.notes')}
        hint={t('leads.field.notesHint')}
        multiline
      />
      <FormLeaveGuard control={control} />
    </Screen>
  );
}
