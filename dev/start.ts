import { createServer } from 'vite';

import { createPreviewConfig } from './preview-config';
import { startServerProcess } from './server/server-process';

// The server prints its own one-line reason when it cannot start.
const api = await startServerProcess().catch(() => process.exit(1));

const preview = await createServer(createPreviewConfig('development', api.url));
await preview.listen();

console.log(`
Duru is running.
  App: ${preview.resolvedUrls?.local[0]}phone.html
  API: ${api.url}/openapi.json
`);
