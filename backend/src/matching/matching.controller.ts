import type { BodyOf, ResponseOf } from '@duru/core/api/endpoint';
import { getLatestMatch, matchRoutes, type MatchResult } from '@duru/core/api/matching';
import { Body, Controller } from '@nestjs/common';

import { CurrentCaller, type Caller } from '../accounts/caller';
import { Route } from '../http/route.decorator';
import { RouteRequestsService } from './route-requests.service';

@Controller()
export class MatchingController {
  constructor(private readonly requests: RouteRequestsService) {}

  @Route(matchRoutes)
  matchRoutes(
    @CurrentCaller() caller: Caller,
    @Body({ schema: matchRoutes.body }) body: BodyOf<typeof matchRoutes>,
  ): Promise<MatchResult> {
    return this.requests.answerRequest(caller, body);
  }

  @Route(getLatestMatch)
  async getLatestMatch(
    @CurrentCaller() caller: Caller,
  ): Promise<ResponseOf<typeof getLatestMatch>> {
    return { match: await this.requests.findLatestResult(caller) };
  }
}
