import type { Trip, TripContent } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

import type { AdviceDates } from '../advice/advice-dates';
import { createBatchLoader } from '../database/batch-loader';
import { Database } from '../database/database';
import { GroupCommitter } from './group-committer';
import type { ProcessedEdit } from './processed-edits.repository';
import {
  measureStoredContent,
  parseStoredContent,
  prepareContentWrite,
  STORED_CONTENT_COLUMNS,
  type StoredContent,
  type StoredSize,
} from './stored-content';
import { HEADER_COLUMNS, serializeChangedSummary } from './trips.repository';

/** Shared between requests, so it must never be mutated. */
export interface TripRecord extends Pick<Trip, 'ownerId' | 'version' | 'updatedAt' | 'members'> {
  content: TripContent;
  adviceDates: AdviceDates;
  /** The row's `xmin`. Unlike `version`, it also differs when a purged id is created again. */
  revision: string;
  storedSize: StoredSize;
  hasArchivedEdits: boolean;
}

type TripRow = Omit<TripRecord, 'content' | 'storedSize'> & StoredContent;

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

  constructor(
    private readonly database: Database,
    private readonly committer: GroupCommitter,
  ) {}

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

  /**
   * Stores `changes` and their edit ids atomically. It stores nothing, and returns undefined, if
   * `base` is outdated or one of `edits` has been processed before. The caller must rule out
   * archived edits itself.
   */
  async commitEdits(
    base: TripRecord,
    changes: Pick<TripRecord, 'content' | 'adviceDates' | 'updatedAt'>,
    edits: ProcessedEdit[],
  ): Promise<TripRecord | undefined> {
    const { content, adviceDates, updatedAt } = changes;
    const { snapshot, patch, storedSize } = prepareContentWrite(base, content);
    const result = await this.committer.commitWrite({
      tripId: content.id,
      baseRevision: base.revision,
      updatedAt,
      snapshot,
      patch,
      summary: serializeChangedSummary(base.content, content),
      adviceDates: JSON.stringify(adviceDates),
      processedEdits: JSON.stringify(edits),
    });
    if (!result) {
      return undefined;
    }
    const { version, revision } = result;
    return this.cacheRecord({ ...base, ...changes, version, revision, storedSize });
  }

  private async loadRecord(tripId: string): Promise<TripRecord | undefined> {
    const [row] = await this.database.query<TripRow>(
      `SELECT ${HEADER_COLUMNS}, ${STORED_CONTENT_COLUMNS},
         xmin AS revision, advice_dates AS "adviceDates",
         archived_edit_ids IS NOT NULL AS "hasArchivedEdits",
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
    const { snapshot, patches, ...fields } = row;
    return this.cacheRecord({
      ...fields,
      content: parseStoredContent({ snapshot, patches }),
      storedSize: measureStoredContent({ snapshot, patches }),
    });
  }

  private cacheRecord(record: TripRecord): TripRecord {
    const { snapshotLength, totalPatchLength } = record.storedSize;
    this.cache.set(record.content.id, record, { size: snapshotLength + totalPatchLength });
    return record;
  }
}
