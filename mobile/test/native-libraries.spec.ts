import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { MOBILE_DIRECTORY, ROOT_DIRECTORY, runReactNative } from './react-native-cli';

function readManifest(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

const nativeManifests = Object.keys(readManifest(MOBILE_DIRECTORY).dependencies)
  .map(name => path.join(ROOT_DIRECTORY, 'node_modules', name))
  .filter(directory => existsSync(path.join(directory, 'android')))
  .map(readManifest)
  .filter(({ name }) => name !== 'react-native');

test('every native library autolinks on both platforms', async () => {
  const { dependencies } = JSON.parse((await runReactNative('config')).stdout);

  const linkedNames = Object.values(dependencies)
    .filter(({ platforms }) => platforms.android && platforms.ios)
    .map(({ name }) => name);
  expect(new Set(linkedNames)).toEqual(new Set(nativeManifests.map(({ name }) => name)));
});

test('Codegen generates the bindings of every library that has a specification', async () => {
  const outputPath = path.join(MOBILE_DIRECTORY, 'dist/codegen');
  rmSync(outputPath, { recursive: true, force: true });

  await runReactNative('codegen', { platform: 'all', outputPath });

  const expectedNames = nativeManifests
    .filter(({ codegenConfig }) => codegenConfig && !codegenConfig.includesGeneratedCode)
    .map(({ codegenConfig }) => codegenConfig.name);
  const generatedNames = readdirSync(outputPath, { recursive: true }).map(file =>
    path.basename(file),
  );
  expect(generatedNames).toEqual(expect.arrayContaining(expectedNames));
});
