import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { useAllPendingEntities, useOutboxActions } from '@/api/outbox/hooks';
import { useRunAction } from '@/components/shared/use-run-action';
import { Banner } from '@/ui/feedback/banner';
import { ConfirmSheet } from '@/ui/feedback/confirm-sheet';
import { EmptyState } from '@/ui/feedback/empty-state';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { PagedList } from '@/ui/layout/paged-list';
import { ScreenFrame } from '@/ui/layout/screen';
import { IconTile } from '@/ui/primitives/tile';

import { OutboxCard } from './outbox-card';

// The outbox is on the phone, so it never loads, fails or has a second page.
const LOADED_LIST = {
  isLoading: false,
  error: null,
  isRefreshing: false,
  isFetchingNextPage: false,
  fetchNextPage: () => undefined,
};

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const entities = useAllPendingEntities();
  const { sendNow, retry, discard } = useOutboxActions();
  const runAction = useRunAction();
  const [discardedKey, setDiscardedKey] = useState<string | null>(null);

  const items = entities.map((entity) => ({ id: entity.key, entity }));
  const hasPending = entities.some((entity) => entity.sync.status === 'pending');

  async function confirmDiscard(): Promise<void> {
    if (discardedKey !== null) {
      await runAction(() => discard(discardedKey));
    }

    setDiscardedKey(null);
  }

  return (
    <ScreenFrame header={<NavigationHeader title={t('outbox.title')} />}>
      <PagedList
        query={{ ...LOADED_LIST, items, refresh: sendNow }}
        header={
          hasPending && (
            <Banner
              tone={isOnline ? 'info' : 'warning'}
              icon={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'}
              title={isOnline ? undefined : t('outbox.offline')}
              message={t('outbox.explanation')}
              action={{ label: t('outbox.sendNow'), onPress: sendNow }}
            />
          )
        }
        renderItem={({ entity }) => (
          <OutboxCard
            entity={entity}
            onRetry={() => runAction(() => retry(entity.key))}
            onDiscard={() => setDiscardedKey(entity.key)}
          />
        )}
        emptyState={
          <EmptyState
            picture={<IconTile icon="cloud-check-outline" tone="success" size={104} />}
            title={t('outbox.empty.title')}
            message={t('outbox.empty.message')}
            action={{ label: t('outbox.empty.action'), onPress: navigateBack }}
          />
        }
      />
      <ConfirmSheet
        isOpen={discardedKey !== null}
        title={t('outbox.discard.title')}
        message={t('outbox.discard.message')}
        confirmLabel={t('outbox.discard.action')}
        isDestructive
        onConfirm={confirmDiscard}
        onClose={() => setDiscardedKey(null)}
      />
    </ScreenFrame>
  );
}
