import type { Revocation } from '@duru/core/api/trips';
import type { Rejection } from '@duru/core/edits/rejection';
import type { Trip, TripContent, TripSummary } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';

import type { AdviceDates } from '../advice/advice-dates';
import { Database } from '../database/database';

type TripHeader = Pick<Trip, 'ownerId' | 'version' | 'updatedAt'>;
type StoredSummary = Omit<TripSummary, keyof TripHeader>;

export interface TripRecord extends TripHeader, Pick<Trip, 'members'> {
  content: TripContent;
  adviceDates: AdviceDates;
}

export interface ProcessedEdit {
  editId: string;
  rejection: Rejection | null;
}

const HEADER_COLUMNS = `trip.owner_id AS "ownerId", trip.version, trip.updated_at AS "updatedAt"`;
const RECORD_COLUMNS = `${HEADER_COLUMNS}, trip.content, trip.advice_dates AS "adviceDates",
  (SELECT json_agg(json_build_object(
            'tripId', trip_id, 'accountId', account_id,
            'role', CASE WHEN account_id = trip.owner_id THEN 'owner' ELSE 'editor' END,
            'nickname', nickname, 'joinedAt', joined_at)
          ORDER BY account_id = trip.owner_id DESC, joined_at)
   FROM trip_members WHERE trip_id = trip.id) AS members`;

function serializeSummary(content: TripContent): string {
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

  /** Finds a trip that is not deleted and that `accountId` is a member of. */
  async findTrip(tripId: string, accountId: string): Promise<TripRecord | undefined> {
    const [record] = await this.database.query<TripRecord>(
      `SELECT ${RECORD_COLUMNS}
       FROM trips trip JOIN trip_members caller ON caller.trip_id = trip.id
       WHERE trip.id = $1 AND caller.account_id = $2 AND trip.deleted_at IS NULL`,
      [tripId, accountId],
    );
    return record;
  }

  async findTripById(tripId: string): Promise<TripRecord | undefined> {
    const [record] = await this.database.query<TripRecord>(
      `SELECT ${RECORD_COLUMNS} FROM trips trip WHERE trip.id = $1 AND trip.deleted_at IS NULL`,
      [tripId],
    );
    return record;
  }

  async listSummaries(accountId: string): Promise<TripSummary[]> {
    const rows = await this.database.query<TripHeader & { summary: StoredSummary }>(
      `SELECT ${HEADER_COLUMNS}, trip.summary
       FROM trip_members member JOIN trips trip ON trip.id = member.trip_id
       WHERE member.account_id = $1 AND trip.deleted_at IS NULL
       ORDER BY trip.updated_at DESC`,
      [accountId],
    );
    return rows.map(({ summary, ...header }) => ({ ...summary, ...header }));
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

  listRevocations(accountId: string): Promise<{ tripId: string; reason: Revocation }[]> {
    return this.database.query(
      'SELECT trip_id AS "tripId", reason FROM trip_revocations WHERE account_id = $1',
      [accountId],
    );
  }

  /** Ignores edits after `version`, so that the result matches a trip read just before. */
  listProcessedEdits(tripId: string, version: number, editIds: string[]): Promise<ProcessedEdit[]> {
    return this.database.query(
      `SELECT edit_id AS "editId", rejection FROM processed_edits
       WHERE trip_id = $1 AND edit_id = ANY($2) AND version <= $3`,
      [tripId, editIds, version],
    );
  }

  /** Stores the content and its edit ids atomically. Returns false if `baseVersion` is stale. */
  async commitEdits(
    { content, adviceDates }: Pick<TripRecord, 'content' | 'adviceDates'>,
    baseVersion: number,
    edits: ProcessedEdit[],
    now: Date,
  ): Promise<boolean> {
    const rows = await this.database.query(
      `WITH trip AS (
         UPDATE trips
         SET version = version + 1, content = $3, summary = $4, updated_at = $5, advice_dates = $7
         WHERE id = $1 AND version = $2 AND deleted_at IS NULL RETURNING id, version
       ), recorded AS (
         INSERT INTO processed_edits (trip_id, edit_id, version, rejection)
         SELECT trip.id, edit."editId", trip.version, edit.rejection
         FROM trip, json_to_recordset($6) AS edit("editId" uuid, rejection json)
       )
       SELECT 1 FROM trip`,
      [
        content.id,
        baseVersion,
        JSON.stringify(content),
        serializeSummary(content),
        now,
        JSON.stringify(edits),
        JSON.stringify(adviceDates),
      ],
    );
    return rows.length > 0;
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
