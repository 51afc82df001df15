import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const runCommand = promisify(execFile);

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');

export function runReactNative(command, options = {}) {
  return runCommand(
    process.execPath,
    [
      path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js'),
      command,
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    ],
    { cwd: MOBILE_DIRECTORY, env: { ...process.env, NODE_ENV: 'production' } },
  );
}
