import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';
import type { TransitNetwork } from './network';

/** Holds the networks imported from GTFS feeds. */
@Injectable()
export class TransitRepository {
  constructor(private readonly database: Database) {}

  async listCityIds(): Promise<string[]> {
    const rows = await this.database.query<{ cityId: string }>(
      'SELECT city_id AS "cityId" FROM transit_networks ORDER BY city_id',
    );
    return rows.map(row => row.cityId);
  }

  async findRevision(cityId: string): Promise<string | undefined> {
    const [row] = await this.database.query<{ revision: string }>(
      'SELECT revision FROM transit_networks WHERE city_id = $1',
      [cityId],
    );
    return row?.revision;
  }

  async findNetwork(cityId: string): Promise<TransitNetwork | undefined> {
    const [row] = await this.database.query<{ network: TransitNetwork }>(
      'SELECT network FROM transit_networks WHERE city_id = $1',
      [cityId],
    );
    return row?.network;
  }

  async saveNetwork(cityId: string, network: TransitNetwork): Promise<void> {
    await this.database.query(
      `INSERT INTO transit_networks (city_id, network) VALUES ($1, $2)
       ON CONFLICT (city_id) DO UPDATE SET network = excluded.network, revision = excluded.revision`,
      [cityId, JSON.stringify(network)],
    );
  }
}
