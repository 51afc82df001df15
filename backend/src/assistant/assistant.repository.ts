import { MAX_STORED_EXCHANGES, type Decision, type Exchange } from '@duru/core/api/assistant';
import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';
import type { Memory } from './parser/action';

/** Each member has a private conversation about a trip. */
interface ConversationKey {
  tripId: string;
  accountId: string;
}

@Injectable()
export class AssistantRepository {
  constructor(private readonly database: Database) {}

  listExchanges({ tripId, accountId }: ConversationKey): Promise<Exchange[]> {
    return this.database.query<Exchange>(
      `SELECT id, text, reply, choices, proposal, decision FROM assistant_exchanges
       WHERE trip_id = $1 AND account_id = $2 ORDER BY sequence_number`,
      [tripId, accountId],
    );
  }

  async findMemory({ tripId, accountId }: ConversationKey): Promise<Memory | undefined> {
    const [row] = await this.database.query<{ memory: Memory }>(
      `SELECT memory FROM assistant_exchanges
       WHERE trip_id = $1 AND account_id = $2 ORDER BY sequence_number DESC LIMIT 1`,
      [tripId, accountId],
    );
    return row?.memory;
  }

  /** Also deletes the exchanges beyond `MAX_STORED_EXCHANGES`. */
  async insertExchange(
    { tripId, accountId }: ConversationKey,
    exchange: Exchange,
    memory: Memory,
  ): Promise<void> {
    const { id, text, reply, choices, proposal } = exchange;
    await this.database.query(
      `WITH expired AS (
         DELETE FROM assistant_exchanges WHERE id IN (
           SELECT id FROM assistant_exchanges WHERE trip_id = $1 AND account_id = $2
           ORDER BY sequence_number DESC OFFSET $9
         )
       )
       INSERT INTO assistant_exchanges
         (trip_id, account_id, id, text, reply, choices, proposal, memory)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
      [tripId, accountId, id, text, reply, choices, proposal, memory, MAX_STORED_EXCHANGES - 1],
    );
  }

  /** Resolves to false when the conversation has no such proposal. */
  async updateDecision(
    { tripId, accountId }: ConversationKey,
    exchangeId: string,
    decision: Decision,
  ): Promise<boolean> {
    const rows = await this.database.query<{ id: string }>(
      `UPDATE assistant_exchanges SET decision = $4
       WHERE trip_id = $1 AND account_id = $2 AND id = $3 AND proposal IS NOT NULL RETURNING id`,
      [tripId, accountId, exchangeId, decision],
    );
    return rows.length > 0;
  }
}
