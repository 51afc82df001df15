import { Module } from '@nestjs/common';

import { LegsModule } from '../legs/legs.module';
import { TransitModule } from '../transit/transit.module';
import { TripsModule } from '../trips/trips.module';
import { GuidebookController } from './guidebook.controller';
import { GuidebookService } from './guidebook.service';

@Module({
  imports: [LegsModule, TransitModule, TripsModule],
  controllers: [GuidebookController],
  providers: [GuidebookService],
})
export class GuidebookModule {}
