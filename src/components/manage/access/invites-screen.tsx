import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { type OpenInvite, useAccessActions, useInvites } from '@/api/manage/access';
import { ListScreen } from '@/components/manage/parts/list-screen';
import { useRunAction } from '@/components/shared/use-run-action';
import { ConfirmSheet } from '@/ui/feedback/confirm-sheet';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Card } from '@/ui/primitives/card';
import { IconButton } from '@/ui/primitives/icon-button';
import { ListRow } from '@/ui/primitives/list-row';

export function InvitesScreen(): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { revokeInvite } = useAccessActions();
  const runAction = useRunAction();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  async function confirmRevocation(): Promise<void> {
    if (selectedId === null) return;

    await runAction(() => revokeInvite(selectedId), t('manage.invites.revoked'));
    setSelectedId(null);
  }

  function renderInvite(invite: OpenInvite): ReactElement {
    const name = invite.label || t('manage.invites.unnamed');

    return (
      <Card>
        <ListRow
          title={name}
          subtitle={t('manage.invites.validUntil', { date: formatDate(invite.expires_at) })}
          trailing={
            <IconButton
              icon="trash-can-outline"
              variant="muted"
              accessibilityLabel={`${t('manage.invites.revoke')}: ${name}`}
              onPress={() => setSelectedId(invite.id)}
            />
          }
        />
      </Card>
    );
  }

  return (
    <ListScreen
      title={t('manage.invites.title')}
      query={useInvites()}
      renderItem={renderInvite}
      empty={{
        icon: 'account-plus-outline',
        title: t('manage.invites.emptyTitle'),
        message: t('manage.invites.emptyMessage'),
      }}
      addAction={{
        label: t('manage.invites.add'),
        onPress: () => router.navigate('/manage/invites/new'),
      }}
    >
      <ConfirmSheet
        isOpen={selectedId !== null}
        title={t('manage.invites.revokeTitle')}
        message={t('manage.invites.revokeMessage')}
        confirmLabel={t('manage.invites.revoke')}
        isDestructive
        onConfirm={confirmRevocation}
        onClose={() => setSelectedId(null)}
      />
    </ListScreen>
  );
}
