import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useProfile, useUpdateProfile } from '@/api/profile/hooks';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import { profileDetailsSchema } from '@/core/accounts/account-forms';
import { useShowToast } from '@/ui/feedback/toast';
import { Field } from '@/ui/forms/field';
import { FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { focusNextField } from '@/ui/forms/return-key';
import { useLocalizer } from '@/ui/i18n/localizer';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { Text } from '@/ui/primitives/text';

export function DetailsScreen(): ReactElement {
  const { t, formatPhone } = useLocalizer();
  const profile = useProfile();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(profileDetailsSchema),
    defaultValues: { full_name: profile.full_name, phone: formatPhone(profile.phone) },
    mode: 'onTouched',
  });
  const formSubmit = useFormSubmit(form, async (details) => {
    await updateProfile(details);
    showToast({ message: t('profile.details.saved') });
    navigateBack();
  });

  return (
    <Screen
      gap={16}
      header={<NavigationHeader title={t('profile.details.title')} />}
      footer={<SubmitButton label={t('common.save')} formSubmit={formSubmit} />}
    >
      <FormTextField
        {...inputPresets.name}
        {...focusNextField(form, 'phone')}
        control={form.control}
        name="full_name"
        label={t('accounts.register.fullName')}
        isRequired
      />
      <FormTextField
        {...inputPresets.phone}
        control={form.control}
        name="phone"
        label={t('profile.phone')}
        isRequired
        returnKeyType="done"
        onSubmitEditing={formSubmit.submit}
      />
      <Field label={t('profile.email')} hint={t('profile.details.emailHint')}>
        <Text>{profile.email}</Text>
      </Field>
      <FormLeaveGuard control={form.control} />
    </Screen>
  );
}
