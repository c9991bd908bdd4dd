import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { LeadPayload } from '@/api/leads/outbox-resources';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import { leadFormSchema } from '@/core/leads/lead-form';
import { FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { focusNextField } from '@/ui/forms/return-key';
import { useLocalizer } from '@/ui/i18n/localizer';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';

const BLANK_LEAD: LeadPayload = { name: '', phone: '', email: null, city: '', notes: '' };

type LeadFormProps = {
  title: string;
  submitLabel: string;
  lead?: LeadPayload;
  onSubmit: (lead: LeadPayload) => Promise<void>;
};

/** Autofill is off: it would offer the salesperson's own details. */
export function LeadForm({
  title,
  submitLabel,
  lead = BLANK_LEAD,
  onSubmit,
}: LeadFormProps): ReactElement {
  const { t, formatPhone } = useLocalizer();
  const { name, phone, email, city, notes } = lead;
  const form = useForm({
    resolver: zodResolver(leadFormSchema),
    defaultValues: { name, phone: formatPhone(phone), email: email ?? '', city, notes },
    mode: 'onTouched',
  });
  const formSubmit = useFormSubmit(form, onSubmit);
  const { control } = form;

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
