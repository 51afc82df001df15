import { Module } from '@nestjs/common';

import { TripsModule } from '../trips/trips.module';
import { ExportsController } from './exports.controller';

@Module({ imports: [TripsModule], controllers: [ExportsController] })
export class ExportsModule {}
