/** A token is this many random bytes in hex, which chat apps never cut off the end of a link. */
export const LINK_TOKEN_BYTES = 16;

const TOKEN_PATTERN = new RegExp(`\\b[0-9a-f]{${2 * LINK_TOKEN_BYTES}}\\b`);

/** Finds the token in a code, a link or a whole forwarded message. */
export function extractLinkToken(text: string): string | undefined {
  const normalizedText = text
    .toLowerCase()
    .replace(/%2f/g, '/')
    .replace(/[\u200b-\u200f\u2060]/g, '');
  const tokenInLink = normalizedText.split('invite/')[1]?.match(TOKEN_PATTERN);
  // A code that was wrapped over lines, or typed in groups, is whole again without its separators.
  const joinedText = normalizedText.replace(/[\s-]/g, '');
  return (tokenInLink ??
    normalizedText.match(TOKEN_PATTERN) ??
    joinedText.match(TOKEN_PATTERN))?.[0];
}

export function isLinkToken(text: string): boolean {
  return text.match(TOKEN_PATTERN)?.[0] === text;
}
