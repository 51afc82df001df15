import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { RolldownOptions } from 'rolldown';

import { createPdfFontsPlugin } from './build/pdf-fonts-plugin';

import manifest from './package.json' with { type: 'json' };

/** The framework is well over a thousand files, and loading them would double the start-up time. */
const BUNDLED_PACKAGE_PATTERN = /^(@duru|@nestjs|rxjs|zod)\b/;
const EXTERNAL_PACKAGES = Object.keys(manifest.dependencies).filter(
  name => !BUNDLED_PACKAGE_PATTERN.test(name),
);
/** Nest imports these only for features that Duru does not use, and they are not installed. */
const OPTIONAL_PACKAGES = [
  '@nestjs/microservices',
  '@nestjs/websockets',
  '@nestjs/platform-express',
  '@fastify',
  'class-transformer',
  'class-validator',
];

/** Bundles Duru's own TypeScript, with decorator metadata. Most packages load from `node_modules`. */
export function createServerBundleOptions(
  input: string[],
  outputDirectory: string,
): RolldownOptions {
  return {
    input,
    platform: 'node',
    external: [...EXTERNAL_PACKAGES, ...OPTIONAL_PACKAGES].map(name => new RegExp(`^${name}(/|$)`)),
    output: { dir: outputDirectory, sourcemap: true, comments: { jsdoc: false } },
  };
}

const sourceDirectory = path.join(import.meta.dirname, 'src');
const entryPaths = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
  .filter(filePath => /^main\.ts$|\.(worker|cli)\.ts$/.test(filePath))
  .map(filePath => path.join(sourceDirectory, filePath));

export default {
  ...createServerBundleOptions(entryPaths, path.join(import.meta.dirname, 'dist')),
  plugins: [createPdfFontsPlugin()],
} satisfies RolldownOptions;
