import type { Rejection } from '@duru/core/edits/rejection';
import type { Trip, TripContent } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

import type { AdviceDates } from '../advice/advice-dates';
import { createBatchLoader } from '../database/batch-loader';
import { Database } from '../database/database';
import { ignoreUniqueViolation } from '../database/driver-errors';
import { serializeContent } from './serialize-content';
import { HEADER_COLUMNS, serializeSummary } from './trips.repository';

/** Shared between requests, so it must never be mutated. */
export interface TripRecord extends Pick<Trip, 'ownerId' | 'version' | 'updatedAt' | 'members'> {
  content: TripContent;
  adviceDates: AdviceDates;
  /** The row's `xmin`. Unlike `version`, it also differs when a purged id is created again. */
  revision: string;
}

export interface ProcessedEdit {
  editId: string;
  rejection: Rejection | null;
}

/** The total length of the stored JSON: about two hundred usual trips. */
const CACHE_SIZE = 8_000_000;

/**
 * Reads and writes whole trips. It keeps recent ones parsed, and checks each use of one against the
 * row's revision. Whatever changes a trip's members must therefore update the trip's row too.
 */
@Injectable()
export class TripRecordsRepository {
  private readonly cache = new LRUCache<string, TripRecord>({ maxSize: CACHE_SIZE });
  private readonly revisionLoader = createBatchLoader(tripIds =>
    this.database.query<{ key: string; revision: string }>(
      'SELECT id AS key, xmin AS revision FROM trips WHERE id = ANY($1)',
      [tripIds],
    ),
  );

  constructor(private readonly database: Database) {}

  /** The current state of a trip that is not deleted. */
  async findRecord(tripId: string): Promise<TripRecord | undefined> {
    const record = this.cache.get(tripId);
    const isCurrent =
      record && record.revision === (await this.revisionLoader.load(tripId))?.revision;
    return isCurrent ? record : this.loadRecord(tripId);
  }

  /** Makes no query, so the result may be outdated. Use it only as the base of `commitEdits`. */
  findCachedRecord(tripId: string): TripRecord | undefined {
    return this.cache.get(tripId);
  }

  /** Ignores later versions' edits, so that the result matches `record`. */
  listProcessedEdits(record: TripRecord, editIds: string[]): Promise<ProcessedEdit[]> {
    return this.database.query(
      `SELECT edit_id AS "editId", rejection FROM processed_edits
       WHERE trip_id = $1 AND edit_id = ANY($2) AND version <= $3`,
      [record.content.id, editIds, record.version],
    );
  }

  /**
   * Stores `changes` and their edit ids atomically. It stores nothing, and returns undefined, if
   * `base` is outdated or one of `edits` has been processed before.
   */
  async commitEdits(
    base: TripRecord,
    changes: Pick<TripRecord, 'content' | 'adviceDates' | 'updatedAt'>,
    edits: ProcessedEdit[],
  ): Promise<TripRecord | undefined> {
    const { content, adviceDates, updatedAt } = changes;
    const contentJson = serializeContent(content);
    const [row] = await this.database
      .query<Pick<TripRecord, 'version' | 'revision'>>(
        `WITH trip AS (
           UPDATE trips
           SET version = version + 1, content = $3, summary = $4, advice_dates = $5, updated_at = $6
           WHERE id = $1 AND xmin = $2 RETURNING id, version, xmin AS revision
         ), recorded AS (
           INSERT INTO processed_edits (trip_id, edit_id, version, rejection)
           SELECT trip.id, edit."editId", trip.version, edit.rejection
           FROM trip, json_to_recordset($7) AS edit("editId" uuid, rejection json)
         )
         SELECT version, revision FROM trip`,
        [
          content.id,
          base.revision,
          contentJson,
          serializeSummary(content),
          JSON.stringify(adviceDates),
          updatedAt,
          JSON.stringify(edits),
        ],
      )
      .catch(ignoreUniqueViolation);
    return row && this.cacheRecord({ ...base, ...changes, ...row }, contentJson.length);
  }

  private async loadRecord(tripId: string): Promise<TripRecord | undefined> {
    const [row] = await this.database.query<Omit<TripRecord, 'content'> & { content: string }>(
      `SELECT ${HEADER_COLUMNS}, xmin AS revision, content::text, advice_dates AS "adviceDates",
         (SELECT json_agg(json_build_object(
                   'tripId', trip_id, 'accountId', account_id,
                   'role', CASE WHEN account_id = trip.owner_id THEN 'owner' ELSE 'editor' END,
                   'nickname', nickname, 'joinedAt', joined_at)
                 ORDER BY account_id = trip.owner_id DESC, joined_at)
          FROM trip_members WHERE trip_id = trip.id) AS members
       FROM trips trip WHERE id = $1 AND deleted_at IS NULL`,
      [tripId],
    );
    if (!row) {
      this.cache.delete(tripId);
      return undefined;
    }
    const content = JSON.parse(row.content) as TripContent;
    return this.cacheRecord({ ...row, content }, row.content.length);
  }

  private cacheRecord(record: TripRecord, size: number): TripRecord {
    this.cache.set(record.content.id, record, { size });
    return record;
  }
}
