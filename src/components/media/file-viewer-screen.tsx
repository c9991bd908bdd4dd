import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/api/device/local-file';
import { isErrorKind } from '@/api/http/api-error';
import { useLocalFile } from '@/api/media/hooks';
import type { MediaFile } from '@/api/media/types';
import { useServices } from '@/api/services';
import { useDeviceViews } from '@/components/device/device-views';
import { useErrorMessage } from '@/components/shared/error-message';
import { useRunAction } from '@/components/shared/use-run-action';
import { EmptyState } from '@/ui/feedback/empty-state';
import { ErrorState } from '@/ui/feedback/error-state';
import { SkeletonList } from '@/ui/feedback/skeleton';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen, ScreenFrame } from '@/ui/layout/screen';
import { IconButton } from '@/ui/primitives/icon-button';
import { IconTile } from '@/ui/primitives/tile';

const PAGE_SKELETON_HEIGHTS = [480];

type FileViewerScreenProps = { title: string; file: MediaFile };

/** Shows a PDF or an image, and shares it. The file stays on the phone for offline use. */
export function FileViewerScreen({ title, file }: FileViewerScreenProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data, error, isFetching, refetch } = useLocalFile({ origin: 'server', file });

  if (data) return <OpenFile title={title} isImage={file.kind === 'image'} file={data} />;

  const message = isErrorKind(error, 'network') ? t('media.notDownloaded') : getErrorMessage(error);

  return (
    <Screen header={<NavigationHeader title={title} />}>
      {isFetching ? (
        <SkeletonList heights={PAGE_SKELETON_HEIGHTS} />
      ) : (
        <ErrorState message={message} onRetry={refetch} />
      )}
    </Screen>
  );
}

type OpenFileProps = { title: string; isImage: boolean; file: LocalFile };

function OpenFile({ title, isImage, file }: OpenFileProps): ReactElement {
  const { t } = useTranslation();
  const { ImageViewer, PdfViewer } = useDeviceViews();
  const { shareSheet } = useServices();
  const runAction = useRunAction();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const shareAction = {
    label: t('media.share'),
    onPress: () => runAction(() => shareSheet.shareFile(file)),
  };

  if (isImage) {
    return (
      <ScreenFrame>
        <ImageViewer
          uris={[file.uri]}
          initialIndex={0}
          closeAction={{ label: t('common.close'), onPress: navigateBack }}
          shareAction={shareAction}
        />
      </ScreenFrame>
    );
  }

  const shareButton = (
    <IconButton
      icon="share-variant-outline"
      accessibilityLabel={shareAction.label}
      onPress={shareAction.onPress}
    />
  );

  return (
    <ScreenFrame header={<NavigationHeader title={title} action={shareButton} />}>
      {isUnreadable ? (
        <EmptyState
          picture={<IconTile icon="file-alert-outline" size={104} />}
          title={t('media.unreadable.title')}
          message={t('media.unreadable.message')}
          action={shareAction}
        />
      ) : (
        <PdfViewer uri={file.uri} onError={() => setIsUnreadable(true)} />
      )}
    </ScreenFrame>
  );
}
