import type { ShareLink } from '@duru/core/api/sharing';
import { Injectable } from '@nestjs/common';

import { Database, type Queryable } from '../database/database';

export type LinkRecord = Omit<ShareLink, 'url'>;

const LINK_COLUMNS = `id, token, trip_id AS "tripId", kind, estimate_id AS "estimateId", revoked,
                      created_at AS "createdAt"`;

@Injectable()
export class LinksRepository {
  constructor(private readonly database: Database) {}

  async insertLink(transaction: Queryable, link: LinkRecord): Promise<void> {
    await transaction.query(
      `INSERT INTO share_links (id, token, trip_id, kind, estimate_id, created_at)
       VALUES ($1, $2, $3, $4, $5, $6)`,
      [link.id, link.token, link.tripId, link.kind, link.estimateId, link.createdAt],
    );
  }

  async findLink(
    token: string,
    queryable: Queryable = this.database,
  ): Promise<LinkRecord | undefined> {
    const [link] = await queryable.query<LinkRecord>(
      `SELECT ${LINK_COLUMNS} FROM share_links WHERE token = $1`,
      [token],
    );
    return link;
  }

  listActiveLinks(tripId: string, queryable: Queryable = this.database): Promise<LinkRecord[]> {
    return queryable.query(
      `SELECT ${LINK_COLUMNS} FROM share_links
       WHERE trip_id = $1 AND NOT revoked ORDER BY created_at, id`,
      [tripId],
    );
  }

  async revokeLink(
    transaction: Queryable,
    tripId: string,
    linkId: string,
  ): Promise<LinkRecord | undefined> {
    const [link] = await transaction.query<LinkRecord>(
      `UPDATE share_links SET revoked = true WHERE trip_id = $1 AND id = $2
       RETURNING ${LINK_COLUMNS}`,
      [tripId, linkId],
    );
    return link;
  }

  async insertAcceptance(transaction: Queryable, linkId: string, accountId: string): Promise<void> {
    await transaction.query(
      'INSERT INTO invite_acceptances (link_id, account_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [linkId, accountId],
    );
  }

  async revokeAcceptedInvites(
    transaction: Queryable,
    tripId: string,
    accountId: string,
  ): Promise<void> {
    await transaction.query(
      `UPDATE share_links SET revoked = true
       WHERE trip_id = $1 AND id IN (SELECT link_id FROM invite_acceptances WHERE account_id = $2)`,
      [tripId, accountId],
    );
  }
}
