import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/api/profile/hooks';
import { useDeleteAccount } from '@/api/profile/privacy';
import { useErrorMessage } from '@/components/shared/error-message';
import { Banner } from '@/ui/feedback/banner';
import { ConfirmSheet } from '@/ui/feedback/confirm-sheet';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { PageTitle } from '@/ui/layout/page-title';
import { Screen } from '@/ui/layout/screen';
import { Button } from '@/ui/primitives/button';
import { Card, ListCard } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { IconTile } from '@/ui/primitives/tile';

import { ExportDataRow } from './export-data-row';

const EFFECT_ICONS = {
  profile: 'account-outline',
  files: 'file-multiple-outline',
  points: 'gift-outline',
  tickets: 'wrench-outline',
  leads: 'account-multiple-outline',
  work: 'briefcase-outline',
} as const;

const EFFECTS_BY_ROLE = {
  customer: ['profile', 'files', 'points', 'tickets'],
  sales: ['profile', 'leads'],
  staff: ['profile', 'work'],
} as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { role, email } = useProfile();
  const deleteAccount = useDeleteAccount();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function confirmDeletion(): Promise<void> {
    setError(null);
    await deleteAccount().catch(setError);
    setIsConfirming(false);
  }

  return (
    <Screen
      header={<NavigationHeader />}
      footer={
        <>
          {error !== null && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={t('privacy.deletion.action')}
            variant="danger"
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <PageTitle title={t('privacy.deletion.title')} subtitle={t('privacy.deletion.subtitle')} />
      <Card>
        <ExportDataRow />
      </Card>
      <ListCard>
        {EFFECTS_BY_ROLE[role].map((effect) => (
          <ListRow
            key={effect}
            leading={<IconTile icon={EFFECT_ICONS[effect]} tone="danger" />}
            title={t(`privacy.deletion.effects.${effect}.title`)}
            subtitle={t(`privacy.deletion.effects.${effect}.message`)}
          />
        ))}
      </ListCard>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('privacy.deletion.confirmTitle')}
        message={t('privacy.deletion.confirmMessage', { email })}
        confirmLabel={t('privacy.deletion.confirm')}
        isDestructive
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
