import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InstallationSummary } from '@/api/installations/queries';
import { QuoteTypePicture } from '@/components/quotes/quote-visuals';
import { ListRow } from '@/ui/primitives/list-row';

import { getInstallationAddress, getInstallationTitle } from './installation-texts';

export function openInstallation(id: string): void {
  router.navigate(`/installations/${id}`);
}

export function InstallationRow({
  installation,
}: {
  installation: InstallationSummary;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={<QuoteTypePicture type={installation.type} />}
      title={getInstallationTitle(installation, t)}
      subtitle={getInstallationAddress(installation)}
      onPress={() => openInstallation(installation.id)}
    />
  );
}
