import { Module } from '@nestjs/common';

import { TransitController } from './transit.controller';
import { TransitRepository } from './transit.repository';
import { TransitService } from './transit.service';

@Module({
  controllers: [TransitController],
  providers: [TransitRepository, TransitService],
  exports: [TransitService],
})
export class TransitModule {}
