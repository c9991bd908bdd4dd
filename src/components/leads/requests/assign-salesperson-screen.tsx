import type { ReactElement } from 'react';

import type { Lead } from '@/api/leads/queries';
import { useAssignLead, useSalespeople, type Salesperson } from '@/api/leads/staff-hooks';
import { LeadGate } from '@/components/leads/lead-gate';
import { useChooseAndLeave } from '@/components/shared/use-choose-and-leave';
import { EmptyState } from '@/ui/feedback/empty-state';
import { SelectableCard } from '@/ui/forms/selectable-card';
import { useLocalizer } from '@/ui/i18n/localizer';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { PagedList } from '@/ui/layout/paged-list';
import { ScreenFrame } from '@/ui/layout/screen';
import { Icon } from '@/ui/primitives/icon';
import { ListRow } from '@/ui/primitives/list-row';
import { Text } from '@/ui/primitives/text';
import { Avatar, IconTile } from '@/ui/primitives/tile';

export function AssignSalespersonScreen(): ReactElement {
  return <LeadGate>{(lead) => <SalespersonList lead={lead} />}</LeadGate>;
}

function SalespersonList({ lead }: { lead: Lead }): ReactElement {
  const { t, formatPhone } = useLocalizer();
  const salespeople = useSalespeople();
  const assignLead = useAssignLead();
  const chooseAndLeave = useChooseAndLeave();

  function renderSalesperson({ id, full_name: name, phone }: Salesperson): ReactElement {
    const isSelected = id === lead.sales_id;

    return (
      <SelectableCard
        isSelected={isSelected}
        onPress={() =>
          chooseAndLeave(() => assignLead(lead.id, id), t('leads.requests.assigned', { name }))
        }
      >
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={formatPhone(phone)}
          trailing={isSelected && <Icon name="check-circle" color="primary" />}
        />
      </SelectableCard>
    );
  }

  return (
    <ScreenFrame header={<NavigationHeader title={t('leads.requests.assign')} />}>
      <PagedList
        query={salespeople}
        renderItem={renderSalesperson}
        header={
          <Text color="textMuted">{t('leads.requests.assignHint', { name: lead.name })}</Text>
        }
        emptyState={
          <EmptyState
            picture={<IconTile icon="account-tie-outline" size={104} />}
            title={t('leads.requests.noSalespeople.title')}
            message={t('leads.requests.noSalespeople.message')}
            action={{ label: t('common.back'), onPress: navigateBack }}
          />
        }
      />
    </ScreenFrame>
  );
}
