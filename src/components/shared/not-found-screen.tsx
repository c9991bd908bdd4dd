import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/feedback/empty-state';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { IconTile } from '@/ui/primitives/tile';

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
