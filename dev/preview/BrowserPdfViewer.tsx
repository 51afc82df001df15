import { useEffect, useState } from 'react';

import viewerUrl from '../../mobile/generated/assets/pdf-viewer.html?url';
import type { PdfViewerProps } from '../../mobile/src/platform/platform';

interface ViewerWindow extends Window {
  ReactNativeWebView: { postMessage: () => void };
  showPdf: (base64: string) => void;
}

/** Fetched once, so that a guidebook opens again offline. */
let viewerHtml: Promise<string> | undefined;

/** Runs Android's viewer page, with an iframe in place of the WebView. */
export default function BrowserPdfViewer({ file, label, onError }: PdfViewerProps) {
  const [html, setHtml] = useState<string>();

  useEffect(() => {
    viewerHtml ??= fetch(viewerUrl).then(response => response.text());
    void viewerHtml.then(setHtml);
  }, []);

  async function sendPdf(viewerWindow: ViewerWindow) {
    const bytes = new Uint8Array(await (await fetch(file.path)).arrayBuffer());
    viewerWindow.ReactNativeWebView = { postMessage: onError };
    viewerWindow.showPdf(btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join('')));
  }

  return html ? (
    <iframe
      title={label}
      srcDoc={html}
      style={{ flex: 1, border: 0 }}
      onLoad={event =>
        void sendPdf(event.currentTarget.contentWindow as ViewerWindow).catch(onError)
      }
    />
  ) : null;
}
