import { isMonthInRange } from '@duru/core/time/month-range';
import FlatQueue from 'flatqueue';
import { LRUCache } from 'lru-cache';

import type { Connection } from '../catalogue/travel-rows';
import { createJourney, getChangeMinutes, getConnectionMinutes, type Journey } from './journey';
import { ROUTING_PROFILES, type RoutingProfile } from './routing-profiles';

export interface RoutingOptions {
  profile?: RoutingProfile;
  /** Without a month, only connections that run all year are used. */
  month?: number | null;
}

interface Edge {
  index: number;
  fromIndex: number;
  toIndex: number;
  connection: Connection;
}

const NO_EDGE = -1;
const MAX_CACHED_TREES = 3000;

function isRunning({ months }: Connection, month: number | null): boolean {
  return month ? isMonthInRange(month, months) : !months;
}

/** Shortest paths over the network of direct connections. */
export class IntercityRouter {
  private readonly cityIndexes = new Map<string, number>();
  private readonly edges: Edge[];
  private readonly edgesByOrigin: Edge[][];
  private readonly preferredEdgesByOrigin: Edge[][];
  /** For each search, the index of the edge that reaches each city. */
  private readonly trees = new LRUCache<string, Int32Array>({ max: MAX_CACHED_TREES });
  /** For each profile and month, the cost of each edge. */
  private readonly edgeCosts = new Map<string, Float32Array>();

  constructor(connections: readonly Connection[]) {
    this.edges = connections
      .flatMap(connection => [
        connection,
        { ...connection, from: connection.to, to: connection.from },
      ])
      .map((connection, index) => ({
        index,
        fromIndex: this.registerCity(connection.from),
        toIndex: this.registerCity(connection.to),
        connection,
      }));
    this.edgesByOrigin = Array.from(this.cityIndexes, () => []);
    this.edges.forEach(edge => this.edgesByOrigin[edge.fromIndex]?.push(edge));
    this.preferredEdgesByOrigin = this.edgesByOrigin.map(edges =>
      edges.filter(edge => edge.connection.preferred),
    );
  }

  /** Returns null when the cities are the same or no path fits `options`. */
  findJourney(fromCityId: string, toCityId: string, options: RoutingOptions = {}): Journey | null {
    const fromIndex = this.cityIndexes.get(fromCityId);
    const toIndex = this.cityIndexes.get(toCityId);
    if (fromIndex === undefined || toIndex === undefined) {
      return null;
    }
    const tree = this.getTree(fromIndex, options);
    const connections: Connection[] = [];
    let edge =
      this.findPreferredEdge(fromIndex, toIndex, options) ?? this.getInboundEdge(tree, toIndex);
    while (edge) {
      connections.unshift(edge.connection);
      edge = this.getInboundEdge(tree, edge.fromIndex);
    }
    return connections.length > 0 ? createJourney(connections) : null;
  }

  /** The `durationMin` of the recommended journey to each of `toCityIds`, or Infinity without one. */
  listDurationsMin(
    fromCityId: string,
    toCityIds: readonly string[],
    month: number | null,
  ): number[] {
    const fromIndex = this.cityIndexes.get(fromCityId);
    if (fromIndex === undefined) {
      return toCityIds.map(cityId => (cityId === fromCityId ? 0 : Infinity));
    }
    const tree = this.getTree(fromIndex, { month });
    return toCityIds.map(cityId => {
      const toIndex = this.cityIndexes.get(cityId) ?? fromIndex;
      let edge =
        this.findPreferredEdge(fromIndex, toIndex, { month }) ?? this.getInboundEdge(tree, toIndex);
      let durationMin = edge || cityId === fromCityId ? 0 : Infinity;
      while (edge) {
        const { connection } = edge;
        edge = this.getInboundEdge(tree, edge.fromIndex);
        const changeMin = edge ? getChangeMinutes(edge.connection, connection) : 0;
        durationMin += changeMin + getConnectionMinutes(connection);
      }
      return durationMin;
    });
  }

  /** A preferred connection applies only to its own two cities, not to paths through them. */
  private findPreferredEdge(
    fromIndex: number,
    toIndex: number,
    { profile = 'recommended', month = null }: RoutingOptions,
  ): Edge | undefined {
    if (profile !== 'recommended') {
      return undefined;
    }
    return this.preferredEdgesByOrigin[fromIndex]?.find(
      edge => edge.toIndex === toIndex && isRunning(edge.connection, month),
    );
  }

  private getInboundEdge(tree: Int32Array, cityIndex: number): Edge | undefined {
    const edgeIndex = tree[cityIndex] ?? NO_EDGE;
    return edgeIndex === NO_EDGE ? undefined : this.edges[edgeIndex];
  }

  private registerCity(cityId: string): number {
    const index = this.cityIndexes.get(cityId) ?? this.cityIndexes.size;
    this.cityIndexes.set(cityId, index);
    return index;
  }

  private getTree(
    originIndex: number,
    { profile = 'recommended', month = null }: RoutingOptions,
  ): Int32Array {
    const key = `${originIndex}/${profile}/${month}`;
    let tree = this.trees.get(key);
    if (!tree) {
      tree = this.buildTree(originIndex, this.getEdgeCosts(profile, month));
      this.trees.set(key, tree);
    }
    return tree;
  }

  private getEdgeCosts(profile: RoutingProfile, month: number | null): Float32Array {
    const key = `${profile}/${month}`;
    let costs = this.edgeCosts.get(key);
    if (!costs) {
      costs = Float32Array.from(this.edges, ({ connection }) =>
        isRunning(connection, month) ? ROUTING_PROFILES[profile](connection) : Infinity,
      );
      this.edgeCosts.set(key, costs);
    }
    return costs;
  }

  /** Dijkstra's algorithm. */
  private buildTree(originIndex: number, edgeCosts: Float32Array): Int32Array {
    const tree = new Int32Array(this.cityIndexes.size).fill(NO_EDGE);
    const costs = new Float64Array(this.cityIndexes.size).fill(Infinity);
    const isSettled = new Uint8Array(this.cityIndexes.size);
    const queue = new FlatQueue<number>();
    costs[originIndex] = 0;
    queue.push(originIndex, 0);
    for (let cityIndex = queue.pop(); cityIndex !== undefined; cityIndex = queue.pop()) {
      if (isSettled[cityIndex]) {
        continue;
      }
      isSettled[cityIndex] = 1;
      for (const edge of this.edgesByOrigin[cityIndex] ?? []) {
        const cost = (costs[cityIndex] ?? Infinity) + (edgeCosts[edge.index] ?? Infinity);
        if (cost < (costs[edge.toIndex] ?? Infinity)) {
          costs[edge.toIndex] = cost;
          tree[edge.toIndex] = edge.index;
          queue.push(edge.toIndex, cost);
        }
      }
    }
    return tree;
  }
}
