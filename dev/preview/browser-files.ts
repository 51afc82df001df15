import type { FileDescription, Files, KeptFile } from '../../mobile/src/platform/platform';

const CACHE_NAME = 'kept-files';
const VERSION_HEADER = 'X-Version';

function startBrowserDownload(file: KeptFile, { name }: FileDescription): void {
  Object.assign(document.createElement('a'), { href: file.path, download: name }).click();
}

/** Cache Storage stands in for the disk, and a browser download for saving and sharing. */
export const browserFiles: Files = {
  async downloadFile({ url, headers, mediaType }, { key, version = 0 }) {
    const response = await fetch(url, { headers }).catch(() => null);
    const blob = await response?.blob().catch(() => null);
    if (!response?.ok || !blob?.type.startsWith(mediaType)) {
      return { errorBody: (await blob?.text()) ?? '' };
    }
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${key}`, new Response(blob, { headers: { [VERSION_HEADER]: `${version}` } }));
    return { file: { path: URL.createObjectURL(blob), version } };
  },

  async findFile(key) {
    const cache = await caches.open(CACHE_NAME);
    const response = await cache.match(`/${key}`);
    if (!response) {
      return null;
    }
    const version = Number(response.headers.get(VERSION_HEADER));
    return { path: URL.createObjectURL(await response.blob()), version };
  },

  shareFile(file, description) {
    startBrowserDownload(file, description);
    return Promise.resolve();
  },

  saveFile(file, description) {
    startBrowserDownload(file, description);
    return Promise.resolve(true);
  },

  async removeFiles(keyPrefix) {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      if (new URL(request.url).pathname.startsWith(`/${keyPrefix}`)) {
        await cache.delete(request);
      }
    }
  },
};
