/** Device tokens and link tokens are at least this long. */
const TOKEN_PATTERN = /[\w-]{32,}/g;

/** An unexpected error's message may quote its input, so anything shaped like a token is removed. */
export function describeError(error: unknown): string {
  const description = (error instanceof Error && error.stack) || String(error);
  return description.replace(TOKEN_PATTERN, '[redacted]');
}
