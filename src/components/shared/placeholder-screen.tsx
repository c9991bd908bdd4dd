import type { ReactElement } from 'react';

import { isErrorKind } from '@/api/http/api-error';
import { ErrorState } from '@/ui/feedback/error-state';
import { SkeletonList } from '@/ui/feedback/skeleton';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';

import { useErrorMessage } from './error-message';
import { NotFoundScreen } from './not-found-screen';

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
