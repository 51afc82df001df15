import type { QueryOf } from '@duru/core/api/endpoint';
import { getSuggestions, type Suggestions } from '@duru/core/api/suggestions';
import { Controller, Query } from '@nestjs/common';

import { Route } from '../http/route.decorator';
import { suggestOtherCities } from './also-chose';
import { CityGraph } from './city-graph';
import { NextStopModel } from './next-stop-model';
import { suggestNextStops } from './next-stops';
import { PlanIndex } from './plan-index';

@Controller()
export class SuggestionsController {
  constructor(
    private readonly graph: CityGraph,
    private readonly model: NextStopModel,
    private readonly planIndex: PlanIndex,
  ) {}

  @Route(getSuggestions)
  async getSuggestions(
    @Query({ schema: getSuggestions.query }) query: QueryOf<typeof getSuggestions>,
  ): Promise<Suggestions> {
    const route = query.route.map(cityId => this.graph.getIndex(cityId));
    const plans = await this.planIndex.getPlans();
    return {
      ...suggestNextStops(plans, this.model, route),
      ...suggestOtherCities(plans, route),
    };
  }
}
