import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Content } from '@/api/content/hooks';
import { useContentActions } from '@/api/manage/content';
import { useRunAction } from '@/components/shared/use-run-action';
import { ConfirmSheet } from '@/ui/feedback/confirm-sheet';
import { navigateBack } from '@/ui/layout/navigation-header';
import { Button } from '@/ui/primitives/button';

type DeleteContentButtonProps = { content: Content; onDeleted: () => void };

export function DeleteContentButton({
  content,
  onDeleted,
}: DeleteContentButtonProps): ReactElement {
  const { t } = useTranslation();
  const { deleteContent } = useContentActions();
  const runAction = useRunAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);

  // Leaves a render after onDeleted, by when the form's leave guard is off.
  useEffect(() => {
    if (isDeleted) navigateBack();
  }, [isDeleted]);

  async function confirmDeletion(): Promise<void> {
    await deleteContent(content.id).finally(() => setIsConfirming(false));
    onDeleted();
    setIsDeleted(true);
  }

  return (
    <>
      <Button
        label={t('common.delete')}
        icon="trash-can-outline"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('manage.content.deleteTitle')}
        message={t('manage.content.deleteMessage', { title: content.title })}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => runAction(confirmDeletion, t('manage.content.deleted'))}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
