import path from 'node:path';

import backendOptions, { createServerBundleOptions } from '../../backend/rolldown.config.ts';

// The output is inside `backend/` so that it resolves the backend's own package versions.
const outputDirectory = path.join(import.meta.dirname, '../../backend/.cache/dev-server');

export default [
  backendOptions,
  createServerBundleOptions([path.join(import.meta.dirname, 'main.ts')], outputDirectory),
];
