import { createServer } from 'vite';

import { createPreviewConfig } from './preview-config';
import { formatMail, startMailCatcher } from './server/mail-catcher';
import { startServerProcess } from './server/server-process';

const mailCatcher = await startMailCatcher(mail => console.log(formatMail(mail)));

// The server prints its own one-line reason when it cannot start.
const api = await startServerProcess(mailCatcher.environment).catch(() => process.exit(1));

const preview = await createServer(createPreviewConfig('development', api.url));
await preview.listen();

console.log(`
Duru is running.
  App: ${preview.resolvedUrls?.local[0]}phone.html
  API: ${api.url}/openapi.json
  Mail: ${mailCatcher.inboxUrl}
`);
