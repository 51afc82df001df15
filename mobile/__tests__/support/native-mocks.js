// Replaces the native half of each library. Everything above that line runs as on a phone.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native').NativeModules.RNGetRandomValues = {
  getRandomBase64: byteCount => require('node:crypto').randomBytes(byteCount).toString('base64'),
};

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-config', () => ({ PUBLIC_URL: 'http://127.0.0.1:9' }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock' },
  getGenericPassword: jest.fn(async () => false),
  setGenericPassword: jest.fn(async (_username, _password, { service }) => ({ service })),
  resetGenericPassword: jest.fn(async () => true),
}));

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const commands = { animateCamera: jest.fn(), setCamera: jest.fn(), getCamera: jest.fn() };
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => commands);
    return createElement('NativeMap', { testID: 'native-map', ...props });
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Polyline: 'Polyline', commands };
});

// A temporary directory stands in for the phone's disk, and `sendRequest` for the network.
jest.mock('react-native-blob-util', () => {
  const { existsSync, promises: files } = require('node:fs');
  const rootDirectory = `${require('node:os').tmpdir()}/duru-${require('node:crypto').randomUUID()}`;
  const dirs = { DocumentDir: `${rootDirectory}/documents`, CacheDir: `${rootDirectory}/cache` };
  const sendRequest = jest.fn();
  return {
    rootDirectory,
    sendRequest,
    config: ({ path }) => ({
      async fetch(...request) {
        const { body, ...info } = await sendRequest(...request);
        await files.mkdir(dirs.CacheDir, { recursive: true });
        await files.writeFile(path, body);
        return { info: () => info };
      },
    }),
    fs: {
      dirs,
      exists: async path => existsSync(path),
      mkdir: path => files.mkdir(path, { recursive: true }),
      unlink: path => files.rm(path, { recursive: true }),
      ls: files.readdir,
      mv: files.rename,
      cp: files.copyFile,
      readFile: files.readFile,
    },
    MediaCollection: { copyToMediaStore: jest.fn() },
  };
});

jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  const commands = { injectJavaScript: jest.fn() };
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => commands);
    return createElement('NativeWebView', props);
  }
  return { WebView, commands };
});
