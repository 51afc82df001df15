import { GroupCommitter } from '../../src/trips/group-committer';
import { TripRecordsRepository } from '../../src/trips/trip-records.repository';

/** Its cache is empty, so it reads what the database holds. */
export function createRecordsRepository({ database }) {
  return new TripRecordsRepository(database, new GroupCommitter(database));
}
