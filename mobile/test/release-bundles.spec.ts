import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { minify } from 'rolldown/utils';
import { beforeAll, describe, expect, test } from 'vitest';

import { MOBILE_DIRECTORY, ROOT_DIRECTORY, runCommand, runReactNative } from './react-native-cli';

const HERMES_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist/bundles');
const BUILD_TIMEOUT_MS = 1_500_000;

// hermes-compiler ships no binary for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch !== 'x64');

beforeAll(() => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
});

describe.each(['android', 'ios'])('%s release bundle', platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);

  beforeAll(async () => {
    await runReactNative('bundle', {
      platform,
      config: path.join(import.meta.dirname, 'metro.config.js'),
      dev: 'false',
      // As in the Gradle and Xcode builds, since Hermes needs no minification.
      minify: 'false',
      'entry-file': 'index.js',
      'bundle-output': bundlePath,
      'sourcemap-output': `${bundlePath}.map`,
    });
  }, BUILD_TIMEOUT_MS);

  test('is under 6 MB when minified', async () => {
    const { code, errors } = await minify('bundle.js', readFileSync(bundlePath, 'utf8'));
    const byteCount = Buffer.byteLength(code);
    console.info(`${platform}: ${byteCount} bytes`);

    expect(errors).toEqual([]);
    expect(byteCount).toBeLessThan(6_000_000);
  });

  test('contains code only from mobile, core and packages', () => {
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    const topDirectories = sources
      .filter(path.isAbsolute)
      .map(source => path.relative(ROOT_DIRECTORY, source).split(path.sep)[0]);

    expect(new Set(topDirectories)).toEqual(new Set(['core', 'mobile', 'node_modules']));
  });

  test.runIf(hasHermesCompiler)(
    'compiles to Hermes bytecode',
    { timeout: BUILD_TIMEOUT_MS },
    async () => {
      const compilerPath = path.join(
        ROOT_DIRECTORY,
        'node_modules/hermes-compiler/hermesc',
        HERMES_DIRECTORIES[process.platform],
        'hermesc',
      );

      await runCommand(compilerPath, [
        '-w',
        '-O0',
        '-emit-binary',
        '-out',
        `${bundlePath}.hbc`,
        bundlePath,
      ]);

      expect(statSync(`${bundlePath}.hbc`).size).toBeGreaterThan(0);
    },
  );
});
