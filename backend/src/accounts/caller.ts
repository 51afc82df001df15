import type { PackKind } from '@duru/core/api/packs';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

/** The authenticated account behind a request. */
export interface Caller {
  accountId: string;
  /** The highest kind among the account's active packs. */
  packKind: PackKind | null;
}

export interface AuthenticatedRequest extends FastifyRequest {
  caller: Caller;
}

export const CurrentCaller = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().caller,
);
