import { hash, randomBytes } from 'node:crypto';

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so a fast unsalted hash is enough. */
export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns an empty string when `authorizationHeader` has no bearer token. */
export function parseBearerToken(authorizationHeader: string | undefined): string {
  return authorizationHeader?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
}
