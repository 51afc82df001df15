import type { ErrorCode } from '@duru/core/api/errors';

/** `offline` means that no answer came from Duru's server. */
export type FailureCode = ErrorCode | 'offline';

export class ApiError extends Error {
  readonly code: FailureCode;
  readonly body: unknown;

  constructor(code: FailureCode, message: string, body?: unknown) {
    super(message);
    this.code = code;
    this.body = body;
  }
}

export function hasErrorCode(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
