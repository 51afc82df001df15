import { fork, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

import { resolveBackendPath } from '@duru/backend/paths';

export interface ServerProcess {
  url: string;
  process: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** The options that `npm start` gives to Node. */
function readHeapOptions(): string[] {
  const manifestText = readFileSync(resolveBackendPath('../package.json'), 'utf8');
  const { config } = JSON.parse(manifestText) as { config: { heap_options: string } };
  return config.heap_options.split(' ');
}

async function waitUntilListening(
  child: ChildProcess,
  subscribeToUrl: (listener: (url: string) => void) => void,
): Promise<ServerProcess> {
  const exitEvent = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    subscribeToUrl(resolve);
    child.once('exit', exitCode => reject(new Error(`server exited with code ${exitCode}`)));
  });
  return {
    url,
    process: child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exitEvent;
    },
  };
}

/**
 * Starts the bundle made by `npm run build:dev`, and resolves once it has reported its URL.
 * With `pipesOutput`, the caller must read `process.stdout` and `process.stderr`.
 */
export function startServerProcess(
  environment: NodeJS.ProcessEnv = {},
  {
    entryPath = resolveBackendPath('.cache/dev-server/main.js'),
    execArgv = readHeapOptions(),
    pipesOutput = false,
  } = {},
): Promise<ServerProcess> {
  const child = fork(entryPath, {
    env: { ...process.env, ...environment },
    execArgv,
    silent: pipesOutput,
  });
  return waitUntilListening(child, listener => child.once('message', listener));
}

/** Runs what `npm start` runs. The caller must read `stdout` and `stderr`. */
export function spawnProductionServer(databaseUrl: string, environment: NodeJS.ProcessEnv = {}) {
  const settings = {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    PUBLIC_URL: 'https://duru.example',
  };
  return spawn(process.execPath, [...readHeapOptions(), resolveBackendPath('dist/main.js')], {
    env: { ...process.env, ...settings, ...environment },
  });
}

/** Resolves once the server has logged its URL, and discards the rest of its log. */
export function startProductionServer(
  databaseUrl: string,
  environment?: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawnProductionServer(databaseUrl, environment);
  child.stderr.pipe(process.stderr);
  return waitUntilListening(child, listener => {
    const lines = createInterface(child.stdout).on('line', line => {
      const url = /listening on (http[^"]+)/.exec(line)?.[1];
      if (url) {
        lines.close();
        child.stdout.resume();
        listener(url);
      }
    });
  });
}
