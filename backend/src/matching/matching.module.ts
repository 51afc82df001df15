import { Module } from '@nestjs/common';

import { EntitlementsModule } from '../entitlements/entitlements.module';
import { EstimatesModule } from '../estimates/estimates.module';
import { FlightsModule } from '../flights/flights.module';
import { LegsModule } from '../legs/legs.module';
import { PlansModule } from '../plans/plans.module';
import { RequestsModule } from '../requests/requests.module';
import { TripsModule } from '../trips/trips.module';
import { MatcherWarmUp } from './matcher-warm-up';
import { MatchingController } from './matching.controller';
import { MatchingService } from './matching.service';
import { RouteRequestsRepository } from './route-requests.repository';
import { RouteRequestsService } from './route-requests.service';

@Module({
  imports: [
    EntitlementsModule,
    EstimatesModule,
    FlightsModule,
    LegsModule,
    PlansModule,
    RequestsModule,
    TripsModule,
  ],
  controllers: [MatchingController],
  providers: [MatcherWarmUp, MatchingService, RouteRequestsRepository, RouteRequestsService],
})
export class MatchingModule {}
