import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FileViewerScreen } from '@/components/media/file-viewer-screen';
import { NotFoundScreen } from '@/components/shared/not-found-screen';

import { InstallationGate } from './installation-gate';

export function DocumentScreen(): ReactElement {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();

  return (
    <InstallationGate>
      {({ documents }) => {
        const document = documents.find(({ id }) => id === documentId);

        if (!document) return <NotFoundScreen />;
        return <FileViewerScreen title={document.title} file={document.file} />;
      }}
    </InstallationGate>
  );
}
