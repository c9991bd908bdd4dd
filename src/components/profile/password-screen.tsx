import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { hasErrorCode } from '@/api/http/api-error';
import { type PasswordChange, useProfile, useSetPassword } from '@/api/profile/hooks';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import { encodeFieldError } from '@/core/input/field-error';
import { currentPasswordField, newPasswordField } from '@/core/input/fields';
import { PASSWORD_LENGTH } from '@/core/limits';
import { useShowToast } from '@/ui/feedback/toast';
import { FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { focusNextField } from '@/ui/forms/return-key';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { Text } from '@/ui/primitives/text';

type PasswordValues = { current_password: string; new_password: string };

function buildPasswordSchema(needsCurrent: boolean): z.ZodType<PasswordChange, PasswordValues> {
  return z.object({
    current_password: needsCurrent ? currentPasswordField : z.string().transform(() => null),
    new_password: newPasswordField,
  });
}

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { via } = useLocalSearchParams<{ via?: 'link' }>();
  const profile = useProfile();
  const setPassword = useSetPassword();
  const showToast = useShowToast();
  const [needsCurrent, setNeedsCurrent] = useState(profile.has_password && via !== 'link');
  const form = useForm({
    resolver: zodResolver(buildPasswordSchema(needsCurrent)),
    mode: 'onTouched',
    defaultValues: { current_password: '', new_password: '' },
  });
  const formSubmit = useFormSubmit(form, savePassword, { wrong_password: 'current_password' });

  async function savePassword(change: PasswordChange): Promise<void> {
    try {
      await setPassword(change);
    } catch (error) {
      if (needsCurrent || !hasErrorCode(error, 'wrong_password')) {
        throw error;
      }

      // A link stands in for the current password only for a short time.
      setNeedsCurrent(true);
      form.setError('current_password', { message: encodeFieldError('required') });
      return;
    }

    showToast({ message: t('profile.password.saved') });
    navigateBack();
  }

  return (
    <Screen
      gap={16}
      header={<NavigationHeader title={t('profile.password.title')} />}
      footer={<SubmitButton label={t('profile.password.save')} formSubmit={formSubmit} />}
    >
      <Text color="textMuted">{t('profile.password.subtitle')}</Text>
      {needsCurrent && (
        <FormTextField
          {...inputPresets.currentPassword}
          {...focusNextField(form, 'new_password')}
          control={form.control}
          name="current_password"
          label={t('profile.password.current')}
          hint={t('profile.password.currentHint')}
          isRequired
        />
      )}
      <FormTextField
        {...inputPresets.newPassword}
        control={form.control}
        name="new_password"
        label={t('profile.password.new')}
        hint={t('accounts.passwordHint', { min: PASSWORD_LENGTH.min })}
        isRequired
        returnKeyType="done"
        onSubmitEditing={formSubmit.submit}
      />
      <FormLeaveGuard control={form.control} />
    </Screen>
  );
}
