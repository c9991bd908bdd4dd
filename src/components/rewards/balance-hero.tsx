import type { ReactElement } from 'react';

import { openReferralForm } from '@/components/referrals/refer-screen';
import { ReferralCode } from '@/components/referrals/referral-code';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

export function BalanceHero({ pointsBalance }: { pointsBalance: number }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const balance = formatNumber(pointsBalance);

  return (
    <Card color="accent" size="hero">
      <Row gap={6} justify="space-between" wrap>
        <Column accessible role="group" aria-label={`${t('rewards.balance')}: ${balance}`} gap={0}>
          <Text variant="caption" color="onAccent">
            {t('rewards.balance')}
          </Text>
          <Text variant="display" color="onAccent">
            {balance}
          </Text>
        </Column>
        <Button
          label={t('referrals.refer')}
          variant="onAccent"
          size="small"
          onPress={openReferralForm}
        />
      </Row>
      <ReferralCode />
    </Card>
  );
}
