import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lead } from '@/api/leads/queries';
import type { WithSync } from '@/api/outbox/pending-entities';
import { useRefreshAll } from '@/api/use-refresh-all';
import { CalculatorSheet } from '@/components/quotes/calculator-sheet';
import type { QuoteType } from '@/core/quotes/types';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { Button } from '@/ui/primitives/button';
import { IconButton } from '@/ui/primitives/icon-button';

import { DeleteLeadCard } from './delete-lead-card';
import { LeadGate } from './lead-gate';
import { LeadOverview } from './lead-overview';
import { LeadQuotesSection } from './lead-quotes-section';

export function LeadScreen(): ReactElement {
  return <LeadGate>{(lead) => <LeadDetail lead={lead} />}</LeadGate>;
}

function LeadDetail({ lead }: { lead: WithSync<Lead> }): ReactElement {
  const { t } = useTranslation();
  const refreshAll = useRefreshAll();
  const [isChoosingCalculator, setIsChoosingCalculator] = useState(false);

  function openCalculatorForLead(type: QuoteType): void {
    router.navigate({
      pathname: '/calculator/[type]',
      params: { type, leadId: lead.id, leadName: lead.name, leadCity: lead.city },
    });
  }

  return (
    <Screen
      header={
        <NavigationHeader
          title={t('leads.title')}
          action={
            <IconButton
              icon="pencil-outline"
              accessibilityLabel={t('leads.edit')}
              onPress={() => router.navigate(`/leads/${lead.id}/edit`)}
            />
          }
        />
      }
      footer={
        <Button
          label={t('quotes.list.new')}
          icon="plus"
          onPress={() => setIsChoosingCalculator(true)}
        />
      }
      onRefresh={refreshAll}
    >
      <LeadOverview lead={lead} />
      <LeadQuotesSection leadId={lead.id} />
      <DeleteLeadCard leadId={lead.id} />
      <CalculatorSheet
        isOpen={isChoosingCalculator}
        onSelect={openCalculatorForLead}
        onClose={() => setIsChoosingCalculator(false)}
      />
    </Screen>
  );
}
