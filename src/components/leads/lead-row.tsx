import type { ReactElement, ReactNode } from 'react';

import type { Lead } from '@/api/leads/queries';
import type { WithSync } from '@/api/outbox/pending-entities';
import { SyncBadge } from '@/components/outbox/sync-badge';
import { useLocalizer, type Localizer } from '@/ui/i18n/localizer';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Avatar } from '@/ui/primitives/tile';

export function describeRequest(lead: Lead, { t, formatElapsed }: Localizer): string {
  return `${t('leads.askedForContact')} · ${formatElapsed(lead.created_at)}`;
}

type LeadRowProps = { lead: WithSync<Lead>; badge?: ReactNode; trailing?: ReactNode };

export function LeadRow({ lead, badge, trailing }: LeadRowProps): ReactElement {
  const localizer = useLocalizer();
  const details = [lead.city, localizer.formatPhone(lead.phone)].filter(Boolean).join(' · ');

  return (
    <Row>
      <Avatar name={lead.name} />
      <Column gap={0} fill>
        <Text variant="bodyStrong">{lead.name}</Text>
        <Text variant="caption" color="textMuted">
          {lead.is_awaiting_contact ? describeRequest(lead, localizer) : details}
        </Text>
        {(badge || lead.sync.status !== 'synced') && (
          <Row gap={6} wrap style={{ paddingTop: 6 }}>
            {badge}
            <SyncBadge sync={lead.sync} />
          </Row>
        )}
      </Column>
      {trailing}
    </Row>
  );
}
