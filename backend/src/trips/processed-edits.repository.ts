import type { Rejection } from '@duru/core/edits/rejection';
import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';

export interface ProcessedEdit {
  editId: string;
  rejection: Rejection | null;
}

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const TRIPS_PER_STATEMENT = 50;

/** A phone may resend an edit at any later time, so its id is kept for as long as its trip. */
@Injectable()
export class ProcessedEditsRepository {
  constructor(private readonly database: Database) {}

  /** Those of `editIds` that the trip had processed by `version`. */
  listProcessedEdits(tripId: string, version: number, editIds: string[]): Promise<ProcessedEdit[]> {
    return this.database.query(
      `SELECT edit_id AS "editId", rejection FROM processed_edits
       WHERE trip_id = $1 AND edit_id = ANY($3) AND version <= $2
       UNION ALL
       SELECT edit_id, NULL
       FROM (SELECT unnest($3::uuid[]) INTERSECT
             SELECT unnest(archived_edit_ids) FROM trips WHERE id = $1) archived (edit_id)`,
      [tripId, version, editIds],
    );
  }

  /**
   * Moves the ids of applied edits into the row of each trip that was last updated before `cutoff`.
   * It skips a trip with `content`, which version 1.0.0 could edit without reading the archive.
   */
  async archiveEditIds(cutoff: Date): Promise<void> {
    let lastTripId: string | undefined = NIL_UUID;
    while (lastTripId) {
      lastTripId = await this.archivePage(cutoff, lastTripId);
    }
  }

  /** Returns the last trip id of the page, or undefined when it is empty. */
  private async archivePage(cutoff: Date, afterTripId: string): Promise<string | undefined> {
    const [row] = await this.database.query<{ id: string }>(
      `WITH idle_trips AS (
         SELECT id FROM trips
         WHERE id > $2 AND updated_at < $1 AND content IS NULL
           AND EXISTS (SELECT FROM processed_edits WHERE trip_id = id AND rejection IS NULL)
         ORDER BY id LIMIT ${TRIPS_PER_STATEMENT} FOR NO KEY UPDATE SKIP LOCKED
       ), deleted_edits AS (
         DELETE FROM processed_edits
         WHERE trip_id = ANY(ARRAY(SELECT id FROM idle_trips)) AND rejection IS NULL
         RETURNING trip_id, edit_id
       ), archived AS (
         UPDATE trips SET archived_edit_ids = archived_edit_ids || edit_ids
         FROM (SELECT trip_id, array_agg(edit_id) AS edit_ids FROM deleted_edits GROUP BY 1) moved
         WHERE id = trip_id
       )
       SELECT id FROM idle_trips ORDER BY id DESC LIMIT 1`,
      [cutoff, afterTripId],
    );
    return row?.id;
  }
}
