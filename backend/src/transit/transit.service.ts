import type { Directions, DirectionsQuery } from '@duru/core/api/transit';
import { parseClockTime } from '@duru/core/time/clock-time';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

import { Catalogue } from '../catalogue/catalogue';
import { readBundledNetwork } from './bundled-network';
import type { TransitNetwork } from './network';
import { findDirections } from './router';
import { TransitRepository } from './transit.repository';

const MAX_CACHED_NETWORKS = 40;

@Injectable()
export class TransitService {
  private readonly networks = new LRUCache<string, TransitNetwork>({ max: MAX_CACHED_NETWORKS });

  constructor(
    private readonly repository: TransitRepository,
    private readonly catalogue: Catalogue,
  ) {}

  listImportedCityIds(): Promise<string[]> {
    return this.repository.listCityIds();
  }

  /** The imported network, else the bundled one, else null. Pass it to the router's functions. */
  async findNetwork(cityId: string): Promise<TransitNetwork | null> {
    const city = this.catalogue.getCity(cityId);
    // Read on every call, so that an import takes effect on all servers at once.
    const revision = await this.repository.findRevision(cityId);
    if (!revision && !city.hasTransit) {
      return null;
    }
    const cacheKey = revision ?? cityId;
    const network =
      this.networks.get(cacheKey) ??
      (revision ? await this.repository.findNetwork(cityId) : readBundledNetwork(cityId));
    this.networks.set(cacheKey, network);
    return network ?? null;
  }

  async listDirections(queries: readonly DirectionsQuery[]): Promise<Directions[]> {
    const networks = new Map<string, TransitNetwork | null>();
    for (const cityId of new Set(queries.map(query => query.cityId))) {
      networks.set(cityId, await this.findNetwork(cityId));
    }
    return queries.map(({ cityId, from, to, time }) =>
      findDirections(
        networks.get(cityId) ?? null,
        from,
        to,
        time ? parseClockTime(time) : undefined,
      ),
    );
  }
}
