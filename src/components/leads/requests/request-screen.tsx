import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefreshAll } from '@/api/use-refresh-all';
import { DeleteLeadCard } from '@/components/leads/delete-lead-card';
import { LeadGate } from '@/components/leads/lead-gate';
import { LeadOverview } from '@/components/leads/lead-overview';
import { LeadQuotesSection } from '@/components/leads/lead-quotes-section';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { IconTile } from '@/ui/primitives/tile';

/** A contact request or a lead as staff see it. */
export function RequestScreen(): ReactElement {
  const { t } = useTranslation();
  const refreshAll = useRefreshAll();

  return (
    <LeadGate>
      {(lead) => (
        <Screen
          header={
            <NavigationHeader
              title={t(lead.is_contact_request ? 'sales.request.name' : 'leads.title')}
            />
          }
          footer={
            <Button
              label={t(lead.sales_id ? 'leads.requests.reassign' : 'leads.requests.assign')}
              variant={lead.sales_id ? 'secondary' : 'primary'}
              onPress={() => router.navigate(`/requests/${lead.id}/assign`)}
            />
          }
          onRefresh={refreshAll}
        >
          <LeadOverview lead={lead} />
          <Card>
            <ListRow
              leading={
                <IconTile icon="account-tie-outline" tone={lead.sales_id ? 'neutral' : 'warning'} />
              }
              title={lead.sales_name ?? t('leads.requests.unassigned')}
              subtitle={t('leads.requests.salesperson')}
            />
          </Card>
          <LeadQuotesSection leadId={lead.id} />
          <DeleteLeadCard leadId={lead.id} />
        </Screen>
      )}
    </LeadGate>
  );
}
