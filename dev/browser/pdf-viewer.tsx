import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import type { PdfViewerProps } from '@/components/device/pdf-viewer';

// public/pdf-viewer.js renders with PDF.js, which Metro cannot bundle for Hermes.
type PdfViewerModule = {
  renderPdf(uri: string, container: HTMLElement): Promise<void>;
};

declare global {
  interface Window {
    pdfViewer: Promise<PdfViewerModule>;
  }
}

export function BrowserPdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const container = containerRef.current;

    if (container !== null) {
      window.pdfViewer
        .then((viewer) => viewer.renderPdf(uri, container))
        .catch(() => reportError());
    }
  }, [uri]);

  return <div key={uri} ref={containerRef} tabIndex={0} className="pdf-viewer" />;
}
