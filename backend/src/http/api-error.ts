import { ERROR_STATUSES, type ErrorCode } from '@duru/core/api/errors';

/** Answered as `{code, message, ...details}`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: object = {},
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUSES[this.code];
  }
}
