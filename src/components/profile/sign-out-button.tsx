import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAllPendingEntities } from '@/api/outbox/hooks';
import { useAuth } from '@/api/session/auth';
import { useRunAction } from '@/components/shared/use-run-action';
import { Banner } from '@/ui/feedback/banner';
import { ConfirmSheet } from '@/ui/feedback/confirm-sheet';
import { Button } from '@/ui/primitives/button';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const runAction = useRunAction();
  const pendingCount = useAllPendingEntities().length;
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut(): Promise<void> {
    setIsConfirming(false);

    return runAction(signOut);
  }

  return (
    <>
      <Button
        label={t('profile.signOut.action')}
        icon="logout"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.action')}
        isDestructive={pendingCount > 0}
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      >
        {pendingCount > 0 && (
          <Banner tone="warning" message={t('profile.signOut.waiting', { count: pendingCount })} />
        )}
      </ConfirmSheet>
    </>
  );
}
