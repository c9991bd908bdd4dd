import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteLead } from '@/api/leads/hooks';
import { useSearch } from '@/components/shared/use-search';
import { useUndoableDelete } from '@/components/shared/use-undoable-delete';
import { DeletableCard } from '@/ui/layout/deletable-card';
import { PageTitle } from '@/ui/layout/page-title';
import { ScreenFrame } from '@/ui/layout/screen';
import { Icon } from '@/ui/primitives/icon';
import { IconButton } from '@/ui/primitives/icon-button';

import { LeadList, NoLeadsState } from './lead-list';
import { LeadRow } from './lead-row';

export function LeadsScreen(): ReactElement {
  const { t } = useTranslation();
  const searchState = useSearch();
  const { hiddenIds, requestDelete } = useUndoableDelete(useDeleteLead(), t('leads.delete.done'));

  function openNewLead(): void {
    router.navigate({ pathname: '/leads/new', params: { search: searchState.searchText } });
  }

  return (
    <ScreenFrame>
      <LeadList
        searchState={searchState}
        hiddenIds={hiddenIds}
        title={
          <PageTitle
            title={t('shell.tabs.leads')}
            action={
              <IconButton
                icon="plus"
                variant="primary"
                accessibilityLabel={t('leads.new')}
                onPress={openNewLead}
              />
            }
          />
        }
        renderLead={(lead) => (
          <DeletableCard
            key={lead.id}
            onPress={() => router.navigate(`/leads/${lead.id}`)}
            onDelete={() => requestDelete(lead.id)}
          >
            <LeadRow lead={lead} trailing={<Icon name="chevron-right" color="textMuted" />} />
          </DeletableCard>
        )}
        emptyState={<NoLeadsState onCreate={openNewLead} />}
      />
    </ScreenFrame>
  );
}
