import { getElement } from '@duru/core/collections';
import { Injectable } from '@nestjs/common';

import { Database, type Queryable } from '../database/database';
import type { KeyedPlan, Plan } from './plan';

export interface ShardVersion {
  shard: number;
  version: string;
}

interface PlanRow extends Omit<Plan, 'stops'> {
  shard: number;
  cityIds: string[];
  nights: number[];
}

@Injectable()
export class PlansRepository {
  constructor(private readonly database: Database) {}

  listShardVersions(): Promise<ShardVersion[]> {
    return this.database.query('SELECT shard, version FROM plan_shards');
  }

  async listShardPlans(shards: number[]): Promise<(Plan & { shard: number })[]> {
    // `pg` parses JSON much faster than array literals.
    const rows = await this.database.query<PlanRow>(
      `SELECT shard, to_json(city_ids) AS "cityIds", to_json(nights) AS nights, season,
              trip_type AS "tripType"
       FROM plans WHERE shard = ANY($1) ORDER BY natural_key COLLATE "C"`,
      [shards],
    );
    return rows.map(({ shard, cityIds, nights, season, tripType }) => ({
      shard,
      season,
      tripType,
      stops: cityIds.map((cityId, index) => ({ cityId, nights: getElement(nights, index) })),
    }));
  }

  /** Oldest first. The lock serialises simultaneous updates of one account's plans. */
  async lockOwnedRoutes(transaction: Queryable, accountId: string): Promise<Plan[]> {
    await transaction.query('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [accountId]);
    return transaction.query(
      `SELECT route.* FROM trips,
         json_to_record(summary) AS route (stops json, season text, "tripType" text)
       WHERE owner_id = $1 AND deleted_at IS NULL ORDER BY updated_at`,
      [accountId],
    );
  }

  async deleteOtherPlans(
    transaction: Queryable,
    accountId: string,
    keptKeys: string[],
  ): Promise<void> {
    await transaction.query('DELETE FROM plans WHERE account_id = $1 AND natural_key <> ALL($2)', [
      accountId,
      keptKeys,
    ]);
  }

  /**
   * Returns how many plans were new or changed. Of plans with the same key, the last is kept.
   * An import passes a null `accountId`. Until it commits, it blocks the saving of travellers' plans.
   */
  async upsertPlans(
    transaction: Queryable,
    accountId: string | null,
    plans: readonly KeyedPlan[],
  ): Promise<number> {
    const plansByKey = new Map(plans.map(plan => [plan.naturalKey, plan]));
    const records = [...plansByKey.values()].map(plan => ({
      natural_key: plan.naturalKey,
      city_ids: plan.stops.map(stop => stop.cityId),
      nights: plan.stops.map(stop => stop.nights),
      season: plan.season,
      trip_type: plan.tripType,
    }));
    const rows = await transaction.query(
      `INSERT INTO plans (account_id, natural_key, city_ids, nights, season, trip_type)
       SELECT $1, natural_key, city_ids, nights, season, trip_type
       FROM json_populate_recordset(NULL::plans, $2)
       ON CONFLICT (natural_key) DO UPDATE
       SET city_ids = excluded.city_ids, nights = excluded.nights, season = excluded.season,
           trip_type = excluded.trip_type
       WHERE (plans.city_ids, plans.nights, plans.season, plans.trip_type) IS DISTINCT FROM
             (excluded.city_ids, excluded.nights, excluded.season, excluded.trip_type)
       RETURNING 1`,
      [accountId, JSON.stringify(records)],
    );
    return rows.length;
  }
}
