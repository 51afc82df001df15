import type { Place } from '@duru/core/catalogue/place';
import { getElement } from '@duru/core/collections';
import { Injectable } from '@nestjs/common';

import { Database, type Queryable } from '../database/database';

@Injectable()
export class ImportedPlacesRepository {
  constructor(private readonly database: Database) {}

  /** Changes whenever a row is inserted, updated or deleted. */
  async getRevision(): Promise<string> {
    const rows = await this.database.query<{ revision: string }>(
      `SELECT concat(count(*), '/', sum(revision)) AS revision FROM imported_places`,
    );
    return getElement(rows, 0).revision;
  }

  async listPlaces(): Promise<Place[]> {
    const rows = await this.database.query<{ place: Place }>(
      'SELECT place FROM imported_places ORDER BY id',
    );
    return rows.map(row => row.place);
  }

  /** Returns how many places were new or changed. Ids in `places` must be unique. */
  async upsertPlaces(transaction: Queryable, places: readonly Place[]): Promise<number> {
    const rows = await transaction.query(
      `INSERT INTO imported_places (id, place)
       SELECT place->>'id', place FROM jsonb_array_elements($1) AS place
       ON CONFLICT (id) DO UPDATE SET place = excluded.place, revision = excluded.revision
       WHERE imported_places.place <> excluded.place
       RETURNING 1`,
      [JSON.stringify(places)],
    );
    return rows.length;
  }
}
