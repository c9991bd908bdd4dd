import type { ReactElement } from 'react';

import type { Redemption, RedemptionStatus } from '@/api/rewards/queries';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Badge } from '@/ui/primitives/badge';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import type { Tone } from '@/ui/theme/tokens';

import { RewardPicture } from './reward-picture';

const PICTURE_SIZE = 56;

const TONES: Record<RedemptionStatus, Tone> = {
  pending: 'warning',
  shipped: 'success',
  cancelled: 'neutral',
};

export function RedemptionRow({ redemption }: { redemption: Redemption }): ReactElement {
  const { t, language, formatDay } = useLocalizer();
  const { status, points, created_at } = redemption;

  return (
    <Row>
      <RewardPicture
        rewardId={redemption.reward_id}
        imageKey={redemption.reward_image_key}
        width={PICTURE_SIZE}
        height={PICTURE_SIZE}
      />
      <Row gap={6} justify="space-between" wrap fill>
        <Column gap={0} style={{ flexShrink: 1 }}>
          <Text variant="bodyStrong">{redemption.reward_name[language]}</Text>
          <Text variant="caption" color="textMuted">
            {`${t('rewards.points', { count: points })} · ${formatDay(created_at)}`}
          </Text>
        </Column>
        <Badge label={t(`rewards.order.status.${status}`)} tone={TONES[status]} />
      </Row>
    </Row>
  );
}
