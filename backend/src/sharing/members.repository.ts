import type { Member } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';

import type { Queryable } from '../database/database';

@Injectable()
export class MembersRepository {
  /** Serialises the trip's membership changes until the transaction ends. */
  async lockTrip(transaction: Queryable, tripId: string): Promise<void> {
    await transaction.query('SELECT 1 FROM trips WHERE id = $1 FOR NO KEY UPDATE', [tripId]);
  }

  async listAccountIds(transaction: Queryable, tripId: string): Promise<string[]> {
    const rows = await transaction.query<{ accountId: string }>(
      'SELECT account_id AS "accountId" FROM trip_members WHERE trip_id = $1',
      [tripId],
    );
    return rows.map(row => row.accountId);
  }

  async insertMember(transaction: Queryable, member: Omit<Member, 'role'>): Promise<void> {
    await transaction.query(
      `WITH revocation AS (DELETE FROM trip_revocations WHERE trip_id = $1 AND account_id = $2)
       INSERT INTO trip_members (trip_id, account_id, nickname, joined_at) VALUES ($1, $2, $3, $4)`,
      [member.tripId, member.accountId, member.nickname, member.joinedAt],
    );
  }

  async updateNickname(
    transaction: Queryable,
    { tripId, accountId, nickname }: Pick<Member, 'tripId' | 'accountId' | 'nickname'>,
  ): Promise<void> {
    await transaction.query(
      'UPDATE trip_members SET nickname = $3 WHERE trip_id = $1 AND account_id = $2',
      [tripId, accountId, nickname],
    );
  }

  /** Returns false when `accountId` is not a member. */
  async deleteMember(transaction: Queryable, tripId: string, accountId: string): Promise<boolean> {
    const rows = await transaction.query(
      `WITH member AS (DELETE FROM trip_members WHERE trip_id = $1 AND account_id = $2 RETURNING *)
       INSERT INTO trip_revocations (account_id, trip_id, reason)
       SELECT account_id, trip_id, 'removed' FROM member
       ON CONFLICT (account_id, trip_id) DO UPDATE SET reason = 'removed' RETURNING 1`,
      [tripId, accountId],
    );
    return rows.length > 0;
  }

  async incrementVersion(transaction: Queryable, tripId: string): Promise<void> {
    await transaction.query('UPDATE trips SET version = version + 1 WHERE id = $1', [tripId]);
  }
}
