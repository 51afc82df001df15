import { Module } from '@nestjs/common';

import { EntitlementsModule } from '../entitlements/entitlements.module';
import { FlightsModule } from '../flights/flights.module';
import { LegsModule } from '../legs/legs.module';
import { RatesModule } from '../rates/rates.module';
import { TripsModule } from '../trips/trips.module';
import { EstimateOptionsService } from './estimate-options.service';
import { EstimatePricer } from './estimate-pricer';
import { EstimatesController } from './estimates.controller';
import { EstimatesRepository } from './estimates.repository';
import { EstimatesService } from './estimates.service';
import { TypicalTotalsService } from './typical-totals.service';

@Module({
  imports: [EntitlementsModule, FlightsModule, LegsModule, RatesModule, TripsModule],
  controllers: [EstimatesController],
  providers: [
    EstimateOptionsService,
    EstimatePricer,
    EstimatesRepository,
    EstimatesService,
    TypicalTotalsService,
  ],
  exports: [EstimatesService, TypicalTotalsService],
})
export class EstimatesModule {}
