import { build, preview } from 'vite';

import { createPreviewConfig } from './preview-config';
import { createTemporaryDatabase, dropDatabase } from './server/databases';
import { startMailCatcher } from './server/mail-catcher';
import { startServerProcess } from './server/server-process';

export async function buildPreview(): Promise<void> {
  await build(createPreviewConfig('production'));
}

/** Serves the built preview with its own server and database, for browser tests and benchmarks. */
export async function startPreviewStack(environment: NodeJS.ProcessEnv = {}) {
  const databaseUrl = await createTemporaryDatabase();
  const mailCatcher = await startMailCatcher();
  const api = await startServerProcess({
    PORT: '0',
    DATABASE_URL: databaseUrl,
    ...mailCatcher.environment,
    ...environment,
  });
  const previewServer = await preview({
    ...createPreviewConfig('production', api.url),
    // A phone reads its bundle from disk. Chromium reuses compiled code only if it does so too.
    preview: { port: 0, headers: { 'Cache-Control': 'max-age=3600' } },
  });
  return {
    databaseUrl,
    mailCatcher,
    apiUrl: api.url,
    appUrl: previewServer.resolvedUrls?.local[0] ?? '',
    async stop() {
      await previewServer.close();
      await api.stop();
      await mailCatcher.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
