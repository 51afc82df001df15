import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

/** The directory is removed when the current test ends. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'duru-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}
