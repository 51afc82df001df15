import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { resolveBackendPath } from '@duru/backend/paths';

export interface ServerProcess {
  url: string;
  process: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/**
 * Starts the bundle made by `npm run build:dev`, and resolves once it has reported its URL.
 * With `pipesOutput`, the caller must read `process.stdout` and `process.stderr`.
 */
export async function startServerProcess(
  environment: NodeJS.ProcessEnv = {},
  { entryPath = resolveBackendPath('.cache/dev-server/main.js'), pipesOutput = false } = {},
): Promise<ServerProcess> {
  const child = fork(entryPath, {
    env: { ...process.env, ...environment },
    execArgv: [],
    silent: pipesOutput,
  });
  const exitEvent = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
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
