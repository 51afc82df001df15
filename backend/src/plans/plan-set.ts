import { LRUCache } from 'lru-cache';

import type { CityGraph } from './city-graph';
import { FollowerStatistics } from './follower-statistics';
import type { Plan } from './plan';
import { PlanBlock } from './plan-block';
import { VisitStatistics } from './visit-statistics';

/** For each cache. An entry takes 3 to 6 kB, and adds a little to the cost of replacing a shard. */
const CACHE_OPTIONS = { max: 150 };

/** The curated plans and the loaded shards, with statistics for the cities in recent use. */
export class PlanSet {
  private readonly curatedBlock: PlanBlock;
  /** A sparse array, by shard number. */
  private readonly shardBlocks: PlanBlock[] = [];
  private readonly followersByCity = new LRUCache<number, FollowerStatistics>(CACHE_OPTIONS);
  private readonly visitsByCities = new LRUCache<string, VisitStatistics>(CACHE_OPTIONS);

  constructor(
    readonly graph: CityGraph,
    curatedPlans: readonly Plan[],
  ) {
    this.curatedBlock = new PlanBlock('curated', curatedPlans, graph);
  }

  listBlocks(): PlanBlock[] {
    return [this.curatedBlock, ...Object.values(this.shardBlocks)];
  }

  /** Updates the cached statistics in place, so that a write never causes a full recount. */
  replaceShard(shard: number, block: PlanBlock): void {
    const previousBlock = this.shardBlocks[shard];
    this.shardBlocks[shard] = block;
    for (const statistics of [...this.followersByCity.values(), ...this.visitsByCities.values()]) {
      if (previousBlock) {
        statistics.countBlock(previousBlock, -1);
      }
      statistics.countBlock(block, 1);
    }
  }

  getFollowers(cityIndex: number): FollowerStatistics {
    const statistics =
      this.followersByCity.get(cityIndex) ??
      this.countAllBlocks(new FollowerStatistics(this.graph, cityIndex));
    this.followersByCity.set(cityIndex, statistics);
    return statistics;
  }

  getVisits(cityIndexes: readonly number[]): VisitStatistics {
    const key = cityIndexes.toSorted((first, second) => first - second).join();
    const statistics =
      this.visitsByCities.get(key) ??
      this.countAllBlocks(new VisitStatistics(this.graph, cityIndexes));
    this.visitsByCities.set(key, statistics);
    return statistics;
  }

  private countAllBlocks<Statistics extends FollowerStatistics | VisitStatistics>(
    statistics: Statistics,
  ): Statistics {
    this.listBlocks().forEach(block => statistics.countBlock(block, 1));
    return statistics;
  }
}
