import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/ui/primitives/tile';

import { EmptyState } from './empty-state';

type ErrorStateProps = { message?: string; onRetry: () => unknown };

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      picture={<IconTile icon="cloud-off-outline" tone="warning" size={104} />}
      title={t('common.loadFailed.title')}
      message={message ?? t('common.loadFailed.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
