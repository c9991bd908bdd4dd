import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useImageUris } from '@/api/media/hooks';
import type { MediaSource } from '@/api/media/types';
import { useDeviceViews } from '@/components/device/device-views';
import { type ImageViewerAction, ImageViewerHeader } from '@/components/device/image-viewer-header';

import { MediaVideo } from './media-video';

export type GalleryItem = {
  id: string;
  kind: 'image' | 'video';
  durationSeconds: number | null;
  source: MediaSource;
};

type ViewerProps = { items: GalleryItem[]; openItem: GalleryItem; closeAction: ImageViewerAction };

function PhotoViewer({ items, openItem, closeAction }: ViewerProps): ReactElement | null {
  const { ImageViewer } = useDeviceViews();
  const photos = items.filter((item) => item.kind === 'image');
  const uris = useImageUris(photos.map((photo) => photo.source));
  const openUri = uris[photos.indexOf(openItem)];
  const availableUris = uris.filter((uri) => uri !== undefined);

  if (openUri === undefined) return null;

  return (
    <ImageViewer
      uris={availableUris}
      initialIndex={availableUris.indexOf(openUri)}
      closeAction={closeAction}
    />
  );
}

function VideoViewer({ openItem, closeAction }: ViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal animationType="fade" statusBarTranslucent onRequestClose={closeAction.onPress}>
      <View style={[styles.backdrop, { paddingBottom: insets.bottom }]}>
        <ImageViewerHeader closeAction={closeAction} />
        <MediaVideo source={openItem.source} accessibilityLabel={t('media.kinds.video')} />
      </View>
    </Modal>
  );
}

type GalleryViewerProps = { items: GalleryItem[]; openId: string | null; onClose: () => void };

/** Shows the item with `openId` full screen. From a photo, a swipe leads to the other photos. */
export function GalleryViewer({ items, openId, onClose }: GalleryViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const openItem = items.find((item) => item.id === openId);

  if (!openItem) return null;

  const Viewer = openItem.kind === 'video' ? VideoViewer : PhotoViewer;

  return (
    <Viewer
      items={items}
      openItem={openItem}
      closeAction={{ label: t('common.close'), onPress: onClose }}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'black' },
});
