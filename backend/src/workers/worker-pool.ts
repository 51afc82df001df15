import { availableParallelism } from 'node:os';

import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { Piscina } from 'piscina';

import { resolveBackendPath } from '../paths';

async function createPool(): Promise<Piscina> {
  const { Piscina } = await import('piscina');
  return new Piscina({
    minThreads: 0,
    maxThreads: Math.min(4, availableParallelism()),
    idleTimeout: 60_000,
  });
}

/** Runs CPU-bound tasks off the event loop. Threads start on demand and stop when idle. */
@Injectable()
export class WorkerPool implements OnApplicationShutdown {
  private pool: Promise<Piscina> | undefined;

  /** Calls the default export of `src/<feature>/<workerName>.worker.ts` with `input`. */
  async runTask<Output>(workerName: string, input: unknown): Promise<Output> {
    const filename = resolveBackendPath('dist', `${workerName}.worker.js`);
    const pool = await (this.pool ??= createPool());
    return pool.run(input, { filename }) as Promise<Output>;
  }

  async onApplicationShutdown(): Promise<void> {
    await (await this.pool)?.destroy();
  }
}
