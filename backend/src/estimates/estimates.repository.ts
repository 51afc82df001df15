import type { Estimate } from '@duru/core/estimate/estimate';
import { Injectable } from '@nestjs/common';

import { Database, type Queryable } from '../database/database';

interface EstimateRow {
  content: Estimate;
}

@Injectable()
export class EstimatesRepository {
  constructor(private readonly database: Database) {}

  async findEstimate(tripId: string, estimateId: string): Promise<Estimate | undefined> {
    const [row] = await this.database.query<EstimateRow>(
      'SELECT content FROM estimates WHERE trip_id = $1 AND id = $2',
      [tripId, estimateId],
    );
    return row?.content;
  }

  async findLatestEstimate(tripId: string): Promise<Estimate | undefined> {
    const [row] = await this.database.query<EstimateRow>(
      'SELECT content FROM estimates WHERE trip_id = $1 ORDER BY sequence_number DESC LIMIT 1',
      [tripId],
    );
    return row?.content;
  }

  async lockEstimate(
    transaction: Queryable,
    tripId: string,
    estimateId: string,
  ): Promise<Estimate | undefined> {
    const [row] = await transaction.query<EstimateRow>(
      'SELECT content FROM estimates WHERE trip_id = $1 AND id = $2 FOR NO KEY UPDATE',
      [tripId, estimateId],
    );
    return row?.content;
  }

  /** Returns false when the id is taken. It waits for a simultaneous insert of the same id. */
  async insertEstimate(
    transaction: Queryable,
    estimate: Estimate,
    accountId: string,
  ): Promise<boolean> {
    const rows = await transaction.query(
      `INSERT INTO estimates (id, trip_id, account_id, created_at, content)
       VALUES ($1, $2, $3, $4, $5) ON CONFLICT (id) DO NOTHING RETURNING 1`,
      [estimate.id, estimate.tripId, accountId, estimate.createdAt, estimate],
    );
    return rows.length > 0;
  }

  async updateEstimate(transaction: Queryable, estimate: Estimate): Promise<void> {
    await transaction.query('UPDATE estimates SET content = $2 WHERE id = $1', [
      estimate.id,
      estimate,
    ]);
  }

  /** Undoes the writes of `run`, but lets its error through. */
  async runAndRollBack(transaction: Queryable, run: () => Promise<void>): Promise<void> {
    await transaction.query('SAVEPOINT dry_run');
    await run();
    await transaction.query('ROLLBACK TO SAVEPOINT dry_run');
  }
}
