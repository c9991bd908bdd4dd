import type { ReactElement } from 'react';
import ImageViewing from 'react-native-image-viewing';

import { ImageViewerHeader, type ImageViewerHeaderProps } from './image-viewer-header';

export type ImageViewerProps = ImageViewerHeaderProps & {
  /** Local files, as returned by the file store. */
  uris: string[];
  initialIndex: number;
};

/** A full-screen modal with swiping and zoom, open for as long as it is rendered. */
export function NativeImageViewer({
  uris,
  initialIndex,
  closeAction,
  shareAction,
}: ImageViewerProps): ReactElement {
  return (
    <ImageViewing
      visible
      images={uris.map((uri) => ({ uri }))}
      imageIndex={initialIndex}
      onRequestClose={closeAction.onPress}
      HeaderComponent={() => (
        <ImageViewerHeader closeAction={closeAction} shareAction={shareAction} />
      )}
    />
  );
}
