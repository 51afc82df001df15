import { PermissionsAndroid, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type { FileDescription, Files, KeptFile } from './platform';

const DOWNLOAD_TIMEOUT_MS = 60_000;
/** Android 10, from which writing to Downloads needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

const { fs } = BlobUtil;
const SHARE_DIRECTORY = `${fs.dirs.CacheDir}/shared`;

/** Each key is a directory of files named `<milliseconds>.<version>.<extension>`. */
function getDirectory(key: string): string {
  return `${fs.dirs.DocumentDir}/kept/${key}`;
}

async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** The earlier copy is deleted only after the rename, so an interruption never loses both. */
async function replaceFile(sourcePath: string, directory: string, name: string): Promise<void> {
  if (!(await fs.exists(directory))) {
    await fs.mkdir(directory);
  }
  const earlierNames = await fs.ls(directory);
  await fs.mv(sourcePath, `${directory}/${name}`);
  await Promise.all(earlierNames.map(earlierName => removePath(`${directory}/${earlierName}`)));
}

/** Shares a copy, because Android's file provider exposes the cache but not the documents. */
async function openShareSheet(
  file: KeptFile,
  { name, mediaType }: FileDescription,
  saveToFiles: boolean,
): Promise<boolean> {
  await removePath(SHARE_DIRECTORY);
  await fs.mkdir(SHARE_DIRECTORY);
  await fs.cp(file.path, `${SHARE_DIRECTORY}/${name}`);
  const url = encodeURI(`file://${SHARE_DIRECTORY}/${name}`);
  const { success } = await Share.open({ url, type: mediaType, saveToFiles, failOnCancel: false });
  return success;
}

async function saveToIosFiles(file: KeptFile, description: FileDescription): Promise<boolean> {
  try {
    return await openShareSheet(file, description, true);
  } catch (error) {
    // The document picker rejects on cancel, whatever `failOnCancel` says.
    if (error instanceof Error && error.message.includes('CANCELLED')) {
      return false;
    }
    throw error;
  }
}

async function saveToDownloads(file: KeptFile, description: FileDescription): Promise<boolean> {
  if (Number(Platform.Version) < SCOPED_STORAGE_API_LEVEL) {
    const result = await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE');
    if (result !== 'granted') {
      return false;
    }
  }
  await BlobUtil.MediaCollection.copyToMediaStore(
    { name: description.name, parentFolder: '', mimeType: description.mediaType },
    'Download',
    file.path,
  );
  return true;
}

export const phoneFiles: Files = {
  async downloadFile({ url, headers, mediaType }, { key, extension, version = 0 }) {
    const name = `${Date.now()}.${version}.${extension}`;
    const temporaryPath = `${fs.dirs.CacheDir}/${name}.part`;
    try {
      const request = BlobUtil.config({ path: temporaryPath, timeout: DOWNLOAD_TIMEOUT_MS });
      const response = await request.fetch('GET', url, headers).catch(() => null);
      if (!response) {
        return { errorBody: '' };
      }
      const { status, headers: responseHeaders } = response.info() as {
        status: number;
        headers: Record<string, string>;
      };
      const contentType = new Headers(responseHeaders).get('Content-Type');
      if (status !== 200 || !contentType?.startsWith(mediaType)) {
        return { errorBody: String(await fs.readFile(temporaryPath, 'utf8').catch(() => '')) };
      }
      await replaceFile(temporaryPath, getDirectory(key), name);
      return { file: { path: `${getDirectory(key)}/${name}`, version } };
    } finally {
      await removePath(temporaryPath);
    }
  },

  async findFile(key) {
    const directory = getDirectory(key);
    const names = (await fs.exists(directory)) ? await fs.ls(directory) : [];
    const name = names.sort().pop();
    return name ? { path: `${directory}/${name}`, version: Number(name.split('.')[1]) } : null;
  },

  async shareFile(file, description) {
    await openShareSheet(file, description, false);
  },

  saveFile(file, description) {
    return Platform.OS === 'ios'
      ? saveToIosFiles(file, description)
      : saveToDownloads(file, description);
  },

  async removeFiles(keyPrefix) {
    await removePath(getDirectory(keyPrefix));
    await removePath(SHARE_DIRECTORY);
  },
};
