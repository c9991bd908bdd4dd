import { randomUUID } from 'expo-crypto';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/api/staff/customers';
import { useInstallationEditor } from '@/api/staff/installations';
import { CustomerGate } from '@/components/staff/customers/customer-gate';
import { getWarsawDate } from '@/core/calendar';
import {
  buildEmptyInstallationValues,
  type InstallationFields,
} from '@/core/staff/installation-form';
import { useShowToast } from '@/ui/feedback/toast';
import { navigateBack } from '@/ui/layout/navigation-header';

import { InstallationForm } from './installation-form';

export function NewInstallationScreen(): ReactElement {
  return <CustomerGate>{(customer) => <NewInstallation customer={customer} />}</CustomerGate>;
}

function NewInstallation({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(() => randomUUID());
  const { createInstallation, updateInstallation } = useInstallationEditor(id);
  const showToast = useShowToast();
  const attemptCountRef = useRef(0);

  async function saveInstallation(fields: InstallationFields): Promise<void> {
    attemptCountRef.current += 1;
    await createInstallation(fields, customer.id);

    // An earlier attempt may have arrived with its answer lost, and a replay ignores later edits.
    if (attemptCountRef.current > 1) await updateInstallation(fields);

    showToast({ message: t('staff.installation.saved') });
    navigateBack();
  }

  return (
    <InstallationForm
      title={t('staff.installation.newTitle')}
      customer={customer}
      defaultValues={buildEmptyInstallationValues(getWarsawDate(new Date()))}
      onSave={saveInstallation}
    />
  );
}
