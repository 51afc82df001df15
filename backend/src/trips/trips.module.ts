import { Module } from '@nestjs/common';

import { GroupCommitter } from './group-committer';
import { TripDeletionService } from './trip-deletion.service';
import { TripEditsService } from './trip-edits.service';
import { TripEvents } from './trip-events';
import { TripListsRepository } from './trip-lists.repository';
import { TripRecordsRepository } from './trip-records.repository';
import { TripsController } from './trips.controller';
import { TripsRepository } from './trips.repository';
import { TripsService } from './trips.service';

@Module({
  controllers: [TripsController],
  providers: [
    GroupCommitter,
    TripsRepository,
    TripRecordsRepository,
    TripListsRepository,
    TripsService,
    TripEditsService,
    TripDeletionService,
    TripEvents,
  ],
  exports: [TripsService, TripEvents],
})
export class TripsModule {}
