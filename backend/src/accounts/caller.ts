import type { PackKind } from '@duru/core/api/packs';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

import { ApiError } from '../http/api-error';

/** The account that a device token belongs to. */
export interface Identity {
  accountId: string;
  /** The highest kind among the account's active packs. */
  packKind: PackKind | null;
}

/** The authenticated account behind a request. */
export interface Caller extends Identity {
  clientAddress: string;
}

export interface AuthenticatedRequest extends FastifyRequest {
  caller: Caller;
}

export const CurrentCaller = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().caller,
);

/** Not a 401, which would sign the phone out: after a merge its token is valid for another account. */
export function createAccountGoneError(): ApiError {
  return new ApiError('unavailable', 'The account was merged or deleted during this request');
}
