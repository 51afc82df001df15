import type { Revocation } from '@duru/core/api/trips';
import { getElement } from '@duru/core/collections';
import type { Trip, TripContent, TripSummary } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';

type TripHeader = Pick<Trip, 'ownerId' | 'version' | 'updatedAt'>;
type StoredSummary = Omit<TripSummary, keyof TripHeader>;

export const HEADER_COLUMNS = `trip.owner_id AS "ownerId", trip.version, trip.updated_at AS "updatedAt"`;

export function serializeSummary(content: TripContent): string {
  const { id, title, startDate, travellers, tripType, season, stops } = content;
  const summary: StoredSummary = { id, title, startDate, travellers, tripType, season, stops };
  return JSON.stringify(summary);
}

@Injectable()
export class TripsRepository {
  constructor(private readonly database: Database) {}

  /** Does nothing when a trip with the same id exists. */
  async insertTrip(content: TripContent, ownerId: string, now: Date): Promise<void> {
    await this.database.query(
      `WITH trip AS (
         INSERT INTO trips (id, owner_id, version, content, summary, updated_at)
         VALUES ($1, $2, 1, $3, $4, $5) ON CONFLICT (id) DO NOTHING RETURNING id
       )
       INSERT INTO trip_members (trip_id, account_id, joined_at) SELECT id, $2, $5 FROM trip`,
      [content.id, ownerId, JSON.stringify(content), serializeSummary(content), now],
    );
  }

  /** The whole `listTrips` response. Each stored summary is extended as text, without parsing it. */
  async readTripListJson(accountId: string): Promise<string> {
    const rows = await this.database.query<{ json: string }>(
      `SELECT format('{"trips":[%s],"revoked":[%s]}',
         (SELECT string_agg(
                   format('{"ownerId":"%s","version":%s,"updatedAt":"%s",%s', owner_id, version,
                     to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
                     substr(summary::text, 2)),
                   ',' ORDER BY updated_at DESC)
          FROM trip_members JOIN trips ON id = trip_id WHERE account_id = $1 AND deleted_at IS NULL),
         (SELECT string_agg(json_build_object('tripId', trip_id, 'reason', reason)::text, ',')
          FROM trip_revocations WHERE account_id = $1)) AS json`,
      [accountId],
    );
    return getElement(rows, 0).json;
  }

  async listDeletedSummaries(ownerId: string): Promise<(TripSummary & { deletedAt: string })[]> {
    const rows = await this.database.query<
      TripHeader & { summary: StoredSummary; deletedAt: string }
    >(
      `SELECT ${HEADER_COLUMNS}, trip.summary, trip.deleted_at AS "deletedAt"
       FROM trips trip WHERE owner_id = $1 AND deleted_at IS NOT NULL ORDER BY deleted_at DESC`,
      [ownerId],
    );
    return rows.map(({ summary, ...header }) => ({ ...summary, ...header }));
  }

  async countOwnedTrips(ownerId: string): Promise<number> {
    const [row] = await this.database.query<{ count: number }>(
      'SELECT count(*) FROM trips WHERE owner_id = $1 AND deleted_at IS NULL',
      [ownerId],
    );
    return row?.count ?? 0;
  }

  async findRevocation(accountId: string, tripId: string): Promise<Revocation | undefined> {
    const [row] = await this.database.query<{ reason: Revocation }>(
      'SELECT reason FROM trip_revocations WHERE account_id = $1 AND trip_id = $2',
      [accountId, tripId],
    );
    return row?.reason;
  }

  async markDeleted(tripId: string, now: Date): Promise<void> {
    await this.database.query(
      `WITH trip AS (UPDATE trips SET deleted_at = $2 WHERE id = $1)
       INSERT INTO trip_revocations (account_id, trip_id, reason)
       SELECT account_id, trip_id, 'deleted' FROM trip_members WHERE trip_id = $1
       ON CONFLICT DO NOTHING`,
      [tripId, now],
    );
  }

  async restoreTrip(tripId: string, ownerId: string, now: Date): Promise<void> {
    await this.database.query(
      `WITH trip AS (
         UPDATE trips SET deleted_at = NULL, version = version + 1, updated_at = $3
         WHERE id = $1 AND owner_id = $2 AND deleted_at IS NOT NULL RETURNING id
       )
       DELETE FROM trip_revocations USING trip WHERE trip_id = trip.id AND reason = 'deleted'`,
      [tripId, ownerId, now],
    );
  }

  async purgeDeletedBefore(cutoff: Date): Promise<void> {
    await this.database.query('DELETE FROM trips WHERE deleted_at < $1', [cutoff]);
  }
}
