import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SyncState } from '@/api/outbox/item';
import { Badge } from '@/ui/primitives/badge';

/** Renders nothing for a row that the server already has. */
export function SyncBadge({ sync }: { sync: SyncState }): ReactElement | null {
  const { t } = useTranslation();

  switch (sync.status) {
    case 'synced':
      return null;
    case 'pending':
      return <Badge tone="warning" icon="clock-outline" label={t('outbox.pending')} />;
    case 'failed':
      return <Badge tone="danger" icon="alert-circle-outline" label={t('outbox.failed')} />;
  }
}
