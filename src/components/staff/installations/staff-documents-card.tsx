import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Installation, InstallationDocument } from '@/api/installations/queries';
import { useInstallationEditor } from '@/api/staff/installations';
import { DocumentRow } from '@/components/installations/documents-card';
import { useRunAction } from '@/components/shared/use-run-action';
import { ConfirmSheet } from '@/ui/feedback/confirm-sheet';
import { useItemSheet } from '@/ui/feedback/use-item-sheet';
import { ListCard } from '@/ui/primitives/card';
import { IconButton } from '@/ui/primitives/icon-button';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

export function StaffDocumentsCard({ installation }: { installation: Installation }): ReactElement {
  const { t } = useTranslation();
  const { id, documents } = installation;
  const { removeDocument } = useInstallationEditor(id);
  const runAction = useRunAction();
  const removalSheet = useItemSheet<InstallationDocument>();
  const selected = removalSheet.item;

  async function removeSelected(): Promise<void> {
    if (selected) await runAction(() => removeDocument(selected.id), t('staff.documents.removed'));
    removalSheet.close();
  }

  return (
    <>
      <ListCard>
        {documents.length === 0 && <Text color="textMuted">{t('staff.documents.empty')}</Text>}
        {documents.map((document) => (
          <Row key={document.id} gap={4}>
            <Column fill>
              <DocumentRow installationId={id} document={document} hasChevron={false} />
            </Column>
            <IconButton
              icon="trash-can-outline"
              accessibilityLabel={t('staff.documents.remove', { title: document.title })}
              onPress={() => removalSheet.open(document)}
            />
          </Row>
        ))}
      </ListCard>
      <ConfirmSheet
        isOpen={removalSheet.isOpen}
        title={t('staff.documents.removeTitle')}
        message={t('staff.documents.removeMessage', { title: selected?.title })}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={removeSelected}
        onClose={removalSheet.close}
      />
    </>
  );
}
