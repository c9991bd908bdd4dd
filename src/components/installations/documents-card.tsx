import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InstallationDocument } from '@/api/installations/queries';
import { useIsDownloaded } from '@/api/media/hooks';
import { useLocalizer } from '@/ui/i18n/localizer';
import { ListCard } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { IconTile } from '@/ui/primitives/tile';

type DocumentRowProps = {
  installationId: string;
  document: InstallationDocument;
  hasChevron?: boolean;
};

export function DocumentRow({
  installationId,
  document,
  hasChevron = true,
}: DocumentRowProps): ReactElement {
  const { t, formatFileSize } = useLocalizer();
  const { id, title, file } = document;
  const isDownloaded = useIsDownloaded(file.file_key);
  const isPdf = file.kind === 'pdf';
  const details = [
    t(isPdf ? 'service.documents.pdf' : 'service.documents.image'),
    isDownloaded ? t('service.documents.downloaded') : formatFileSize(file.size_bytes),
  ];

  return (
    <ListRow
      leading={<IconTile icon={isPdf ? 'file-pdf-box' : 'image-outline'} shape="square" />}
      title={title}
      subtitle={details.join(' · ')}
      trailing={hasChevron ? undefined : false}
      onPress={() => router.navigate(`/installations/${installationId}/documents/${id}`)}
    />
  );
}

type DocumentsCardProps = { installationId: string; documents: InstallationDocument[] };

export function DocumentsCard({ installationId, documents }: DocumentsCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListCard>
      {documents.length === 0 && (
        <ListRow
          leading={<IconTile icon="folder-outline" shape="square" />}
          title={t('service.documents.emptyTitle')}
          subtitle={t('service.documents.emptyMessage')}
        />
      )}
      {documents.map((document) => (
        <DocumentRow key={document.id} installationId={installationId} document={document} />
      ))}
    </ListCard>
  );
}
