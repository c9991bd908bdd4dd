import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Installation } from '@/api/installations/queries';
import { useInstallationEditor } from '@/api/staff/installations';
import { InstallationGate } from '@/components/installations/installation-gate';
import { buildInstallationValues, type InstallationFields } from '@/core/staff/installation-form';
import { useShowToast } from '@/ui/feedback/toast';
import { navigateBack } from '@/ui/layout/navigation-header';

import { InstallationForm } from './installation-form';

export function EditInstallationScreen(): ReactElement {
  return (
    <InstallationGate>
      {(installation) => <EditInstallation installation={installation} />}
    </InstallationGate>
  );
}

function EditInstallation({ installation }: { installation: Installation }): ReactElement {
  const { t } = useTranslation();
  const { updateInstallation } = useInstallationEditor(installation.id);
  const showToast = useShowToast();

  async function saveInstallation(fields: InstallationFields): Promise<void> {
    await updateInstallation(fields);
    showToast({ message: t('staff.installation.saved') });
    navigateBack();
  }

  return (
    <InstallationForm
      title={t('staff.installation.editTitle')}
      defaultValues={buildInstallationValues(installation)}
      onSave={saveInstallation}
    />
  );
}
