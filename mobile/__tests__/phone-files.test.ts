import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';

import { PermissionsAndroid, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { ApiClient } from '../src/api/client';
import { phoneFiles } from '../src/platform/phone-files';

const ENDPOINT = { method: 'GET', path: '/file', summary: '', contentType: 'application/pdf' };
const KEY = 'trips/1/guidebook';
const DESCRIPTION = { name: '파리.pdf', mediaType: 'application/pdf' };
const { CacheDir } = BlobUtil.fs.dirs;

const onUnauthorized = jest.fn();
const api = new ApiClient({ baseUrl: 'http://127.0.0.1:9', getToken: () => 'abc', onUnauthorized });

function downloadTestFile({
  status = 200,
  contentType = 'application/pdf',
  body = '%PDF',
  version = 1,
}) {
  BlobUtil.sendRequest.mockResolvedValue({
    status,
    headers: { 'content-type': contentType },
    body,
  });
  return api.download(phoneFiles, ENDPOINT, {}, { key: KEY, extension: 'pdf', version });
}

function downloadError(status, code) {
  const body = JSON.stringify({ code, message: code });
  return downloadTestFile({ status, contentType: 'application/json', body });
}

afterEach(() => {
  rmSync(BlobUtil.rootDirectory, { recursive: true, force: true });
  Platform.OS = 'ios';
});

test('sends the bearer token', async () => {
  await downloadTestFile({});

  expect(BlobUtil.sendRequest).toHaveBeenCalledWith('GET', 'http://127.0.0.1:9/file', {
    Authorization: 'Bearer abc',
  });
});

test('finds a downloaded file with its version', async () => {
  const { path } = await downloadTestFile({ version: 7 });

  expect(await phoneFiles.findFile(KEY)).toEqual({ path, version: 7 });
});

test('a new download deletes the earlier copy', async () => {
  const { path } = await downloadTestFile({ version: 1 });
  await downloadTestFile({ version: 2 });

  expect(existsSync(path)).toBe(false);
});

test("rejects with the server's error code", async () => {
  await expect(downloadError(402, 'pack_required')).rejects.toMatchObject({
    code: 'pack_required',
  });
});

test('reports a token that the server refuses', async () => {
  await downloadError(401, 'unauthorized').catch(() => null);

  expect(onUnauthorized).toHaveBeenCalledWith('abc');
});

test('a network failure counts as offline', async () => {
  BlobUtil.sendRequest.mockRejectedValueOnce(new Error('connection reset'));

  await expect(downloadTestFile({})).rejects.toMatchObject({ code: 'offline' });
});

test('a Wi-Fi sign-in page replaces nothing and leaves no temporary file', async () => {
  await downloadTestFile({});
  await downloadTestFile({ contentType: 'text/html', body: '<html>', version: 2 }).catch(
    () => null,
  );

  expect(readFileSync((await phoneFiles.findFile(KEY)).path, 'utf8')).toBe('%PDF');
  expect(readdirSync(CacheDir)).toEqual([]);
});

test('removes every file under a key prefix', async () => {
  await downloadTestFile({});
  await phoneFiles.removeFiles('trips/1/');

  expect(await phoneFiles.findFile(KEY)).toBeNull();
});

test('shares a named copy from the cache', async () => {
  await phoneFiles.shareFile(await downloadTestFile({}), DESCRIPTION);

  expect(decodeURI(Share.open.mock.calls[0][0].url)).toBe(`file://${CacheDir}/shared/파리.pdf`);
});

test('cancelling the iOS document picker is not an error', async () => {
  Share.open.mockRejectedValueOnce(new Error('CANCELLED'));

  expect(await phoneFiles.saveFile(await downloadTestFile({}), DESCRIPTION)).toBe(false);
});

test.each([
  { apiLevel: 29, expectedCopyCount: 1 },
  { apiLevel: 28, expectedCopyCount: 0 },
])(
  'without permission, Android API $apiLevel makes $expectedCopyCount copies in Downloads',
  async ({ apiLevel, expectedCopyCount }) => {
    Platform.OS = 'android';
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

    await phoneFiles.saveFile(await downloadTestFile({}), DESCRIPTION);

    expect(BlobUtil.MediaCollection.copyToMediaStore).toHaveBeenCalledTimes(expectedCopyCount);
  },
);
