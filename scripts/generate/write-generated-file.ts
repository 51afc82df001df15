import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

/** `relativePath` starts at the repository root, and must be git-ignored. */
export function writeGeneratedFile(relativePath: string, content: string | Uint8Array): void {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}
