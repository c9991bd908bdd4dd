import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { z } from 'zod';

import { useCreateReferral } from '@/api/referrals/hooks';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import { referralSchema } from '@/core/referrals/referral-form';
import { REFERRAL_POINTS } from '@/core/rewards/points';
import { useShowToast } from '@/ui/feedback/toast';
import { FormCheckbox, FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { focusNextField } from '@/ui/forms/return-key';
import { Illustration } from '@/ui/illustrations/illustration';
import { neighboursSvg } from '@/ui/illustrations/svg/neighbours';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Card } from '@/ui/primitives/card';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

import { ReferralCode } from './referral-code';

const PROMISE_TEXT_WIDTH = 140;

export function openReferralForm(): void {
  router.navigate('/refer');
}

export function ReferScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const createReferral = useCreateReferral();
  const form = useForm<z.input<typeof referralSchema>, unknown, z.output<typeof referralSchema>>({
    resolver: zodResolver(referralSchema),
    mode: 'onTouched',
    defaultValues: { friend_name: '', friend_phone: '', consent: false },
  });
  const { control } = form;

  async function sendReferral(values: z.output<typeof referralSchema>): Promise<void> {
    await createReferral(values);
    showToast({ message: t('referrals.form.sent') });
    router.dismissTo({ pathname: '/rewards', params: { section: 'referrals' } });
  }

  const formSubmit = useFormSubmit(form, sendReferral, {
    duplicate_referral: 'friend_phone',
    own_phone_number: 'friend_phone',
  });

  return (
    <Screen
      header={<NavigationHeader title={t('referrals.refer')} />}
      footer={<SubmitButton label={t('referrals.form.send')} formSubmit={formSubmit} />}
    >
      <ReferralPromise />
      <FormTextField
        {...inputPresets.name}
        {...focusNextField(form, 'friend_phone')}
        autoComplete="off"
        control={control}
        name="friend_name"
        label={t('referrals.form.name')}
        isRequired
      />
      <FormTextField
        {...inputPresets.phone}
        autoComplete="off"
        control={control}
        name="friend_phone"
        label={t('referrals.form.phone')}
        isRequired
        returnKeyType="done"
      />
      <FormCheckbox
        control={control}
        name="consent"
        label={t('referrals.form.consent')}
        isRequired
      />
      <Section title={t('referrals.code.title')}>
        <Card color="accent">
          <Text variant="caption" color="onAccent">
            {t('referrals.code.explanation')}
          </Text>
          <ReferralCode />
        </Card>
      </Section>
      <FormLeaveGuard control={control} />
    </Screen>
  );
}

function ReferralPromise(): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  return (
    <Card color="pvTint">
      <Row gap={4} justify="center" wrap>
        <Column
          gap={2}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: PROMISE_TEXT_WIDTH * fontScale }}
        >
          <Text variant="figure">{t('rewards.points', { count: REFERRAL_POINTS })}</Text>
          <Text variant="caption">{t('referrals.form.promise')}</Text>
        </Column>
        <Illustration svg={neighboursSvg} width={100} height={88} />
      </Row>
    </Card>
  );
}
