import type { AccountExport } from '@duru/core/api/accounts';
import { Injectable } from '@nestjs/common';

import { Database, type Queryable } from '../database/database';
import { ACCOUNT_TABLES } from './account-tables';
import type { Caller } from './caller';

/** The operations that span all of an account's data. */
@Injectable()
export class AccountDataRepository {
  constructor(private readonly database: Database) {}

  async listCompanionIds(accountId: string): Promise<string[]> {
    const rows = await this.database.query<{ id: string }>(
      `SELECT DISTINCT companion.account_id AS id
       FROM trip_members member JOIN trip_members companion USING (trip_id)
       WHERE member.account_id = $1 AND companion.account_id <> $1`,
      [accountId],
    );
    return rows.map(row => row.id);
  }

  async readRecords({ accountId, packKind }: Caller): Promise<AccountExport['records']> {
    const records: AccountExport['records'] = {};
    for (const accountTable of ACCOUNT_TABLES) {
      const { table, exportQuery, aiPackExportQuery = exportQuery, decodeRow } = accountTable;
      const query = packKind === 'ai' ? aiPackExportQuery : exportQuery;
      const rows = await this.database.query(query, [accountId]);
      records[table] = decodeRow ? rows.map(decodeRow) : rows;
    }
    return records;
  }

  /** Moves everything of `sourceId` to `targetId` and deletes it. Both rows must be locked. */
  async mergeAccounts(transaction: Queryable, targetId: string, sourceId: string): Promise<void> {
    for (const statement of ACCOUNT_TABLES.flatMap(table => table.mergeStatements)) {
      await transaction.query(statement, [targetId, sourceId]);
    }
    await transaction.query(
      `WITH source AS (DELETE FROM accounts WHERE id = $2 RETURNING *)
       UPDATE accounts target
       SET free_ai_used = target.free_ai_used OR source.free_ai_used,
           free_estimate_used = target.free_estimate_used OR source.free_estimate_used,
           free_slot_date = greatest(target.free_slot_date, source.free_slot_date)
       FROM source WHERE target.id = $1`,
      [targetId, sourceId],
    );
  }

  /** A shared trip passes to its longest-standing companion. The rest cascades from the account. */
  deleteAccount(accountId: string): Promise<void> {
    return this.database.runTransaction(async transaction => {
      await transaction.query('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [accountId]);
      // This also locks the trips, so that the next statement sees their final members.
      await transaction.query(
        `UPDATE trips SET version = version + 1
         WHERE id IN (SELECT trip_id FROM trip_members WHERE account_id = $1)`,
        [accountId],
      );
      await transaction.query(
        `UPDATE trips SET owner_id = coalesce(
           (SELECT account_id FROM trip_members WHERE trip_id = trips.id AND account_id <> $1
            ORDER BY joined_at, account_id LIMIT 1),
           owner_id)
         WHERE owner_id = $1 AND deleted_at IS NULL`,
        [accountId],
      );
      await transaction.query('DELETE FROM accounts WHERE id = $1', [accountId]);
    });
  }
}
