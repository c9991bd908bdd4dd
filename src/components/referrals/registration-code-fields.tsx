import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { registrationSchema } from '@/core/accounts/account-forms';
import { FormCheckbox, FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';

type Schema = typeof registrationSchema;

/** A friend's code on the registration form. Consent is asked for once a code is typed. */
export function RegistrationCodeFields({
  control,
}: {
  control: Control<z.input<Schema>, unknown, z.output<Schema>>;
}): ReactElement {
  const { t } = useTranslation();
  const code = useWatch({ control, name: 'referral_code' });

  return (
    <>
      <FormTextField
        {...inputPresets.code}
        control={control}
        name="referral_code"
        label={t('referrals.registration.code')}
        hint={t('referrals.registration.hint')}
        returnKeyType="done"
      />
      {code.trim() !== '' && (
        <FormCheckbox
          control={control}
          name="referral_consent"
          label={t('referrals.registration.consent')}
          isRequired
        />
      )}
    </>
  );
}
