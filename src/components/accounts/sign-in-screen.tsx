import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAuth } from '@/api/session/auth';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import { signInSchema } from '@/core/accounts/account-forms';
import { FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { focusNextField } from '@/ui/forms/return-key';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { PageTitle } from '@/ui/layout/page-title';
import { Screen } from '@/ui/layout/screen';
import { Card } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { IconTile } from '@/ui/primitives/tile';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { signIn } = useAuth();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    mode: 'onTouched',
    defaultValues: { email, password: '' },
  });
  const formSubmit = useFormSubmit(form, signIn, { invalid_credentials: 'password' });

  function openLinkRequest(): void {
    router.navigate({ pathname: '/request-link', params: { email: form.getValues('email') } });
  }

  return (
    <Screen
      gap={16}
      header={<NavigationHeader />}
      footer={<SubmitButton label={t('accounts.signIn.action')} formSubmit={formSubmit} />}
    >
      <PageTitle title={t('accounts.signIn.title')} subtitle={t('accounts.signIn.subtitle')} />
      <FormTextField
        {...inputPresets.email}
        {...focusNextField(form, 'password')}
        control={form.control}
        name="email"
        label={t('accounts.email')}
        isRequired
      />
      <FormTextField
        {...inputPresets.currentPassword}
        control={form.control}
        name="password"
        label={t('accounts.password')}
        isRequired
        returnKeyType="go"
        onSubmitEditing={formSubmit.submit}
      />
      <Card>
        <ListRow
          leading={<IconTile icon="email-fast-outline" tone="success" />}
          title={t('accounts.signIn.forgotPassword')}
          subtitle={t('accounts.signIn.useLink')}
          onPress={openLinkRequest}
        />
      </Card>
    </Screen>
  );
}
