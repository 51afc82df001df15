import { useRef } from 'react';
import BlobUtil from 'react-native-blob-util';
import { WebView } from 'react-native-webview';

import type { PdfViewerProps } from './platform';

/** Written by `scripts/generate/pdf-viewer.ts`. */
const VIEWER_SOURCE = { uri: 'file:///android_asset/pdf-viewer.html' };

/** Android's WebView cannot show a PDF, so a bundled page draws it with pdf.js. */
export default function AndroidPdfViewer({ file, label, onError }: PdfViewerProps) {
  const webViewRef = useRef<WebView>(null);

  async function sendPdf() {
    const base64: unknown = await BlobUtil.fs.readFile(file.path, 'base64');
    webViewRef.current?.injectJavaScript(`showPdf(${JSON.stringify(base64)}); true;`);
  }

  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={label}
      source={VIEWER_SOURCE}
      originWhitelist={['file://*']}
      // The system font scale would shift the selectable text off the drawn page.
      textZoom={100}
      minimumFontSize={1}
      onLoad={() => void sendPdf().catch(onError)}
      onMessage={onError}
      onError={onError}
      onRenderProcessGone={onError}
    />
  );
}
