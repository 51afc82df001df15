import { Module } from '@nestjs/common';

import { EditArchiver } from './edit-archiver';
import { GroupCommitter } from './group-committer';
import { ProcessedEditsRepository } from './processed-edits.repository';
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
    EditArchiver,
    GroupCommitter,
    ProcessedEditsRepository,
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
