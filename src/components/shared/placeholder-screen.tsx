import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isErrorKind } from '@/api/http/api-error';
import { EmptyState } from '@/ui/feedback/empty-state';
import { ErrorState } from '@/ui/feedback/error-state';
import { SkeletonList } from '@/ui/feedback/skeleton';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { IconTile } from '@/ui/primitives/tile';

import { useErrorMessage } from './error-message';

const DETAIL_BLOCK_HEIGHTS = [190, 96, 210];

type PlaceholderScreenProps = { isLoading: boolean; error: unknown; onRetry: () => unknown };

/** Stands in for a pushed screen without its record: loading, failed, or gone. */
export function PlaceholderScreen({
  isLoading,
  error,
  onRetry,
}: PlaceholderScreenProps): ReactElement {
  const getErrorMessage = useErrorMessage();

  if (!isLoading && (!error || isErrorKind(error, 'refused'))) return <NotFoundScreen />;

  return (
    <Screen header={<NavigationHeader />}>
      {isLoading ? (
        <SkeletonList heights={DETAIL_BLOCK_HEIGHTS} />
      ) : (
        <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />
      )}
    </Screen>
  );
}

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<NavigationHeader />}>
      <EmptyState
        picture={<IconTile icon="map-marker-question-outline" size={104} />}
        title={t('shell.notFound.title')}
        message={t('shell.notFound.message')}
        action={{ label: t('shell.notFound.action'), onPress: navigateBack }}
      />
    </Screen>
  );
}
