import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/feedback/empty-state';
import { IconTile } from '@/ui/primitives/tile';

const PICTURE_SIZE = 104;

type QueueEmptyStateProps = { isSearching: boolean; isFiltered: boolean; onReset: () => void };

export function QueueEmptyState({
  isSearching,
  isFiltered,
  onReset,
}: QueueEmptyStateProps): ReactElement {
  const { t } = useTranslation();

  if (isSearching || isFiltered) {
    return (
      <EmptyState
        picture={<IconTile icon={isSearching ? 'magnify' : 'filter-variant'} size={PICTURE_SIZE} />}
        title={t(isSearching ? 'staff.noMatchTitle' : 'staff.queue.emptyFilterTitle')}
        message={t(isSearching ? 'staff.queue.noMatchMessage' : 'staff.queue.emptyFilterMessage')}
        action={{ label: t('staff.queue.showOpen'), onPress: onReset }}
      />
    );
  }

  return (
    <EmptyState
      picture={<IconTile icon="check-all" tone="success" size={PICTURE_SIZE} />}
      title={t('staff.queue.emptyTitle')}
      message={t('staff.queue.emptyMessage')}
      action={{
        label: t('staff.newTicket.title'),
        onPress: () => router.navigate('/staff/tickets/new'),
      }}
    />
  );
}
