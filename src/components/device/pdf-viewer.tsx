import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export type PdfViewerProps = {
  /** A local file, as returned by the file store. */
  uri: string;
  onError: () => void;
};

const FIT_WIDTH = 0;

/** Fills its parent with scrollable, zoomable pages. */
export function NativePdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Pdf
      source={{ uri, cache: false }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      onError={onError}
      style={[styles.viewer, { marginBottom: insets.bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'transparent' },
});
