import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ImageViewerProps } from '@/components/device/image-viewer';
import { ImageViewerHeader } from '@/components/device/image-viewer-header';

import { StandInButton } from './stand-in-button';

const ZOOM_FACTOR = 2.5;

/** A tap toggles the zoom, and buttons replace swiping, so that a mouse is enough. */
export function StandInImageViewer({
  uris,
  initialIndex,
  closeAction,
  shareAction,
}: ImageViewerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = isZoomed ? ZOOM_FACTOR : 1;

  function moveIndex(step: number): void {
    setIndex((index + step + uris.length) % uris.length);
    setIsZoomed(false);
  }

  return (
    <Modal onRequestClose={closeAction.onPress}>
      <ScrollView style={styles.backdrop}>
        <ScrollView horizontal>
          <Pressable role="button" aria-label="Zoom" onPress={() => setIsZoomed(!isZoomed)}>
            <Image
              source={uris[index]}
              accessibilityLabel={`Image ${index + 1} of ${uris.length}`}
              contentFit="contain"
              style={{ width: width * scale, height: height * scale }}
            />
          </Pressable>
        </ScrollView>
      </ScrollView>

      <View style={styles.header}>
        <ImageViewerHeader closeAction={closeAction} shareAction={shareAction} />
      </View>

      {uris.length > 1 && (
        <View style={styles.footer}>
          <StandInButton label="Previous" onPress={() => moveIndex(-1)} />
          <StandInButton label="Next" onPress={() => moveIndex(1)} />
        </View>
      )}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'black' },
  header: { position: 'absolute', top: 0, right: 0, left: 0 },
  footer: { position: 'absolute', bottom: 40, alignSelf: 'center', flexDirection: 'row', gap: 12 },
});
