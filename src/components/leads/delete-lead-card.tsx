import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteLead } from '@/api/leads/hooks';
import { useRunAction } from '@/components/shared/use-run-action';
import { ConfirmSheet } from '@/ui/feedback/confirm-sheet';
import { navigateBack } from '@/ui/layout/navigation-header';
import { Card } from '@/ui/primitives/card';
import { Icon } from '@/ui/primitives/icon';
import { ListRow } from '@/ui/primitives/list-row';

export function DeleteLeadCard({ leadId }: { leadId: string }): ReactElement {
  const { t } = useTranslation();
  const deleteLead = useDeleteLead();
  const runAction = useRunAction();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAndLeave(): Promise<void> {
    setIsConfirming(false);
    navigateBack();
    await deleteLead(leadId);
  }

  return (
    <>
      <Card>
        <ListRow
          leading={<Icon name="trash-can-outline" color="danger" />}
          title={t('leads.delete.action')}
          titleColor="danger"
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('leads.delete.title')}
        message={t('leads.delete.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => runAction(deleteAndLeave, t('leads.delete.done'))}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
