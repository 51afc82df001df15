import { Module } from '@nestjs/common';

import { EstimatesRepository } from '../estimates/estimates.repository';
import { LiveModule } from '../live/live.module';
import { TripsModule } from '../trips/trips.module';
import { LinksRepository } from './links.repository';
import { LinksService } from './links.service';
import { MembersRepository } from './members.repository';
import { MembersService } from './members.service';
import { PublicOrigin } from './public-origin';
import { SharingController } from './sharing.controller';

@Module({
  imports: [LiveModule, TripsModule],
  controllers: [SharingController],
  providers: [
    EstimatesRepository,
    LinksRepository,
    LinksService,
    MembersRepository,
    MembersService,
    PublicOrigin,
  ],
  exports: [LinksService, PublicOrigin],
})
export class SharingModule {}
