import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAuth } from '@/api/session/auth';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import { linkRequestSchema } from '@/core/accounts/account-forms';
import { FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { PageTitle } from '@/ui/layout/page-title';
import { Screen } from '@/ui/layout/screen';

import { CheckMail } from './check-mail';

export function RequestLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { requestLink } = useAuth();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(linkRequestSchema),
    mode: 'onTouched',
    defaultValues: { email },
  });
  const formSubmit = useFormSubmit(form, async (values) => {
    await requestLink(values.email);
    setSentTo(values.email);
  });

  if (sentTo !== null) {
    return <CheckMail email={sentTo} onChangeEmail={() => setSentTo(null)} />;
  }

  return (
    <Screen
      gap={16}
      header={<NavigationHeader />}
      footer={<SubmitButton label={t('accounts.requestLink.action')} formSubmit={formSubmit} />}
    >
      <PageTitle
        title={t('accounts.requestLink.title')}
        subtitle={t('accounts.requestLink.subtitle')}
      />
      <FormTextField
        {...inputPresets.email}
        control={form.control}
        name="email"
        label={t('accounts.email')}
        isRequired
        returnKeyType="send"
        onSubmitEditing={formSubmit.submit}
      />
    </Screen>
  );
}
