import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { RolldownOptions } from 'rolldown';

/** Bundles Duru's own TypeScript, with decorator metadata. Packages load from `node_modules`. */
export function createServerBundleOptions(
  input: string[],
  outputDirectory: string,
): RolldownOptions {
  return {
    input,
    platform: 'node',
    external: /^(?!@duru\/|@oxc-project\/|[A-Z]:)[@\w]/,
    output: { dir: outputDirectory, sourcemap: true },
  };
}

const sourceDirectory = path.join(import.meta.dirname, 'src');
const entryPaths = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
  .filter(filePath => /^main\.ts$|\.(worker|cli)\.ts$/.test(filePath))
  .map(filePath => path.join(sourceDirectory, filePath));

export default createServerBundleOptions(entryPaths, path.join(import.meta.dirname, 'dist'));
