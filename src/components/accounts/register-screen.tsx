import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { useAuth } from '@/api/session/auth';
import { RegistrationCodeFields } from '@/components/referrals/registration-code-fields';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import { registrationSchema } from '@/core/accounts/account-forms';
import { PASSWORD_LENGTH } from '@/core/limits';
import { FormChoiceCards, FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { focusNextField } from '@/ui/forms/return-key';
import { useLocalizer } from '@/ui/i18n/localizer';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { PageTitle } from '@/ui/layout/page-title';
import { Screen } from '@/ui/layout/screen';
import { Button } from '@/ui/primitives/button';

type RegistrationValues = z.input<typeof registrationSchema>;

const EMPTY_REGISTRATION: RegistrationValues = {
  role: 'customer',
  invite_code: '',
  full_name: '',
  phone: '',
  email: '',
  password: '',
  referral_code: '',
  referral_consent: false,
};

export function RegisterScreen(): ReactElement {
  const { t, language } = useLocalizer();
  const { register } = useAuth();
  const form = useForm<RegistrationValues, unknown, z.output<typeof registrationSchema>>({
    resolver: zodResolver(registrationSchema),
    mode: 'onTouched',
    defaultValues: EMPTY_REGISTRATION,
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const formSubmit = useFormSubmit(form, (values) => register({ ...values, language }), {
    email_taken: 'email',
    invalid_invite: 'invite_code',
    invalid_referral_code: 'referral_code',
  });

  return (
    <Screen
      header={<NavigationHeader />}
      footer={<SubmitButton label={t('accounts.register.action')} formSubmit={formSubmit} />}
    >
      <PageTitle title={t('accounts.register.title')} subtitle={t('accounts.register.subtitle')} />
      <FormChoiceCards
        control={control}
        name="role"
        label={t('accounts.register.role')}
        isRequired
        options={[
          {
            value: 'customer',
            icon: 'home-outline',
            label: t('accounts.register.customer'),
            description: t('accounts.register.customerDescription'),
          },
          {
            value: 'sales',
            icon: 'briefcase-outline',
            label: t('accounts.register.sales'),
            description: t('accounts.register.salesDescription'),
          },
        ]}
      />
      {role === 'sales' && (
        <FormTextField
          {...inputPresets.code}
          {...focusNextField(form, 'full_name')}
          control={control}
          name="invite_code"
          label={t('accounts.register.inviteCode')}
          hint={t('accounts.register.inviteCodeHint')}
          isRequired
        />
      )}
      <FormTextField
        {...inputPresets.name}
        {...focusNextField(form, 'phone')}
        control={control}
        name="full_name"
        label={t('accounts.register.fullName')}
        isRequired
      />
      <FormTextField
        {...inputPresets.phone}
        {...focusNextField(form, 'email')}
        control={control}
        name="phone"
        label={t('accounts.register.phone')}
        isRequired
      />
      <FormTextField
        {...inputPresets.email}
        {...focusNextField(form, 'password')}
        control={control}
        name="email"
        label={t('accounts.email')}
        isRequired
      />
      <FormTextField
        {...inputPresets.newPassword}
        control={control}
        name="password"
        label={t('accounts.password')}
        hint={t('accounts.passwordHint', { min: PASSWORD_LENGTH.min })}
        isRequired
        returnKeyType="go"
        onSubmitEditing={formSubmit.submit}
      />
      {role === 'customer' && <RegistrationCodeFields control={control} />}
      <Button
        label={t('privacy.notice.open')}
        icon="shield-check-outline"
        variant="text"
        size="small"
        onPress={() => router.navigate('/privacy')}
      />
      <Button
        label={t('accounts.register.hasAccount')}
        variant="text"
        size="small"
        onPress={() =>
          router.navigate({ pathname: '/sign-in', params: { email: form.getValues('email') } })
        }
      />
      <FormLeaveGuard control={control} />
    </Screen>
  );
}
