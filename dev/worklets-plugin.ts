import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { transformSync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_SOURCES =
  /[\\/](mobile[\\/]src|react-native-(reanimated|worklets|gesture-handler|sortables)|@gorhom[\\/]bottom-sheet)[\\/].*\.[jt]sx?$/;

// Babel takes most of a build's time. `npm ci` clears this cache along with the packages.
const CACHE_DIRECTORY = path.join(import.meta.dirname, '../node_modules/.cache/worklets');

function transformWorklets(code: string, filename: string): string {
  const cachePath = path.join(CACHE_DIRECTORY, hash('sha1', filename + code));
  if (!existsSync(cachePath)) {
    const result = transformSync(code, {
      filename,
      babelrc: false,
      configFile: false,
      // The dependency scanner passes TypeScript that has not been transformed yet.
      parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(cachePath, result?.code ?? code);
  }
  return readFileSync(cachePath, 'utf8');
}

/** Does for the browser what the worklets Babel plugin does under Metro. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: WORKLET_SOURCES, code: /worklet|react-native-reanimated|Gesture/ },
      handler: (code, id) => ({ code: transformWorklets(code, id), map: null }),
    },
  };
}
