import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { isOutcomeUnknown } from '@/api/http/api-error';
import { useProfile } from '@/api/profile/hooks';
import { useRedemptionActions } from '@/api/rewards/hooks';
import type { Reward } from '@/api/rewards/queries';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import {
  type DeliveryAddressFields,
  deliveryAddressSchema,
  splitDeliveryAddress,
} from '@/core/rewards/delivery-address';
import { findRedeemBlocker } from '@/core/rewards/points';
import { useShowToast } from '@/ui/feedback/toast';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { useLocalizer } from '@/ui/i18n/localizer';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { PageTitle } from '@/ui/layout/page-title';
import { Screen } from '@/ui/layout/screen';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { ValueRow } from '@/ui/primitives/value-row';

import { AddressSection } from './address-section';
import { describeBlocker } from './reward-card';
import { RewardPicture } from './reward-picture';

type RedeemFormProps = { reward: Reward; lastAddress: string };

export function RedeemForm({ reward, lastAddress }: RedeemFormProps): ReactElement {
  const { t, language } = useLocalizer();
  const showToast = useShowToast();
  const pointsBalance = useProfile().points_balance;
  const { redeemReward } = useRedemptionActions();
  // One ID for every attempt, so that a retry after a lost response deducts once.
  const [id] = useState(randomUUID);
  const form = useForm<DeliveryAddressFields, unknown, string>({
    resolver: zodResolver(deliveryAddressSchema),
    mode: 'onTouched',
    // The last order can arrive after the form has opened.
    values: splitDeliveryAddress(lastAddress),
    resetOptions: { keepDirtyValues: true },
  });

  const formSubmit = useFormSubmit(form, async (address) => {
    await redeemReward({ id, reward_id: reward.id, points: reward.points_cost, address });
    showToast({ message: t('rewards.redeem.done') });
    router.replace(`/orders/${id}`);
  });

  // An unanswered attempt may itself have taken the points or the last item.
  const isUnanswered = formSubmit.isSubmitting || isOutcomeUnknown(formSubmit.error);
  const blocker = isUnanswered ? null : findRedeemBlocker(reward, pointsBalance);
  const cost = t('rewards.points', { count: reward.points_cost });

  return (
    <Screen
      header={<NavigationHeader title={t('rewards.redeem.title')} />}
      footer={
        blocker ? (
          <Button label={describeBlocker(t, blocker)} disabled onPress={formSubmit.submit} />
        ) : (
          <SubmitButton label={t('rewards.redeem.confirm', { cost })} formSubmit={formSubmit} />
        )
      }
    >
      <RewardPicture rewardId={reward.id} imageKey={reward.image_key} height={140} />
      <PageTitle title={reward.name[language]} subtitle={reward.description[language]} />
      <Card gap={6}>
        <ValueRow label={t('rewards.redeem.cost')} value={cost} />
        <ValueRow
          label={t('rewards.redeem.balance')}
          value={t('rewards.points', { count: pointsBalance })}
        />
      </Card>
      {blocker === null && <AddressSection form={form} />}
      <FormLeaveGuard control={form.control} />
    </Screen>
  );
}
