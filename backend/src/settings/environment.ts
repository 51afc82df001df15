import { existsSync } from 'node:fs';

import { resolveBackendPath } from '../paths';

/** Adds the repository's optional `.env` to the process's variables, which take precedence. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  const filePath = resolveBackendPath('..', '.env');
  if (existsSync(filePath)) {
    process.loadEnvFile(filePath);
  }
  return process.env;
}
