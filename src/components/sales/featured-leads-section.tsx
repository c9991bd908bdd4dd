import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeads } from '@/api/leads/hooks';
import { LeadRow } from '@/components/leads/lead-row';
import { CallButton } from '@/components/shared/call-button';
import { selectFeaturedLeads } from '@/core/leads/featured-leads';
import { SkeletonList } from '@/ui/feedback/skeleton';
import { useNow } from '@/ui/i18n/now';
import { Section } from '@/ui/layout/section';
import { ListCard } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { Row } from '@/ui/primitives/stack';
import { IconTile } from '@/ui/primitives/tile';
import { Touchable } from '@/ui/primitives/touchable';

export function FeaturedLeadsSection(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { items, isLoading } = useLeads();

  return (
    <Section
      title={t('shell.tabs.leads')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/leads') }}
    >
      {isLoading ? (
        <SkeletonList heights={[76]} />
      ) : (
        <ListCard>
          {selectFeaturedLeads(items, now).map((lead) => (
            <Row key={lead.id} gap={8}>
              <Touchable onPress={() => router.navigate(`/leads/${lead.id}`)} style={{ flex: 1 }}>
                <LeadRow lead={lead} />
              </Touchable>
              <CallButton name={lead.name} phone={lead.phone} />
            </Row>
          ))}
          <ListRow
            leading={<IconTile icon="plus" />}
            title={t('leads.new')}
            onPress={() => router.navigate('/leads/new')}
          />
        </ListCard>
      )}
    </Section>
  );
}
