import { isDeepStrictEqual } from 'node:util';

import type { Revocation } from '@duru/core/api/trips';
import type { Trip, TripContent, TripSummary } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';

type TripHeader = Pick<Trip, 'ownerId' | 'version' | 'updatedAt'>;
type StoredSummary = Omit<TripSummary, keyof TripHeader>;

export const HEADER_COLUMNS = `trip.owner_id AS "ownerId", trip.version, trip.updated_at AS "updatedAt"`;

function selectSummary(content: TripContent): StoredSummary {
  const { id, title, startDate, travellers, tripType, season, stops } = content;
  return { id, title, startDate, travellers, tripType, season, stops };
}

/** Null when `content` has the same summary as `previousContent`. */
export function serializeChangedSummary(
  previousContent: TripContent,
  content: TripContent,
): string | null {
  const summary = selectSummary(content);
  return isDeepStrictEqual(summary, selectSummary(previousContent))
    ? null
    : JSON.stringify(summary);
}

@Injectable()
export class TripsRepository {
  constructor(private readonly database: Database) {}

  /** Does nothing when a trip with the same id exists. */
  async insertTrip(content: TripContent, ownerId: string, now: Date): Promise<void> {
    await this.database.query(
      `WITH trip AS (
         INSERT INTO trips (id, owner_id, version, snapshot, summary, updated_at)
         VALUES ($1, $2, 1, $3, $4, $5) ON CONFLICT (id) DO NOTHING RETURNING id
       )
       INSERT INTO trip_members (trip_id, account_id, joined_at) SELECT id, $2, $5 FROM trip`,
      [content.id, ownerId, JSON.stringify(content), JSON.stringify(selectSummary(content)), now],
    );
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
