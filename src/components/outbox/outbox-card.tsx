import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PendingEntity } from '@/api/outbox/pending-entities';
import { translateErrorCode } from '@/components/shared/error-message';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Button } from '@/ui/primitives/button';
import { Card, Divider } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { IconTile } from '@/ui/primitives/tile';

import { describeEntity } from './describe-entity';
import { SyncBadge } from './sync-badge';

type OutboxCardProps = {
  entity: PendingEntity;
  onRetry: () => Promise<void>;
  onDiscard: () => void;
};

export function OutboxCard({ entity, onRetry, onDiscard }: OutboxCardProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDayTime } = localizer;
  const { icon, title, details, href } = describeEntity(entity, localizer);
  const { sync } = entity;

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={icon} tone={sync.status === 'failed' ? 'danger' : 'neutral'} />}
        title={title}
        subtitle={details.join(' · ')}
        onPress={href ? () => router.push(href) : undefined}
      />
      <Row justify="space-between" gap={8} wrap>
        <SyncBadge sync={sync} />
        <Text variant="caption" color="textMuted">
          {formatDayTime(entity.enqueuedAt)}
        </Text>
      </Row>
      {sync.status === 'failed' && (
        <>
          <Divider />
          <Text>{translateErrorCode(t, sync.reason.code)}</Text>
          <Row gap={8} wrap>
            <Button label={t('common.retry')} size="small" onPress={onRetry} />
            <Button
              label={t('outbox.discard.action')}
              size="small"
              variant="secondary"
              onPress={onDiscard}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
