import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeads } from '@/api/leads/hooks';
import { PageTitle } from '@/ui/layout/page-title';
import { ScreenFrame } from '@/ui/layout/screen';
import { Card } from '@/ui/primitives/card';
import { Icon } from '@/ui/primitives/icon';
import { IconButton } from '@/ui/primitives/icon-button';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Tile } from '@/ui/primitives/tile';
import { sizes } from '@/ui/theme/tokens';

import { CustomerList } from './customer-list';

function openNewCustomer(search: string): void {
  router.navigate({ pathname: '/staff/customers/new', params: { search } });
}

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ScreenFrame>
      <CustomerList
        onSelect={({ id }) => router.navigate(`/staff/customers/${id}`)}
        onAdd={openNewCustomer}
        renderHeader={(searchText) => (
          <>
            <PageTitle
              title={t('shell.tabs.customers')}
              action={
                <IconButton
                  icon="plus"
                  variant="primary"
                  accessibilityLabel={t('staff.newCustomer.title')}
                  onPress={() => openNewCustomer(searchText)}
                />
              }
            />
            <RequestsCard />
          </>
        )}
      />
    </ScreenFrame>
  );
}

function RequestsCard(): ReactElement {
  const { t } = useTranslation();
  const { items, hasNextPage, isLoading, error } = useLeads({ filter: 'unassigned' });

  function describeQueue(): string {
    if (isLoading || error) return t('staff.customers.requestsHint');
    if (items.length === 0) return t('leads.requests.emptyTitle.unassigned');

    return t('leads.requests.unassignedCount', {
      total: `${items.length}${hasNextPage ? '+' : ''}`,
    });
  }

  return (
    <Card color="hero" size="hero" onPress={() => router.navigate('/requests')}>
      <Row>
        <Tile color="accent" size={sizes.touchTarget}>
          <Icon name="phone-incoming-outline" color="onAccent" />
        </Tile>
        <Column gap={0} fill>
          <Text variant="button" color="onHero">
            {t('staff.customers.requests')}
          </Text>
          <Text variant="caption" color={items.length > 0 ? 'accent' : 'onHeroMuted'}>
            {describeQueue()}
          </Text>
        </Column>
        <Icon name="chevron-right" color="onHeroMuted" />
      </Row>
    </Card>
  );
}
