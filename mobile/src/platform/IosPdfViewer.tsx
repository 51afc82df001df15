import { WebView } from 'react-native-webview';

import type { PdfViewerProps } from './platform';

export default function IosPdfViewer({ file, label, onError }: PdfViewerProps) {
  const uri = encodeURI(`file://${file.path}`);
  return (
    <WebView
      accessibilityLabel={label}
      source={{ uri }}
      originWhitelist={['file://*']}
      allowingReadAccessToURL={uri}
      onError={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
