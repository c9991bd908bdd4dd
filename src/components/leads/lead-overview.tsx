import type { ReactElement } from 'react';

import type { Lead } from '@/api/leads/queries';
import type { WithSync } from '@/api/outbox/pending-entities';
import { OfflineBanner } from '@/components/outbox/offline-banner';
import { SyncBadge } from '@/components/outbox/sync-badge';
import { translateErrorCode } from '@/components/shared/error-message';
import { useCallPhone } from '@/components/shared/use-call-phone';
import { useComposeMail } from '@/components/shared/use-compose-mail';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Card, ListCard } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { IconTile } from '@/ui/primitives/tile';

import { describeRequest } from './lead-row';

/** Who the lead is, how to reach them, and the notes. */
export function LeadOverview({ lead }: { lead: WithSync<Lead> }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate, formatPhone } = localizer;
  const callPhone = useCallPhone();
  const composeMail = useComposeMail();
  const { phone, email, sync } = lead;

  return (
    <>
      <OfflineBanner />
      <Card color="hero" size="hero">
        <Column gap={2}>
          <Text role="heading" variant="figure" color="onHero">
            {lead.name}
          </Text>
          {lead.city ? <Text color="onHero">{lead.city}</Text> : null}
          <Text variant="caption" color={lead.is_awaiting_contact ? 'accent' : 'onHeroMuted'}>
            {lead.is_awaiting_contact
              ? describeRequest(lead, localizer)
              : t('leads.addedOn', { date: formatDate(lead.created_at) })}
          </Text>
        </Column>
        {sync.status !== 'synced' && (
          <Row gap={8} wrap>
            <SyncBadge sync={sync} />
            {sync.status === 'failed' && (
              <Text variant="caption" color="onHero">
                {translateErrorCode(t, sync.reason.code)}
              </Text>
            )}
          </Row>
        )}
      </Card>
      <ListCard>
        <ListRow
          leading={<IconTile icon="phone-outline" tone="success" />}
          title={t('leads.call')}
          subtitle={formatPhone(phone)}
          trailing={false}
          onPress={() => callPhone(phone)}
        />
        {email && (
          <ListRow
            leading={<IconTile icon="email-outline" tone="info" />}
            title={t('leads.writeMail')}
            subtitle={email}
            trailing={false}
            onPress={() => composeMail(email)}
          />
        )}
        {lead.notes !== '' && (
          <Column gap={2}>
            <Text variant="caption" color="textMuted">
              {t('leads.field.notes')}
            </Text>
            <Text selectable>{lead.notes}</Text>
          </Column>
        )}
      </ListCard>
    </>
  );
}
