import { setTimeout } from 'node:timers/promises';

import { groupBy } from '@duru/core/collections';
import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import { logger } from '../logging/logger';
import { CityGraph } from './city-graph';
import { PlanBlock } from './plan-block';
import { PlanSet } from './plan-set';
import { PlansRepository, type ShardVersion } from './plans.repository';

const SHARDS_PER_QUERY = 4;
/** After a start or a large import, requests use the shards loaded so far rather than wait. */
const REFRESH_TIMEOUT_MS = 200;

/** Every stored plan, in memory. Each read first reloads the shards that any server has changed. */
@Injectable()
export class PlanIndex implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly plans: PlanSet;
  private readonly versionsByShard = new Map<number, string>();
  private lastRefresh = Promise.resolve();
  private isRefreshQueued = false;

  constructor(
    catalogue: Catalogue,
    private readonly graph: CityGraph,
    private readonly repository: PlansRepository,
  ) {
    this.plans = new PlanSet(graph, catalogue.tables.routes);
  }

  onApplicationBootstrap(): void {
    void this.queueRefresh();
  }

  onModuleDestroy(): Promise<void> {
    return this.lastRefresh;
  }

  async getPlans(): Promise<PlanSet> {
    await Promise.race([this.queueRefresh(), setTimeout(REFRESH_TIMEOUT_MS, null, { ref: false })]);
    return this.plans;
  }

  async listBlocks(): Promise<PlanBlock[]> {
    return (await this.getPlans()).listBlocks();
  }

  /** A refresh under way may predate the caller's write, so callers share the one after it. */
  private queueRefresh(): Promise<void> {
    if (!this.isRefreshQueued) {
      this.isRefreshQueued = true;
      this.lastRefresh = this.lastRefresh
        .then(() => this.refreshShards())
        .catch(error => logger.warn(`plan index refresh failed: ${String(error)}`));
    }
    return this.lastRefresh;
  }

  private async refreshShards(): Promise<void> {
    this.isRefreshQueued = false;
    const versions = await this.repository.listShardVersions();
    const staleShards = versions.filter(
      ({ shard, version }) => this.versionsByShard.get(shard) !== version,
    );
    while (staleShards.length > 0) {
      await this.loadShards(staleShards.splice(0, SHARDS_PER_QUERY));
    }
  }

  private async loadShards(versions: ShardVersion[]): Promise<void> {
    const plans = await this.repository.listShardPlans(versions.map(({ shard }) => shard));
    const plansByShard = groupBy(plans, plan => plan.shard);
    for (const { shard, version } of versions) {
      const block = new PlanBlock('plan-data', plansByShard.get(shard) ?? [], this.graph);
      this.plans.replaceShard(shard, block);
      this.versionsByShard.set(shard, version);
    }
  }
}
