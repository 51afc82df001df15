import { Module } from '@nestjs/common';

import { RatesModule } from '../rates/rates.module';
import { TransitModule } from '../transit/transit.module';
import { TripsModule } from '../trips/trips.module';
import { TicketsController } from './tickets.controller';
import { TicketsService } from './tickets.service';

@Module({
  imports: [RatesModule, TransitModule, TripsModule],
  controllers: [TicketsController],
  providers: [TicketsService],
  exports: [TicketsService],
})
export class TicketsModule {}
