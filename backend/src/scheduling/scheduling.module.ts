import { Module } from '@nestjs/common';

import { LegsModule } from '../legs/legs.module';
import { TransitModule } from '../transit/transit.module';
import { TripsModule } from '../trips/trips.module';
import { SchedulingController } from './scheduling.controller';
import { SchedulingService } from './scheduling.service';

@Module({
  imports: [LegsModule, TransitModule, TripsModule],
  controllers: [SchedulingController],
  providers: [SchedulingService],
  exports: [SchedulingService],
})
export class SchedulingModule {}
