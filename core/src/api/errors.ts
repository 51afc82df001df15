/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  bad_request: 400,
  invalid_receipt: 400,
  invalid_code: 400,
  unauthorized: 401,
  pack_required: 402,
  owner_only: 403,
  not_found: 404,
  removed: 404,
  deleted: 404,
  stale_version: 409,
  link_revoked: 410,
  too_large: 413,
  daily_cap: 429,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
