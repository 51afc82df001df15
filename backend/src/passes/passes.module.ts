import { Module } from '@nestjs/common';

import { EstimatesModule } from '../estimates/estimates.module';
import { LegsModule } from '../legs/legs.module';
import { RatesModule } from '../rates/rates.module';
import { TripsModule } from '../trips/trips.module';
import { PassesController } from './passes.controller';
import { PassesService } from './passes.service';

@Module({
  imports: [EstimatesModule, LegsModule, RatesModule, TripsModule],
  controllers: [PassesController],
  providers: [PassesService],
  exports: [PassesService],
})
export class PassesModule {}
