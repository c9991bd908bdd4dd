import type { ReactElement, ReactNode } from 'react';

import { type Customer, useCustomers } from '@/api/staff/customers';
import { OfflineBanner } from '@/components/outbox/offline-banner';
import { useSearch } from '@/components/shared/use-search';
import { EmptyState } from '@/ui/feedback/empty-state';
import { SearchField } from '@/ui/forms/search-field';
import { useLocalizer } from '@/ui/i18n/localizer';
import { PagedList } from '@/ui/layout/paged-list';
import { Card } from '@/ui/primitives/card';
import { Icon } from '@/ui/primitives/icon';
import { ListRow } from '@/ui/primitives/list-row';
import { Avatar, IconTile } from '@/ui/primitives/tile';

type CustomerListProps = {
  /** Scrolls with the list, above the search field. */
  renderHeader: (searchText: string) => ReactNode;
  onSelect: (customer: Customer) => void;
  onAdd: (searchText: string) => void;
};

/** Every customer, newest first, with a search field. */
export function CustomerList({ renderHeader, onSelect, onAdd }: CustomerListProps): ReactElement {
  const { t, formatPhone } = useLocalizer();
  const { searchText, setSearchText, search } = useSearch();
  const customers = useCustomers(search);

  function renderCustomer(customer: Customer): ReactElement {
    const city = customer.city ?? t('staff.customers.noInstallation');

    return (
      <Card onPress={() => onSelect(customer)}>
        <ListRow
          leading={<Avatar name={customer.full_name} />}
          title={customer.full_name}
          subtitle={`${formatPhone(customer.phone)} · ${city}`}
          trailing={<Icon name="chevron-right" color="textMuted" />}
        />
      </Card>
    );
  }

  return (
    <PagedList
      query={customers}
      renderItem={renderCustomer}
      header={
        <>
          {renderHeader(searchText)}
          <OfflineBanner />
          <SearchField
            placeholder={t('staff.customers.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
      emptyState={
        <EmptyState
          picture={
            <IconTile
              icon={search ? 'account-search-outline' : 'account-multiple-outline'}
              size={104}
            />
          }
          title={t(search ? 'staff.noMatchTitle' : 'staff.customers.emptyTitle')}
          message={t(search ? 'staff.customers.noMatchMessage' : 'staff.customers.emptyMessage')}
          action={{ label: t('staff.customers.add'), onPress: () => onAdd(searchText) }}
        />
      }
    />
  );
}
