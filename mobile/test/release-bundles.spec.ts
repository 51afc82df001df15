import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { beforeAll, describe, expect, test } from 'vitest';

const runCommand = promisify(execFile);

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
const HERMES_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const BUILD_TIMEOUT_MS = 600_000;

// hermes-compiler ships no binary for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch !== 'x64');

describe.each(['android', 'ios'])('%s release bundle', platform => {
  const bundlePath = path.join(MOBILE_DIRECTORY, 'dist', `${platform}.bundle`);

  beforeAll(async () => {
    mkdirSync(path.dirname(bundlePath), { recursive: true });
    const options = {
      platform,
      dev: 'false',
      'entry-file': 'index.js',
      'bundle-output': bundlePath,
      'sourcemap-output': `${bundlePath}.map`,
    };
    await runCommand(
      process.execPath,
      [
        path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js'),
        'bundle',
        ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
      ],
      { cwd: MOBILE_DIRECTORY, env: { ...process.env, NODE_ENV: 'production' } },
    );
  }, BUILD_TIMEOUT_MS);

  test('is under 6 MB', () => {
    expect(statSync(bundlePath).size).toBeLessThan(6_000_000);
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
