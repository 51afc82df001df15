import { Module } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import { IntercityRouter } from '../legs/intercity-router';
import { LegsModule } from '../legs/legs.module';
import { TripsModule } from '../trips/trips.module';
import { CityGraph } from './city-graph';
import { NextStopModel } from './next-stop-model';
import { PlanIndex } from './plan-index';
import { PlanRecorder } from './plan-recorder';
import { PlansRepository } from './plans.repository';
import { SuggestionsController } from './suggestions.controller';

@Module({
  imports: [LegsModule, TripsModule],
  controllers: [SuggestionsController],
  providers: [
    PlansRepository,
    PlanIndex,
    PlanRecorder,
    {
      provide: CityGraph,
      inject: [Catalogue, IntercityRouter],
      useFactory: (catalogue: Catalogue, router: IntercityRouter) =>
        new CityGraph(catalogue.tables.cities, router),
    },
    {
      provide: NextStopModel,
      inject: [Catalogue, CityGraph],
      useFactory: (catalogue: Catalogue, graph: CityGraph) => new NextStopModel(catalogue, graph),
    },
  ],
  exports: [CityGraph, PlanIndex, PlanRecorder, PlansRepository],
})
export class PlansModule {}
