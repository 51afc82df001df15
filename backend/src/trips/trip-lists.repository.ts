import { getElement } from '@duru/core/collections';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

import { createBatchLoader } from '../database/batch-loader';
import { Database } from '../database/database';

interface TripList {
  revision: string;
  body: Uint8Array;
}

const MAX_CACHED_LISTS = 2000;
const MAX_CACHED_BYTES = 4_000_000;

/** Differs after any change to the rows that `JSON_COLUMN` reads for the account `key`. */
const REVISION_COLUMN = `concat(
  ARRAY(SELECT concat(id, trips.xmin) FROM trip_members JOIN trips ON id = trip_id
        WHERE account_id = key),
  ARRAY(SELECT concat(trip_id, reason) FROM trip_revocations WHERE account_id = key)) AS revision`;

/** Each stored summary is extended as text, without parsing it. */
const JSON_COLUMN = `format('{"trips":[%s],"revoked":[%s]}',
  (SELECT string_agg(
            format('{"ownerId":"%s","version":%s,"updatedAt":"%s",%s', owner_id, version,
              to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
              substr(summary::text, 2)),
            ',' ORDER BY updated_at DESC)
   FROM trip_members JOIN trips ON id = trip_id WHERE account_id = key AND deleted_at IS NULL),
  (SELECT string_agg(json_build_object('tripId', trip_id, 'reason', reason)::text, ',')
   FROM trip_revocations WHERE account_id = key)) AS json`;

/** An open app polls its list, so recent lists stay serialised. Each use checks their revision. */
@Injectable()
export class TripListsRepository {
  private readonly cache = new LRUCache<string, TripList>({
    max: MAX_CACHED_LISTS,
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: list => list.revision.length + list.body.length,
  });
  private readonly revisionLoader = createBatchLoader(accountIds =>
    this.database.query<{ key: string; revision: string }>(
      `SELECT key, ${REVISION_COLUMN} FROM unnest($1::uuid[]) key`,
      [accountIds],
    ),
  );

  constructor(private readonly database: Database) {}

  /** The whole `listTrips` response, as UTF-8 JSON. */
  async readListBody(accountId: string): Promise<Uint8Array> {
    const list = this.cache.get(accountId);
    const isCurrent =
      list && list.revision === (await this.revisionLoader.load(accountId))?.revision;
    return isCurrent ? list.body : this.loadListBody(accountId);
  }

  private async loadListBody(accountId: string): Promise<Uint8Array> {
    const rows = await this.database.query<{ revision: string; json: string }>(
      `SELECT ${REVISION_COLUMN}, ${JSON_COLUMN} FROM (SELECT $1::uuid AS key) account`,
      [accountId],
    );
    const { revision, json } = getElement(rows, 0);
    // A small `Buffer.from` result would keep Node's whole pooled allocation alive.
    const body = new TextEncoder().encode(json);
    this.cache.set(accountId, { revision, body });
    return body;
  }
}
