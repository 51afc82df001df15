import path from 'node:path';

import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

import { createWorkletsPlugin } from './worklets-plugin';

// React Native libraries ship their browser code as `.web.*` files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Runs the real app in a browser, and forwards its API calls to `apiUrl`. */
export function createPreviewConfig(
  mode: 'development' | 'production',
  apiUrl?: string,
): InlineConfig {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    configFile: false,
    root: path.join(import.meta.dirname, 'preview'),
    mode,
    logLevel: 'warn',
    define,
    plugins: [react(), createWorkletsPlugin()],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      chunkSizeWarningLimit: 6000,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes,
        checks: { pluginTimings: false },
        // Hermes evaluates a module when it is imported, so only start-up code is loaded at first.
        output: {
          codeSplitting: { groups: [{ name: 'initial', tags: ['$initial'] }, { name: 'lazy' }] },
          strictExecutionOrder: true,
        },
      },
    },
    server: {
      host: '127.0.0.1',
      proxy: apiUrl ? { '^/(v1/|health$)': { target: apiUrl, ws: true } } : undefined,
    },
  };
}
