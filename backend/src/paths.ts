import { createRequire } from 'node:module';
import path from 'node:path';

// Resolved by package name, so the result is the same from source files and from any bundle.
const BACKEND_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@duru/backend/package.json'),
);

export function resolveBackendPath(...segments: string[]): string {
  return path.join(BACKEND_DIRECTORY, ...segments);
}
