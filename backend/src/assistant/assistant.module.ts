import { Module } from '@nestjs/common';

import { EstimatesModule } from '../estimates/estimates.module';
import { LegsModule } from '../legs/legs.module';
import { PassesModule } from '../passes/passes.module';
import { RequestsModule } from '../requests/requests.module';
import { RatesModule } from '../rates/rates.module';
import { SchedulingModule } from '../scheduling/scheduling.module';
import { TicketsModule } from '../tickets/tickets.module';
import { TransitModule } from '../transit/transit.module';
import { TripsModule } from '../trips/trips.module';
import { AssistantTools } from './assistant-tools';
import { AssistantController } from './assistant.controller';
import { AssistantRepository } from './assistant.repository';
import { AssistantService } from './assistant.service';

@Module({
  imports: [
    EstimatesModule,
    LegsModule,
    PassesModule,
    RequestsModule,
    RatesModule,
    SchedulingModule,
    TicketsModule,
    TransitModule,
    TripsModule,
  ],
  controllers: [AssistantController],
  providers: [AssistantRepository, AssistantService, AssistantTools],
})
export class AssistantModule {}
