import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DeliveryAddressFields } from '@/core/rewards/delivery-address';
import { FormTextField } from '@/ui/forms/form-fields';
import { focusNextField } from '@/ui/forms/return-key';
import { Section } from '@/ui/layout/section';
import { Grid } from '@/ui/primitives/grid';

type AddressSectionProps = { form: UseFormReturn<DeliveryAddressFields, unknown, string> };

export function AddressSection({ form }: AddressSectionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('rewards.redeem.address')}>
      <FormTextField
        {...focusNextField(form, 'postalCode')}
        control={form.control}
        name="street"
        label={t('rewards.redeem.street')}
        autoComplete="street-address"
        autoCorrect={false}
        isRequired
      />
      <Grid>
        <FormTextField
          {...focusNextField(form, 'city')}
          control={form.control}
          name="postalCode"
          label={t('rewards.redeem.postalCode')}
          inputMode="numeric"
          autoComplete="postal-code"
          isRequired
        />
        <FormTextField
          control={form.control}
          name="city"
          label={t('rewards.redeem.city')}
          autoComplete="postal-address-locality"
          textContentType="addressCity"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          isRequired
        />
      </Grid>
    </Section>
  );
}
