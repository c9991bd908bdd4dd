import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeads } from '@/api/leads/hooks';
import type { Lead, LeadFilter } from '@/api/leads/queries';
import type { WithSync } from '@/api/outbox/pending-entities';
import { OfflineBanner } from '@/components/outbox/offline-banner';
import type { SearchState } from '@/components/shared/use-search';
import { EmptyState } from '@/ui/feedback/empty-state';
import { SearchField } from '@/ui/forms/search-field';
import { PagedList } from '@/ui/layout/paged-list';
import { IconTile } from '@/ui/primitives/tile';

type LeadListProps = {
  searchState: SearchState;
  filter?: LeadFilter;
  hiddenIds?: string[];
  title?: ReactNode;
  /** Shown under the search field, such as filters. */
  controls?: ReactNode;
  renderLead: (lead: WithSync<Lead>) => ReactElement;
  /** Shown when the list is empty without a search. */
  emptyState: ReactElement;
};

/** A searchable list of leads. */
export function LeadList({
  searchState,
  filter = 'all',
  hiddenIds = [],
  title,
  controls,
  renderLead,
  emptyState,
}: LeadListProps): ReactElement {
  const { t } = useTranslation();
  const { searchText, setSearchText, search } = searchState;
  const leads = useLeads({ filter, search });

  const noMatchState = (
    <EmptyState
      picture={<IconTile icon="account-search-outline" size={104} />}
      title={t('leads.noMatch.title')}
      message={t('leads.noMatch.message')}
      action={{ label: t('leads.noMatch.action'), onPress: () => setSearchText('') }}
    />
  );

  return (
    <PagedList
      query={{ ...leads, items: leads.items.filter(({ id }) => !hiddenIds.includes(id)) }}
      renderItem={renderLead}
      header={
        <>
          {title}
          <OfflineBanner />
          <SearchField
            placeholder={t('leads.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {controls}
        </>
      }
      emptyState={search ? noMatchState : emptyState}
    />
  );
}

export function NoLeadsState({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      picture={<IconTile icon="account-multiple-plus-outline" tone="success" size={104} />}
      title={t('leads.empty.title')}
      message={t('leads.empty.message')}
      action={{ label: t('leads.empty.action'), onPress: onCreate }}
    />
  );
}
