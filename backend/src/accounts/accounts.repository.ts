import type { Account } from '@duru/core/api/accounts';
import { Injectable } from '@nestjs/common';

import { Clock } from '../clock';
import { createBatchLoader } from '../database/batch-loader';
import { Database } from '../database/database';
import type { Identity } from './caller';

@Injectable()
export class AccountsRepository {
  private readonly identityLoader = createBatchLoader(hashes => this.listIdentities(hashes));

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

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

  findIdentity(tokenHash: Buffer): Promise<Identity | undefined> {
    return this.identityLoader.load(tokenHash.toString('hex'));
  }

  private listIdentities(
    hexTokenHashes: readonly string[],
  ): Promise<(Identity & { key: string })[]> {
    return this.database.query(
      `SELECT key, token.account_id AS "accountId",
              (SELECT kind FROM packs
               WHERE account_id = token.account_id AND expires_at > $2
               ORDER BY kind = 'ai' DESC LIMIT 1) AS "packKind"
       FROM unnest($1::text[]) key JOIN device_tokens token ON token_hash = decode(key, 'hex')`,
      [hexTokenHashes, this.clock.getNow()],
    );
  }
}
