import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerList } from '@/components/staff/customers/customer-list';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { PageTitle } from '@/ui/layout/page-title';
import { ScreenFrame } from '@/ui/layout/screen';

/** The first step of a ticket on a caller's behalf. */
export function CallerScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ScreenFrame header={<NavigationHeader title={t('staff.newTicket.title')} />}>
      <CustomerList
        renderHeader={() => <PageTitle title={t('staff.newTicket.chooseCaller')} />}
        onSelect={({ id }) => router.replace(`/tickets/new?customerId=${id}`)}
        onAdd={(search) =>
          router.replace({ pathname: '/staff/customers/new', params: { next: 'ticket', search } })
        }
      />
    </ScreenFrame>
  );
}
