import {
  parseStoredContent,
  STORED_CONTENT_COLUMNS,
  type StoredContent,
} from '../trips/stored-content';

/** How the rows that refer to an account through `table.column` are merged and exported. */
interface AccountTable {
  table: string;
  column: string;
  /** Give the rows of account `$2` to account `$1`. Rows left behind are deleted with `$2`. */
  mergeStatements: string[];
  /** Selects the rows of account `$1`, without secrets or paid content. */
  exportQuery: string;
  /** Replaces `exportQuery` while the account holds an AI Self Pack. */
  aiPackExportQuery?: string;
  /** Converts a row of the export query that is not readable as it is stored. */
  decodeRow?: (row: never) => Record<string, unknown>;
}

/** By default, a merge reassigns every row and an export has every column. */
function defineTable(
  table: string,
  { column = 'account_id', ...overrides }: Partial<AccountTable> = {},
): AccountTable {
  return {
    table,
    column,
    mergeStatements: [`UPDATE ${table} SET ${column} = $1 WHERE ${column} = $2`],
    exportQuery: `SELECT * FROM ${table} WHERE ${column} = $1`,
    ...overrides,
  };
}

/** Every foreign key to `accounts`, in merge order. A test compares this list with the schema. */
export const ACCOUNT_TABLES: readonly AccountTable[] = [
  defineTable('device_tokens', {
    exportQuery: 'SELECT created_at FROM device_tokens WHERE account_id = $1',
  }),
  defineTable('trips', {
    column: 'owner_id',
    // The new version makes every phone fetch the changed member list.
    mergeStatements: [
      `UPDATE trips
       SET version = version + 1, owner_id = CASE WHEN owner_id = $2 THEN $1 ELSE owner_id END
       WHERE id IN (SELECT trip_id FROM trip_members WHERE account_id = $2)`,
    ],
    exportQuery: `SELECT id, owner_id = $1 AS is_owner, updated_at, deleted_at,
        ${STORED_CONTENT_COLUMNS}
      FROM trips trip JOIN trip_members ON trip_id = id
      WHERE account_id = $1 AND (deleted_at IS NULL OR owner_id = $1)`,
    decodeRow: ({ snapshot, patches, ...columns }: StoredContent) => ({
      ...columns,
      content: parseStoredContent({ snapshot, patches }),
    }),
  }),
  defineTable('trip_members', {
    mergeStatements: [
      `INSERT INTO trip_members AS member (trip_id, account_id, nickname, joined_at)
       SELECT trip_id, $1, nickname, joined_at FROM trip_members WHERE account_id = $2
       ON CONFLICT (trip_id, account_id) DO UPDATE
       SET nickname = coalesce(member.nickname, excluded.nickname),
           joined_at = least(member.joined_at, excluded.joined_at)`,
    ],
  }),
  defineTable('trip_revocations', {
    mergeStatements: [
      // One account's membership outweighs the other's removal.
      `DELETE FROM trip_revocations
       WHERE account_id IN ($1, $2) AND reason = 'removed'
         AND trip_id IN (SELECT trip_id FROM trip_members WHERE account_id = $1)`,
      `INSERT INTO trip_revocations (account_id, trip_id, reason)
       SELECT $1, trip_id, reason FROM trip_revocations WHERE account_id = $2
       ON CONFLICT DO NOTHING`,
    ],
  }),
  defineTable('invite_acceptances', {
    mergeStatements: [
      `INSERT INTO invite_acceptances (account_id, link_id)
       SELECT $1, link_id FROM invite_acceptances WHERE account_id = $2 ON CONFLICT DO NOTHING`,
    ],
  }),
  defineTable('route_requests', {
    mergeStatements: [
      `UPDATE route_requests SET account_id = $1
       WHERE account_id = $2 AND text NOT IN (SELECT text FROM route_requests WHERE account_id = $1)`,
    ],
  }),
  // A plan's key includes its account, so `PlanRecorder` derives plans again from the merged trips.
  defineTable('plans', { mergeStatements: [] }),
  defineTable('packs'),
  defineTable('estimates'),
  defineTable('assistant_exchanges', {
    exportQuery: 'SELECT id, trip_id, text FROM assistant_exchanges WHERE account_id = $1',
    aiPackExportQuery: 'SELECT * FROM assistant_exchanges WHERE account_id = $1',
  }),
];
