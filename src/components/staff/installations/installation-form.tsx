import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateTimeField } from '@/components/shared/date-time-field';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import { addToDate } from '@/core/calendar';
import { QUOTE_TYPES } from '@/core/quotes/quote-types';
import {
  INSTALLATION_DATES,
  type InstallationFields,
  installationSchema,
  type InstallationValues,
} from '@/core/staff/installation-form';
import { FormChips, FormTextField } from '@/ui/forms/form-fields';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { focusNextField } from '@/ui/forms/return-key';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { ChipGroup } from '@/ui/primitives/chip';
import { Text } from '@/ui/primitives/text';

import { EquipmentFields } from './equipment-fields';
import { type Prefill, QuotePrefill } from './quote-prefill';

const WARRANTY_YEARS = [2, 5, 10];
const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

type InstallationFormProps = {
  title: string;
  /** For a new installation: the customer whose quotes can prefill it. */
  customer?: { id: string; full_name: string };
  defaultValues: InstallationValues;
  onSave: (fields: InstallationFields) => Promise<void>;
};

export function InstallationForm({
  title,
  customer,
  defaultValues,
  onSave,
}: InstallationFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(installationSchema),
    mode: 'onTouched',
    defaultValues,
  });
  const { control } = form;
  const formSubmit = useFormSubmit(form, onSave);
  const [installedOn, warrantyUntil, equipment] = useWatch({
    control,
    name: ['installed_on', 'warranty_until', 'equipment'],
  });

  function applyPrefill(prefill: Prefill): void {
    form.setValue('type', prefill.type, SET_OPTIONS);
    form.setValue('equipment', prefill.equipment, SET_OPTIONS);
  }

  return (
    <Screen
      gap={16}
      header={<NavigationHeader title={title} />}
      footer={<SubmitButton label={t('staff.installation.save')} formSubmit={formSubmit} />}
    >
      {customer && <Text variant="heading">{customer.full_name}</Text>}
      {customer && (
        <QuotePrefill
          customerId={customer.id}
          hasEquipment={equipment.length > 0}
          onPrefill={applyPrefill}
        />
      )}
      <FormChips
        control={control}
        name="type"
        label={t('staff.installation.type')}
        isRequired
        options={QUOTE_TYPES.map((value) => ({ value, label: t(`quotes.type.${value}.name`) }))}
      />
      <FormTextField
        {...focusNextField(form, 'city')}
        control={control}
        name="address"
        label={t('staff.installation.address')}
        isRequired
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="city"
        label={t('staff.installation.city')}
        isRequired
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <FormDateTimeField
        {...INSTALLATION_DATES}
        control={control}
        name="installed_on"
        mode="date"
        label={t('staff.installation.installedOn')}
        isRequired
      />
      <FormDateTimeField
        {...INSTALLATION_DATES}
        control={control}
        name="warranty_until"
        mode="date"
        label={t('staff.installation.warrantyUntil')}
        isRequired
      />
      <ChipGroup
        accessibilityLabel={t('staff.installation.warrantyPeriod')}
        layout="wrap"
        options={WARRANTY_YEARS.map((years) => ({
          value: addToDate(installedOn, { years }),
          label: t('staff.installation.years', { count: years }),
        }))}
        value={warrantyUntil}
        onChange={(date) => form.setValue('warranty_until', date, SET_OPTIONS)}
      />
      <EquipmentFields control={control} />
      <FormLeaveGuard control={control} />
    </Screen>
  );
}
