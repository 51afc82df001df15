import { Module } from '@nestjs/common';

import { LegsModule } from '../legs/legs.module';
import { DayTripsController } from './day-trips.controller';

@Module({ imports: [LegsModule], controllers: [DayTripsController] })
export class DayTripsModule {}
