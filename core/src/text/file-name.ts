const MAX_BASE_NAME_LENGTH = 50;
const FALLBACK_BASE_NAME = 'Duru';

/** Keeps only the letters and digits of `title`, so the name is safe in a path and in a header. */
export function createFileName(title: string, extension: string): string {
  const words = title.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? [FALLBACK_BASE_NAME];
  const baseName = Array.from(words.join('-')).slice(0, MAX_BASE_NAME_LENGTH).join('');
  return `${baseName}.${extension}`;
}
