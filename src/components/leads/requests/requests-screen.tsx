import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeadFilter } from '@/api/leads/queries';
import { LeadList } from '@/components/leads/lead-list';
import { LeadRow } from '@/components/leads/lead-row';
import { useSearch } from '@/components/shared/use-search';
import { EmptyState } from '@/ui/feedback/empty-state';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { ScreenFrame } from '@/ui/layout/screen';
import { Badge } from '@/ui/primitives/badge';
import { Card } from '@/ui/primitives/card';
import { ChipGroup } from '@/ui/primitives/chip';
import { Icon } from '@/ui/primitives/icon';
import { IconTile } from '@/ui/primitives/tile';

const FILTERS: LeadFilter[] = ['unassigned', 'contact_requests', 'all'];

/** The staff's list of contact requests and leads. */
export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const searchState = useSearch();
  const [filter, setFilter] = useState<LeadFilter>('unassigned');

  const emptyAction =
    filter === 'all'
      ? { label: t('common.back'), onPress: navigateBack }
      : { label: t('leads.requests.showAll'), onPress: () => setFilter('all') };

  return (
    <ScreenFrame header={<NavigationHeader title={t('leads.requests.title')} />}>
      <LeadList
        searchState={searchState}
        filter={filter}
        controls={
          <ChipGroup
            accessibilityLabel={t('leads.requests.filterLabel')}
            options={FILTERS.map((value) => ({
              value,
              label: t(`leads.requests.filter.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        }
        renderLead={(lead) => (
          <Card onPress={() => router.navigate(`/requests/${lead.id}`)}>
            <LeadRow
              lead={lead}
              badge={
                lead.sales_name ? (
                  <Badge icon="account-tie-outline" label={lead.sales_name} />
                ) : (
                  <Badge tone="warning" label={t('leads.requests.unassigned')} />
                )
              }
              trailing={<Icon name="chevron-right" color="textMuted" />}
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            picture={<IconTile icon="account-check-outline" tone="success" size={104} />}
            title={t(`leads.requests.emptyTitle.${filter}`)}
            message={t('leads.requests.emptyMessage')}
            action={emptyAction}
          />
        }
      />
    </ScreenFrame>
  );
}
