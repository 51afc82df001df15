import { Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';

import { BATCH_OPTIONS } from '../database/batch-loader';
import { Database } from '../database/database';
import { DatabaseUnavailableError, ignoreUniqueViolation } from '../database/driver-errors';

/** One trip's next version. Every field after `updatedAt` is JSON text. */
export interface TripWrite {
  tripId: string;
  baseRevision: string;
  updatedAt: string;
  snapshot: string | null;
  patch: string | null;
  /** Null keeps the stored one. */
  summary: string | null;
  adviceDates: string;
  processedEdits: string;
}

/** Undefined when `baseRevision` is outdated or an edit id has been processed before. */
type WriteResult = { version: number; revision: string } | undefined;

// Of several writes to one trip, UPDATE applies and returns only one. $1 repeats the trip ids,
// because the planner expects 100 rows of JSON and might otherwise scan the whole table.
const COMMIT_SQL = `
  WITH applied AS (
    UPDATE trips trip
    SET version = trip.version + 1, updated_at = write.updated_at, content = NULL,
        advice_dates = write.advice_dates, summary = coalesce(write.summary, trip.summary),
        snapshot = coalesce(write.snapshot, trip.snapshot, trip.content)
    FROM json_to_recordset($2) AS write (
      write_index integer, trip_id uuid, base_revision xid, updated_at timestamptz,
      snapshot json, patch json, summary json, advice_dates json, edits json)
    WHERE trip.id = ANY($1) AND trip.id = write.trip_id AND trip.xmin = write.base_revision
    RETURNING write.write_index, write.trip_id, write.patch, write.edits, trip.version,
              trip.xmin AS revision
  ), appended_patches AS (
    INSERT INTO trip_patches (trip_id, version, patch)
    SELECT trip_id, version, patch FROM applied WHERE patch IS NOT NULL
  ), replaced_patches AS (
    DELETE FROM trip_patches
    WHERE trip_id = ANY(ARRAY(SELECT trip_id FROM applied WHERE patch IS NULL))
  ), recorded_edits AS (
    INSERT INTO processed_edits (trip_id, edit_id, version, rejection)
    SELECT trip_id, edit."editId", version, edit.rejection
    FROM applied, json_to_recordset(edits) AS edit ("editId" uuid, rejection json)
  )
  SELECT write_index AS "writeIndex", version, revision FROM applied`;

/** Bounds a statement's size and the number of rows that it locks. */
const MAX_GROUP_SIZE = 32;

/** Joins the JSON texts as they are, since escaping them would cost more than serialising them. */
function serializeWrite(write: TripWrite, writeIndex: number): string {
  return `{"write_index":${writeIndex},"trip_id":"${write.tripId}",
    "base_revision":${write.baseRevision},"updated_at":"${write.updatedAt}",
    "snapshot":${write.snapshot},"patch":${write.patch},"summary":${write.summary},
    "advice_dates":${write.adviceDates},"edits":${write.processedEdits}}`;
}

async function executeWrites(
  database: Database,
  writes: readonly TripWrite[],
): Promise<WriteResult[]> {
  const rows = await database.query<WriteResult & { writeIndex: number }>(COMMIT_SQL, [
    writes.map(write => write.tripId),
    `[${writes.map(serializeWrite).join()}]`,
  ]);
  return writes.map((_write, index) => rows.find(row => row.writeIndex === index));
}

/** Commits the writes of one event-loop turn in one statement, and so with one WAL flush. */
@Injectable()
export class GroupCommitter {
  private readonly loader = new DataLoader<TripWrite, WriteResult>(
    writes => executeWrites(this.database, writes),
    { ...BATCH_OPTIONS, maxBatchSize: MAX_GROUP_SIZE },
  );

  constructor(private readonly database: Database) {}

  async commitWrite(write: TripWrite): Promise<WriteResult> {
    try {
      return await this.loader.load(write);
    } catch (error) {
      if (error instanceof DatabaseUnavailableError) {
        throw error;
      }
      // A deadlock or another write's error rolls the whole group back, so retry this one alone.
      const [result] = await executeWrites(this.database, [write]).catch(ignoreUniqueViolation);
      return result;
    }
  }
}
