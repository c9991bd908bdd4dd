import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalFile, useThumbnailUri } from '@/api/media/hooks';
import type { MediaSource } from '@/api/media/types';

type Fit = 'cover' | 'contain';

function FillingImage({ uri, fit }: { uri: string | undefined; fit?: Fit }): ReactElement | null {
  if (uri === undefined) return null;

  return (
    <Image source={uri} accessibilityLabel="" contentFit={fit} style={StyleSheet.absoluteFill} />
  );
}

/** Fills its parent with the thumbnail of a file on the server, once that has loaded. */
export function Thumbnail({ fileKey, fit }: { fileKey: string; fit?: Fit }): ReactElement {
  return <FillingImage uri={useThumbnailUri(fileKey)} fit={fit} />;
}

/** Like `Thumbnail`, for an image that is not on the server yet. */
export function LocalThumbnail({ source }: { source: MediaSource }): ReactElement {
  return <FillingImage uri={useLocalFile(source).data?.uri} />;
}
