import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/ui/feedback/confirm-sheet';
import { navigateBack } from '@/ui/layout/navigation-header';
import { Icon } from '@/ui/primitives/icon';
import { ListRow } from '@/ui/primitives/list-row';

import { useRunAction } from './use-run-action';

type DeleteRowProps = { collection: 'leads' | 'quotes'; onDelete: () => Promise<void> };

/** Deletes the record of the current screen after a confirmation, and leaves the screen. */
export function DeleteRow({ collection, onDelete }: DeleteRowProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAndLeave(): Promise<void> {
    setIsConfirming(false);
    navigateBack();
    await onDelete();
  }

  return (
    <>
      <ListRow
        leading={<Icon name="trash-can-outline" color="danger" />}
        title={t(`${collection}.delete.action`)}
        titleColor="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t(`${collection}.delete.title`)}
        message={t(`${collection}.delete.message`)}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => runAction(deleteAndLeave, t(`${collection}.delete.done`))}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
