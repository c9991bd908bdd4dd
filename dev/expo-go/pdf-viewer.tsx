import { printAsync } from 'expo-print';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PdfViewerProps } from '@/components/device/pdf-viewer';

import { StandInButton } from '../stand-in-button';

/** Expo Go lacks react-native-pdf, but the system's print preview shows every page. */
export function ExternalPdfViewer({ uri }: PdfViewerProps): ReactElement {
  function openPrintPreview(): void {
    // iOS rejects when the preview is closed without printing.
    printAsync({ uri }).catch(() => undefined);
  }

  return (
    <View style={styles.container}>
      <StandInButton label="Show the PDF" onPress={openPrintPreview} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
