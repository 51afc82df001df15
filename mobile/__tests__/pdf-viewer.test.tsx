import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { commands } from 'react-native-webview';

import { createPhonePlatform } from '../src/platform/phone-platform';

const onError = jest.fn();

function renderViewer(operatingSystem) {
  Platform.OS = operatingSystem;
  const { PdfViewer } = createPhonePlatform();
  render(<PdfViewer file={{ path: '/kept/1.pdf', version: 1 }} label="PDF" onError={onError} />);
  return screen.getByLabelText('PDF');
}

test('iOS loads the file itself, with read access to it', () => {
  expect(renderViewer('ios').props).toMatchObject({
    source: { uri: 'file:///kept/1.pdf' },
    allowingReadAccessToURL: 'file:///kept/1.pdf',
  });
});

test("Android passes the file's bytes to the bundled page once it has loaded", async () => {
  jest.spyOn(BlobUtil.fs, 'readFile').mockResolvedValueOnce('JVBERg==');

  fireEvent(renderViewer('android'), 'load');

  await waitFor(() =>
    expect(commands.injectJavaScript).toHaveBeenCalledWith('showPdf("JVBERg=="); true;'),
  );
});

test('Android reports a file that cannot be read', async () => {
  fireEvent(renderViewer('android'), 'load');

  await waitFor(() => expect(onError).toHaveBeenCalled());
});
