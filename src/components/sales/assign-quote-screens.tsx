import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveLead } from '@/api/leads/hooks';
import type { LeadPayload } from '@/api/leads/outbox-resources';
import { useAssignQuote } from '@/api/leads/quote-hooks';
import type { OpenQuote } from '@/api/quotes/open-quote';
import { LeadForm } from '@/components/leads/lead-form';
import { LeadList, NoLeadsState } from '@/components/leads/lead-list';
import { LeadRow } from '@/components/leads/lead-row';
import { QuoteGate } from '@/components/quotes/quote-gate';
import { useChooseAndLeave } from '@/components/shared/use-choose-and-leave';
import { useSearch } from '@/components/shared/use-search';
import { useShowToast } from '@/ui/feedback/toast';
import { SelectableCard } from '@/ui/forms/selectable-card';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { ScreenFrame } from '@/ui/layout/screen';
import { Button } from '@/ui/primitives/button';
import { Icon } from '@/ui/primitives/icon';

export function AssignQuoteScreen(): ReactElement {
  return <QuoteGate>{(quote) => <LeadPicker quote={quote} />}</QuoteGate>;
}

export function AssignToNewLeadScreen(): ReactElement {
  return <QuoteGate>{(quote) => <NewLeadForm quote={quote} />}</QuoteGate>;
}

function LeadPicker({ quote }: { quote: OpenQuote }): ReactElement {
  const { t } = useTranslation();
  const assignQuote = useAssignQuote(quote);
  const chooseAndLeave = useChooseAndLeave();
  const searchState = useSearch();

  // The form replaces this list, so that saving it returns to the quote.
  function openNewLeadForm(): void {
    router.replace({
      pathname: '/quotes/[id]/new-lead',
      params: { id: quote.id, search: searchState.searchText },
    });
  }

  return (
    <ScreenFrame header={<NavigationHeader title={t('sales.assign.action')} />}>
      <LeadList
        searchState={searchState}
        controls={
          <Button
            label={t('leads.new')}
            icon="plus"
            variant="secondary"
            onPress={openNewLeadForm}
          />
        }
        renderLead={(lead) => (
          <SelectableCard
            isSelected={lead.id === quote.lead_id}
            onPress={() =>
              chooseAndLeave(() => assignQuote(lead), t('sales.assign.done', { name: lead.name }))
            }
          >
            <LeadRow
              lead={lead}
              trailing={lead.id === quote.lead_id && <Icon name="check-circle" color="primary" />}
            />
          </SelectableCard>
        )}
        emptyState={<NoLeadsState onCreate={openNewLeadForm} />}
      />
    </ScreenFrame>
  );
}

function NewLeadForm({ quote }: { quote: OpenQuote }): ReactElement {
  const { t } = useTranslation();
  const { search } = useLocalSearchParams<{ search?: string }>();
  const saveLead = useSaveLead();
  const assignQuote = useAssignQuote(quote);
  const showToast = useShowToast();

  async function createAndAssign(payload: LeadPayload): Promise<void> {
    await assignQuote({ ...payload, id: await saveLead(payload) });
    navigateBack();
    showToast({ message: t('sales.assign.done', { name: payload.name }) });
  }

  return (
    <LeadForm
      title={t('leads.new')}
      submitLabel={t('sales.assign.saveAndAssign')}
      search={search}
      onSubmit={createAndAssign}
    />
  );
}
