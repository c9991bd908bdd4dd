import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/api/profile/hooks';
import { openReferralForm } from '@/components/referrals/refer-screen';
import { REFERRAL_POINTS } from '@/core/rewards/points';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';

/** The balance on Home. */
export function PointsCard(): ReactElement {
  const { t } = useTranslation();
  const pointsBalance = useProfile().points_balance;

  return (
    <Card color="hero" size="hero">
      <Row gap={8} justify="space-between" wrap>
        <Touchable onPress={() => router.navigate('/rewards')} style={{ flexShrink: 1 }}>
          <Text variant="figure" color="onHero">
            {t('rewards.points', { count: pointsBalance })}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {t('rewards.home.earn', { points: REFERRAL_POINTS })}
          </Text>
        </Touchable>
        <Button
          label={t('rewards.home.refer')}
          variant="accent"
          size="small"
          onPress={openReferralForm}
        />
      </Row>
    </Card>
  );
}
