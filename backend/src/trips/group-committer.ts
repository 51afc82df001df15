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
  summary: string;
  adviceDates: string;
  processedEdits: string;
}

/** Undefined when `baseRevision` is outdated or an edit id has been processed before. */
type WriteResult = { version: number; revision: string } | undefined;

const PARAMETER_FIELDS = [
  'tripId',
  'baseRevision',
  'updatedAt',
  'snapshot',
  'patch',
  'summary',
  'adviceDates',
  'processedEdits',
] as const;

// Of several writes to one trip, UPDATE applies and returns only one.
const COMMIT_SQL = `
  WITH applied AS (
    UPDATE trips trip
    SET version = trip.version + 1, updated_at = write.updated_at, summary = write.summary,
        advice_dates = write.advice_dates, content = NULL,
        snapshot = coalesce(write.snapshot, trip.snapshot, trip.content)
    FROM unnest($1::uuid[], $2::xid[], $3::timestamptz[], $4::json[], $5::json[], $6::json[],
                $7::json[], $8::json[])
      WITH ORDINALITY AS write (trip_id, base_revision, updated_at, snapshot, patch, summary,
                                advice_dates, edits, ordinal)
    WHERE trip.id = write.trip_id AND trip.xmin = write.base_revision
    RETURNING write.ordinal, write.trip_id, write.patch, write.edits, trip.version,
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
  SELECT ordinal, version, revision FROM applied`;

/** Bounds a statement's size and the number of rows that it locks. */
const MAX_GROUP_SIZE = 32;

async function executeWrites(
  database: Database,
  writes: readonly TripWrite[],
): Promise<WriteResult[]> {
  // Servers lock rows in the same order, so that their groups do not deadlock.
  const sortedWrites = writes.toSorted((first, second) => (first.tripId < second.tripId ? -1 : 1));
  const rows = await database.query<WriteResult & { ordinal: number }>(
    COMMIT_SQL,
    PARAMETER_FIELDS.map(field => sortedWrites.map(write => write[field])),
  );
  return writes.map(write => rows.find(row => sortedWrites[row.ordinal - 1] === write));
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
