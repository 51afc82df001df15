import {
  Inject,
  Injectable,
  type CanActivate,
  type ExecutionContext,
  type OnModuleInit,
} from '@nestjs/common';
import { HttpAdapterHost, Reflector } from '@nestjs/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { AuthenticatedRequest } from '../accounts/caller';
import { Database } from '../database/database';
import { normalizeClientAddress } from '../http/client-address';
import { Contract } from '../http/route.decorator';
import {
  ENDPOINT_RATE_LIMITS,
  RATE_LIMITS,
  type RateLimitName,
  type RateLimits,
} from './rate-limits';
import { SharedCounter } from './shared-counter';

/** Registered globally after `AuthGuard`, which identifies the account. */
@Injectable()
export class RateLimitGuard implements CanActivate, OnModuleInit {
  private readonly counters = new Map<RateLimitName, SharedCounter>();

  constructor(
    private readonly reflector: Reflector,
    private readonly adapterHost: HttpAdapterHost,
    private readonly database: Database,
    @Inject(RATE_LIMITS) private readonly limits: RateLimits,
  ) {}

  /** A hook runs before the body is read, and also for bad tokens, unknown paths and sockets. */
  onModuleInit(): void {
    const fastify = this.adapterHost.httpAdapter.getInstance<FastifyInstance>();
    fastify.addHook('onRequest', request => this.countRequest('addressRequests', request));
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const endpoint = this.reflector.get(Contract, context.getHandler());
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    if (!endpoint.isPublic) {
      await this.countRequest('accountRequests', request);
    }
    const limitName = ENDPOINT_RATE_LIMITS.get(endpoint);
    if (limitName) {
      await this.countRequest(limitName, request);
    }
    return true;
  }

  private countRequest(name: RateLimitName, request: FastifyRequest): Promise<void> {
    const limit = this.limits.requests[name];
    const counter = this.counters.get(name) ?? new SharedCounter(name, limit, this.database.pool);
    this.counters.set(name, counter);
    return counter.countRequest(
      limit.subject === 'account'
        ? (request as AuthenticatedRequest).caller.accountId
        : normalizeClientAddress(request.ip),
    );
  }
}
