import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { resolveBackendPath } from '@duru/backend/paths';
import type { Endpoint } from '@duru/core/api/endpoint';

export interface Contract extends Endpoint {
  /** The name that it is exported by. */
  name: string;
}

function isEndpoint(value: unknown): value is Endpoint {
  return typeof value === 'object' && value !== null && 'method' in value && 'path' in value;
}

/** Finds every call in `core/src/api/`, so that tests and benchmarks also cover a new one. */
export async function listContracts(): Promise<Contract[]> {
  const directory = resolveBackendPath('../core/src/api');
  const modules = await Promise.all(
    readdirSync(directory)
      .filter(fileName => !fileName.endsWith('.spec.ts'))
      .map(fileName => pathToFileURL(path.join(directory, fileName)).href)
      .map(url => import(url) as Promise<Record<string, unknown>>),
  );
  return modules
    .flatMap(module => Object.entries(module))
    .flatMap(([name, value]) => (isEndpoint(value) ? { ...value, name } : []));
}
