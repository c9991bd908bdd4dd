import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/api/profile/hooks';
import { Card } from '@/ui/primitives/card';
import { Icon } from '@/ui/primitives/icon';
import { ListRow } from '@/ui/primitives/list-row';

/** Replaces the actions of a quote that the user cannot change. Staff make no quotes. */
export function CopyQuoteCard({ quoteId }: { quoteId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { role } = useProfile();

  if (role === 'staff') return null;

  return (
    <Card>
      <ListRow
        leading={<Icon name="content-copy" />}
        title={t('result.copy.action')}
        subtitle={t(`result.copy.hint.${role}`)}
        onPress={() => router.navigate(`/quotes/${quoteId}/copy`)}
      />
    </Card>
  );
}
