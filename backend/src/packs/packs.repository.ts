import type { Pack } from '@duru/core/api/packs';
import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';

const PACK_COLUMNS = `id, account_id AS "accountId", kind, purchased_at AS "purchasedAt",
  expires_at AS "expiresAt", payment_ref AS "paymentRef", estimates_left AS "estimatesLeft"`;

@Injectable()
export class PacksRepository {
  constructor(private readonly database: Database) {}

  /**
   * A known `paymentRef` moves its pack to `pack.accountId`, with its remaining quota.
   * Returns undefined, and changes nothing, when that pack is of another kind.
   */
  async upsertPack(pack: Pack): Promise<Pack | undefined> {
    const [storedPack] = await this.database.query<Pack>(
      `INSERT INTO packs (id, account_id, kind, purchased_at, expires_at, payment_ref, estimates_left)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       ON CONFLICT (payment_ref) DO UPDATE SET account_id = excluded.account_id
       WHERE packs.kind = excluded.kind
       RETURNING ${PACK_COLUMNS}`,
      [
        pack.id,
        pack.accountId,
        pack.kind,
        pack.purchasedAt,
        pack.expiresAt,
        pack.paymentRef,
        pack.estimatesLeft,
      ],
    );
    return storedPack;
  }

  listActivePacks(accountId: string, now: Date): Promise<Pack[]> {
    return this.database.query<Pack>(
      `SELECT ${PACK_COLUMNS} FROM packs
       WHERE account_id = $1 AND expires_at > $2 ORDER BY expires_at`,
      [accountId, now],
    );
  }
}
