import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInstallations } from '@/api/installations/hooks';
import type { Customer } from '@/api/staff/customers';
import { QuoteTypePicture } from '@/components/quotes/quote-visuals';
import { PlaceholderScreen } from '@/components/shared/placeholder-screen';
import { CustomerGate } from '@/components/staff/customers/customer-gate';
import { ReportForm } from '@/components/tickets/report/report-form';
import { EmptyState } from '@/ui/feedback/empty-state';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';

/** A ticket on a caller's behalf. */
export function StaffReportScreen(): ReactElement {
  return <CustomerGate>{(customer) => <StaffReport customer={customer} />}</CustomerGate>;
}

function StaffReport({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const { items, isLoading, error, refresh } = useInstallations(customer.id);
  const header = <NavigationHeader title={customer.full_name} />;

  if (isLoading || error)
    return <PlaceholderScreen isLoading={isLoading} error={error} onRetry={refresh} />;

  if (items.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          picture={<QuoteTypePicture type="heat_pump" size="large" />}
          title={t('staff.newTicket.noInstallationTitle')}
          message={t('staff.newTicket.noInstallationMessage')}
          action={{
            label: t('staff.installation.add'),
            onPress: () => router.navigate(`/staff/customers/${customer.id}/new-installation`),
          }}
        />
      </Screen>
    );
  }

  return (
    <ReportForm
      header={header}
      installations={items}
      initialInstallationId={items.length === 1 ? items[0]?.id : undefined}
    />
  );
}
