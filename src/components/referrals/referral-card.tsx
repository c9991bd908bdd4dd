import type { ReactElement } from 'react';

import type { Referral } from '@/api/referrals/hooks';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Card } from '@/ui/primitives/card';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

import { ReferralStatusBadge } from './referral-status-badge';

export function ReferralCard({ referral }: { referral: Referral }): ReactElement {
  const { t, formatDay, formatPhone } = useLocalizer();
  const { friend_name, friend_phone, source, status, points_awarded, created_at } = referral;
  const origin = source === 'code' ? t('referrals.usedCode') : formatPhone(friend_phone ?? '');

  return (
    <Card gap={6}>
      <Row align="flex-start">
        <Column gap={0} fill>
          <Text variant="bodyStrong">{friend_name ?? t('referrals.deletedAccount')}</Text>
          <Text variant="caption" color="textMuted">
            {[origin, formatDay(created_at)].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <ReferralStatusBadge status={status} />
      </Row>
      <Text variant="caption" color={status === 'contracted' ? 'success' : 'text'}>
        {t(`referrals.progress.${status}`, {
          points: t('rewards.points', { count: points_awarded }),
        })}
      </Text>
    </Card>
  );
}
