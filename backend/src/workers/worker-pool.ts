import { availableParallelism } from 'node:os';

import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';

import { resolveBackendPath } from '../paths';

/** Runs CPU-bound tasks off the event loop. Threads start on demand and stop when idle. */
@Injectable()
export class WorkerPool implements OnApplicationShutdown {
  private readonly pool = new Piscina({
    minThreads: 0,
    maxThreads: Math.min(4, availableParallelism()),
    idleTimeout: 60_000,
  });

  /** Calls the default export of `src/<feature>/<workerName>.worker.ts` with `input`. */
  runTask<Output>(workerName: string, input: unknown): Promise<Output> {
    const filename = resolveBackendPath('dist', `${workerName}.worker.js`);
    return this.pool.run(input, { filename }) as Promise<Output>;
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.destroy();
  }
}
