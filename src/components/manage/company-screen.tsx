import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useCatalogActions, useCurrentCatalog } from '@/api/manage/catalog';
import type { Company } from '@/core/catalog/types';
import { companySchema, toCompanyValues } from '@/core/manage/settings-forms';
import { FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { focusNextField } from '@/ui/forms/return-key';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/primitives/text';

import { EditorScreen } from './parts/editor-screen';
import { FormLocalizedFields } from './parts/fields';
import { RecordGate } from './parts/record-gate';

const CONTACT_FIELDS = [
  { name: 'phone', preset: inputPresets.phone, nextName: 'emergency_phone' },
  { name: 'emergency_phone', preset: inputPresets.phone, nextName: 'email' },
  { name: 'email', preset: inputPresets.email, nextName: 'service_email' },
  { name: 'service_email', preset: inputPresets.email, nextName: 'privacy_notice.pl' },
] as const;

export function CompanyScreen(): ReactElement {
  return (
    <RecordGate query={useCurrentCatalog()}>
      {(catalog) => <CompanyForm company={catalog.company} />}
    </RecordGate>
  );
}

function CompanyForm({ company }: { company: Company | null }): ReactElement {
  const { t, formatPhone } = useLocalizer();
  const { saveCompany } = useCatalogActions();
  const form = useForm({
    resolver: zodResolver(companySchema),
    defaultValues: toCompanyValues(company, formatPhone),
    mode: 'onTouched',
  });
  const { control } = form;

  return (
    <EditorScreen title={t('manage.company.title')} form={form} onSave={saveCompany}>
      <Text color="textMuted">{t('manage.company.explanation')}</Text>
      <FormTextField
        {...focusNextField(form, 'address')}
        control={control}
        name="name"
        label={t('manage.company.name')}
        isRequired
      />
      <FormTextField
        {...focusNextField(form, 'tax_id')}
        control={control}
        name="address"
        label={t('manage.company.address')}
        isRequired
      />
      <FormTextField
        {...inputPresets.code}
        {...focusNextField(form, 'phone')}
        control={control}
        name="tax_id"
        label={t('manage.company.taxId')}
        isRequired
      />
      <Section title={t('manage.company.contact')}>
        {CONTACT_FIELDS.map(({ name, preset, nextName }) => (
          <FormTextField
            key={name}
            {...preset}
            {...focusNextField(form, nextName)}
            control={control}
            name={name}
            label={t(`manage.company.${name}.label`)}
            hint={t(`manage.company.${name}.hint`)}
            isRequired
          />
        ))}
      </Section>
      <Section title={t('privacy.notice.title')}>
        <FormLocalizedFields
          control={control}
          names={['privacy_notice.pl', 'privacy_notice.en']}
          label={t('manage.company.notice')}
          hint={t('manage.company.noticeHint')}
          isRequired
          multiline
        />
      </Section>
    </EditorScreen>
  );
}
