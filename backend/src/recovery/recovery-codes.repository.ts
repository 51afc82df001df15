import { RECOVERY_CODE } from '@duru/core/api/recovery';
import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';

export interface HashedCode {
  emailHash: Buffer;
  codeHash: Buffer;
}

@Injectable()
export class RecoveryCodesRepository {
  constructor(private readonly database: Database) {}

  /** Forgets the addresses that were last sent a code an hour ago, which resets their send count. */
  async purgeIdleAddresses(now: Date): Promise<void> {
    await this.database.query(
      `DELETE FROM recovery_codes WHERE last_sent_at <= $1::timestamptz - interval '1 hour'`,
      [now],
    );
  }

  /** Replaces the address's earlier code. Returns false when the address is at its send limit. */
  async storeCode({ emailHash, codeHash }: HashedCode, now: Date): Promise<boolean> {
    const rows = await this.database.query(
      `INSERT INTO recovery_codes AS code (email_hash, code_hash, last_sent_at, expires_at)
       VALUES ($1, $2, $3, $3::timestamptz + make_interval(mins => $4))
       ON CONFLICT (email_hash) DO UPDATE
       SET code_hash = $2, last_sent_at = $3, expires_at = excluded.expires_at,
           attempt_count = 0, send_count = code.send_count + 1
       WHERE code.send_count < $5
       RETURNING 1`,
      [emailHash, codeHash, now, RECOVERY_CODE.validityMin, RECOVERY_CODE.sendLimit],
    );
    return rows.length > 0;
  }

  /** Counts the attempt and uses up a matching code in one statement, so parallel guesses count. */
  async consumeCode({ emailHash, codeHash }: HashedCode, now: Date): Promise<boolean> {
    const [attempt] = await this.database.query<{ isMatch: boolean }>(
      `UPDATE recovery_codes
       SET attempt_count = attempt_count + 1, code_hash = nullif(code_hash, $2)
       WHERE email_hash = $1 AND code_hash IS NOT NULL AND expires_at > $3 AND attempt_count < $4
       RETURNING code_hash IS NULL AS "isMatch"`,
      [emailHash, codeHash, now, RECOVERY_CODE.attemptLimit],
    );
    return attempt?.isMatch ?? false;
  }
}
