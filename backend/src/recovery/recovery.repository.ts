import { Injectable } from '@nestjs/common';

import type { Queryable } from '../database/database';

@Injectable()
export class RecoveryRepository {
  /** Locks the account `accountId` and the one that has `email`, in a fixed order. */
  lockAccounts(
    transaction: Queryable,
    accountId: string,
    email: string,
  ): Promise<{ id: string; email: string | null }[]> {
    return transaction.query(
      'SELECT id, email FROM accounts WHERE id = $1 OR email = $2 ORDER BY id FOR UPDATE',
      [accountId, email],
    );
  }

  async updateEmail(transaction: Queryable, accountId: string, email: string): Promise<void> {
    await transaction.query('UPDATE accounts SET email = $2 WHERE id = $1', [accountId, email]);
  }

  async deleteOtherTokens(
    transaction: Queryable,
    accountId: string,
    keptTokenHash: Buffer,
  ): Promise<void> {
    await transaction.query(
      'DELETE FROM device_tokens WHERE account_id = $1 AND token_hash <> $2',
      [accountId, keptTokenHash],
    );
  }
}
