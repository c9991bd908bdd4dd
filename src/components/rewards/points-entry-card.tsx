import type { ReactElement } from 'react';

import type { PointsEntry } from '@/api/rewards/queries';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Card } from '@/ui/primitives/card';
import type { IconName } from '@/ui/primitives/icon';
import { ListRow } from '@/ui/primitives/list-row';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { IconTile } from '@/ui/primitives/tile';
import { useShouldStack } from '@/ui/theme/use-should-stack';

const ICONS: Record<PointsEntry['kind'], IconName> = {
  referral: 'account-heart-outline',
  redemption: 'gift-outline',
  refund: 'arrow-u-left-top',
};

export function PointsEntryCard({ entry }: { entry: PointsEntry }): ReactElement {
  const { t, language, formatDay, formatNumber } = useLocalizer();
  const shouldStack = useShouldStack();
  const isCredit = entry.points > 0;

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={ICONS[entry.kind]} tone={isCredit ? 'success' : 'neutral'} />}
        title={entry.reward_name?.[language] ?? entry.friend_name ?? t('referrals.deletedAccount')}
        subtitle={`${t(`rewards.history.kind.${entry.kind}`)} · ${formatDay(entry.created_at)}`}
        value={
          <Column gap={0} align={shouldStack ? 'flex-start' : 'flex-end'}>
            <Text variant="bodyStrong" color={isCredit ? 'success' : 'text'} isTabular>
              {(isCredit ? '+' : '') + formatNumber(entry.points)}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('rewards.history.balance', { points: formatNumber(entry.balance_after) })}
            </Text>
          </Column>
        }
      />
    </Card>
  );
}
