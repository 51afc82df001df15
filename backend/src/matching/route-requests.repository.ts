import type { MatchedRoute } from '@duru/core/api/matching';
import type { Conditions } from '@duru/core/requests/conditions';
import { Injectable } from '@nestjs/common';

import { Database, type Queryable } from '../database/database';

export interface RouteRequest {
  id: string;
  text: string;
  conditions: Conditions;
  routes: MatchedRoute[];
  refinementCount: number;
  isPicked: boolean;
}

const SELECT_REQUESTS = `
  SELECT id, text, conditions, routes, refinement_count AS "refinementCount",
         is_picked AS "isPicked"
  FROM route_requests WHERE account_id = $1`;

@Injectable()
export class RouteRequestsRepository {
  constructor(private readonly database: Database) {}

  async findLatestRequest(accountId: string): Promise<RouteRequest | undefined> {
    const sql = `${SELECT_REQUESTS} ORDER BY updated_at DESC LIMIT 1`;
    return (await this.database.query<RouteRequest>(sql, [accountId]))[0];
  }

  /** Locks the account, which serialises its simultaneous requests, and then finds one of them. */
  async lockRequest(
    transaction: Queryable,
    accountId: string,
    { requestId, text }: { requestId?: string; text?: string },
  ): Promise<RouteRequest | undefined> {
    await transaction.query('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [accountId]);
    const sql = `${SELECT_REQUESTS} AND (id = $2 OR text = $3)`;
    return (await transaction.query<RouteRequest>(sql, [accountId, requestId, text]))[0];
  }

  async upsertRequest(
    transaction: Queryable,
    accountId: string,
    { id, text, conditions, routes, refinementCount }: RouteRequest,
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO route_requests (id, account_id, text, conditions, routes, refinement_count)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (id) DO UPDATE
       SET conditions = $4, routes = $5, refinement_count = $6, updated_at = now()`,
      [id, accountId, text, JSON.stringify(conditions), JSON.stringify(routes), refinementCount],
    );
  }

  async markPicked(accountId: string, requestId: string): Promise<void> {
    await this.database.query(
      'UPDATE route_requests SET is_picked = true WHERE account_id = $1 AND id = $2',
      [accountId, requestId],
    );
  }
}
