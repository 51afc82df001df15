import type { Account } from '@duru/core/api/accounts';
import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';
import type { Caller } from './caller';

@Injectable()
export class AccountsRepository {
  constructor(private readonly database: Database) {}

  async insertAccount(account: Account, tokenHash: Buffer): Promise<void> {
    await this.database.query(
      `WITH account AS (INSERT INTO accounts (id, created_at) VALUES ($1, $2))
       INSERT INTO device_tokens (token_hash, account_id, created_at) VALUES ($3, $1, $2)`,
      [account.id, account.createdAt, tokenHash],
    );
  }

  async findAccount(accountId: string): Promise<Account | undefined> {
    const [account] = await this.database.query<Account>(
      `SELECT id, created_at AS "createdAt", free_ai_used AS "freeAiUsed",
              free_estimate_used AS "freeEstimateUsed", email
       FROM accounts WHERE id = $1`,
      [accountId],
    );
    return account;
  }

  async findCaller(tokenHash: Buffer, now: Date): Promise<Caller | undefined> {
    const [caller] = await this.database.query<Caller>(
      `SELECT token.account_id AS "accountId",
              (SELECT kind FROM packs
               WHERE account_id = token.account_id AND expires_at > $2
               ORDER BY kind = 'ai' DESC LIMIT 1) AS "packKind"
       FROM device_tokens token WHERE token_hash = $1`,
      [tokenHash, now],
    );
    return caller;
  }
}
