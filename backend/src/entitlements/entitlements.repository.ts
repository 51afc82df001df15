import { Injectable } from '@nestjs/common';

import type { Queryable } from '../database/database';

export interface FreeUsage {
  freeAiUsed: boolean;
  freeEstimateUsed: boolean;
  /** The last KST date on which the account was counted against the daily cap. */
  freeSlotDate: string | null;
}

@Injectable()
export class EntitlementsRepository {
  /** Locks the account row, which serialises its simultaneous requests. */
  async lockFreeUsage(transaction: Queryable, accountId: string): Promise<FreeUsage | undefined> {
    const [usage] = await transaction.query<FreeUsage>(
      `SELECT free_ai_used AS "freeAiUsed", free_estimate_used AS "freeEstimateUsed",
              free_slot_date AS "freeSlotDate"
       FROM accounts WHERE id = $1 FOR NO KEY UPDATE`,
      [accountId],
    );
    return usage;
  }

  async updateFreeUsage(
    transaction: Queryable,
    accountId: string,
    usage: FreeUsage,
  ): Promise<void> {
    await transaction.query(
      `UPDATE accounts SET free_ai_used = $2, free_estimate_used = $3, free_slot_date = $4
       WHERE id = $1`,
      [accountId, usage.freeAiUsed, usage.freeEstimateUsed, usage.freeSlotDate],
    );
  }

  /** Returns false when `dailyCap` accounts have already been counted for `scope` on `kstDate`. */
  async claimFreeSlot(
    transaction: Queryable,
    kstDate: string,
    scope: string,
    dailyCap: number,
  ): Promise<boolean> {
    const rows = await transaction.query(
      `INSERT INTO free_slot_counters AS counter (kst_date, scope, account_count)
       SELECT $1, $3, 1 WHERE $2::int > 0
       ON CONFLICT (kst_date, scope) DO UPDATE SET account_count = counter.account_count + 1
       WHERE counter.account_count < $2::int
       RETURNING 1`,
      [kstDate, dailyCap, scope],
    );
    return rows.length > 0;
  }

  /** Keeps the previous day, on which a request in progress may still be counted. */
  async purgeFreeSlotCounters(transaction: Queryable, kstDate: string): Promise<void> {
    await transaction.query('DELETE FROM free_slot_counters WHERE kst_date < $1::date - 1', [
      kstDate,
    ]);
  }

  /** Uses an unlimited pack if there is one, or else the one that expires first. */
  async consumePackEstimate(
    transaction: Queryable,
    accountId: string,
    now: Date,
  ): Promise<boolean> {
    const rows = await transaction.query(
      `UPDATE packs SET estimates_left = estimates_left - 1
       WHERE id = (SELECT id FROM packs
                   WHERE account_id = $1 AND expires_at > $2 AND estimates_left IS DISTINCT FROM 0
                   ORDER BY estimates_left IS NULL DESC, expires_at LIMIT 1 FOR UPDATE)
       RETURNING 1`,
      [accountId, now],
    );
    return rows.length > 0;
  }
}
