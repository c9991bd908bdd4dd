import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/http/api-error';
import { type CustomerDetails, useCreateCustomer } from '@/api/staff/customers';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import { buildCustomerValues, customerSchema } from '@/core/staff/customer-form';
import { useShowToast } from '@/ui/feedback/toast';
import { FormChips, FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { focusNextField } from '@/ui/forms/return-key';
import { TRANSLATED_ERROR_TYPE } from '@/ui/forms/use-field-error-text';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { Text } from '@/ui/primitives/text';

export function NewCustomerScreen(): ReactElement {
  const { t } = useTranslation();
  const { next, search = '' } = useLocalSearchParams<{ next?: 'ticket'; search?: string }>();
  const createCustomer = useCreateCustomer();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(customerSchema),
    mode: 'onTouched',
    defaultValues: buildCustomerValues(search),
  });
  const formSubmit = useFormSubmit(form, saveCustomer);

  // Autofill would offer the staff member's own details.
  const fieldProps = { control: form.control, autoComplete: 'off', isRequired: true } as const;

  async function saveCustomer(details: CustomerDetails): Promise<void> {
    try {
      const { id } = await createCustomer(details);

      showToast({ message: t('staff.newCustomer.saved') });
      router.replace(
        next === 'ticket' ? `/tickets/new?customerId=${id}` : `/staff/customers/${id}`,
      );
    } catch (error) {
      if (!hasErrorCode(error, 'email_taken')) throw error;

      const message = t('staff.newCustomer.emailTaken');
      form.setError('email', { type: TRANSLATED_ERROR_TYPE, message }, { shouldFocus: true });
    }
  }

  return (
    <Screen
      gap={16}
      header={<NavigationHeader title={t('staff.newCustomer.title')} />}
      footer={<SubmitButton label={t('staff.customers.add')} formSubmit={formSubmit} />}
    >
      <Text color="textMuted">{t('staff.newCustomer.subtitle')}</Text>
      <FormTextField
        {...inputPresets.name}
        {...fieldProps}
        {...focusNextField(form, 'phone')}
        name="full_name"
        label={t('staff.newCustomer.fullName')}
      />
      <FormTextField
        {...inputPresets.phone}
        {...fieldProps}
        {...focusNextField(form, 'email')}
        name="phone"
        label={t('staff.newCustomer.phone')}
      />
      <FormTextField
        {...inputPresets.email}
        {...fieldProps}
        name="email"
        label={t('staff.newCustomer.email')}
        hint={t('staff.newCustomer.emailHint')}
        returnKeyType="done"
      />
      <FormChips
        control={form.control}
        name="language"
        label={t('staff.newCustomer.language')}
        options={customerSchema.shape.language.options.map((value) => ({
          value,
          label: t(`common.languages.${value}`),
        }))}
      />
      <FormLeaveGuard control={form.control} />
    </Screen>
  );
}
