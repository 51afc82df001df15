import { isDeepStrictEqual } from 'node:util';

import type { BodyOf } from '@duru/core/api/endpoint';
import { MAX_FREE_REFINEMENTS, type MatchResult, type matchRoutes } from '@duru/core/api/matching';
import { createId } from '@duru/core/ids';
import { Injectable, type OnModuleInit } from '@nestjs/common';

import type { Caller } from '../accounts/caller';
import { Database, type Queryable } from '../database/database';
import { EntitlementsService } from '../entitlements/entitlements.service';
import { requirePack } from '../entitlements/require-pack';
import { ApiError } from '../http/api-error';
import { RequestsService } from '../requests/requests.service';
import { TripEvents } from '../trips/trip-events';
import { MatchingService } from './matching.service';
import { RouteRequestsRepository, type RouteRequest } from './route-requests.repository';

type MatchBody = BodyOf<typeof matchRoutes>;

function countRefinementsLeft({ packKind }: Caller, request: RouteRequest): number | null {
  if (packKind) {
    return null;
  }
  return request.isPicked ? 0 : Math.max(0, MAX_FREE_REFINEMENTS - request.refinementCount);
}

function presentRequest(caller: Caller, request: RouteRequest): MatchResult {
  const { id, text, conditions, routes } = request;
  const refinementsLeft = countRefinementsLeft(caller, request);
  return { requestId: id, text, conditions, routes, problem: null, refinementsLeft };
}

function createRequest(body: MatchBody) {
  if ('requestId' in body) {
    throw new ApiError('not_found', `requestId ${body.requestId} is not this account's`);
  }
  return { id: createId(), text: body.text, refinementCount: 0, isPicked: false };
}

/** Stores route requests, and decides what each one uses up. */
@Injectable()
export class RouteRequestsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: RouteRequestsRepository,
    private readonly parser: RequestsService,
    private readonly matching: MatchingService,
    private readonly entitlements: EntitlementsService,
    private readonly events: TripEvents,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(async event => {
      if (event.type === 'created' && event.requestId) {
        await this.repository.markPicked(event.trip.ownerId, event.requestId);
      }
    });
  }

  async findLatestResult(caller: Caller): Promise<MatchResult | null> {
    const request = await this.repository.findLatestRequest(caller.accountId);
    return request ? presentRequest(caller, request) : null;
  }

  async answerRequest(caller: Caller, body: MatchBody): Promise<MatchResult> {
    const conditions =
      'requestId' in body
        ? body.conditions
        : (body.conditions ?? (await this.parser.parseRequest(body.text)));
    const { routes, problem } = await this.matching.matchRoutes(conditions);

    return this.database.runTransaction(async transaction => {
      const storedRequest = await this.repository.lockRequest(transaction, caller.accountId, body);
      const request = { ...(storedRequest ?? createRequest(body)), conditions, routes };
      if (routes.length === 0) {
        return {
          ...presentRequest(caller, request),
          requestId: storedRequest?.id ?? null,
          problem,
        };
      }
      if (!storedRequest) {
        await this.entitlements.consumeRouteRequest(transaction, caller);
        return this.saveRequest(transaction, caller, request);
      }
      if (isDeepStrictEqual(conditions, storedRequest.conditions)) {
        return presentRequest(caller, storedRequest);
      }
      // Resending the text of a refined request is free, and leaves the refinement stored.
      return body.conditions
        ? this.saveRefinement(transaction, caller, request)
        : presentRequest(caller, request);
    });
  }

  private saveRefinement(transaction: Queryable, caller: Caller, request: RouteRequest) {
    if (countRefinementsLeft(caller, request) === 0) {
      requirePack(caller, 'self');
    }
    const refinementCount = request.refinementCount + 1;
    return this.saveRequest(transaction, caller, { ...request, refinementCount });
  }

  private async saveRequest(transaction: Queryable, caller: Caller, request: RouteRequest) {
    await this.repository.upsertRequest(transaction, caller.accountId, request);
    return presentRequest(caller, request);
  }
}
