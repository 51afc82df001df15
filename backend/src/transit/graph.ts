import { getElement, sumBy } from '@duru/core/collections';
import { computeDistanceKm, type Coordinates } from '@duru/core/geo/distance';
import KDBush from 'kdbush';

import { isCircular, type NetworkStation, type Pattern, type TransitNetwork } from './network';
import { estimateWaitMin, estimateWalkMin } from './travel-times';

export const MAX_TRANSFER_KM = 0.5;
const KM_PER_DEGREE = 111;

export interface StationNode {
  index: number;
  station: NetworkStation;
  boardings: Boarding[];
  /** Includes the station itself. */
  transfers: Footpath[];
}

export interface Footpath {
  node: StationNode;
  walkMin: number;
}

/** A pattern's call at a station. */
export interface Call {
  index: number;
  node: StationNode;
  offsetMin: number;
  next: Call | null;
}

export interface Boarding {
  pattern: Pattern;
  call: Call;
  /** The wait for a ride of 1, 2, … stops, for as far as other patterns run alongside. */
  sharedWaitsMin: number[];
  /** The wait for any longer ride. */
  waitMin: number;
}

export interface TransitGraph {
  nodes: StationNode[];
  spatialIndex: KDBush;
  callCount: number;
}

/** Nearest first. `point` is taken to lie on the landmass of its nearest station. */
export function listFootpaths(graph: TransitGraph, point: Coordinates, maxKm: number): Footpath[] {
  const latSpan = maxKm / KM_PER_DEGREE;
  const lonSpan = latSpan / Math.cos((point.lat * Math.PI) / 180);
  const neighbours = graph.spatialIndex
    .range(point.lon - lonSpan, point.lat - latSpan, point.lon + lonSpan, point.lat + latSpan)
    .map(index => getElement(graph.nodes, index))
    .map(node => ({ node, distanceKm: computeDistanceKm(point, node.station) }))
    .filter(({ distanceKm }) => distanceKm <= maxKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  const landmass = neighbours[0]?.node.station.landmass;
  return neighbours
    .filter(({ node }) => node.station.landmass === landmass)
    .map(({ node, distanceKm }) => ({ node, walkMin: estimateWalkMin(distanceKm) }));
}

function countSharedStops(first: Call, second: Call): number {
  return first.next && first.next.node === second.next?.node
    ? 1 + countSharedStops(first.next, second.next)
    : 0;
}

function canReplacePattern(candidate: Pattern, pattern: Pattern): boolean {
  const midServiceMin = (pattern.firstDepartureMin + pattern.lastDepartureMin) / 2;
  return (
    candidate !== pattern &&
    candidate.mode === pattern.mode &&
    candidate.hasSpecialFare === pattern.hasSpecialFare &&
    candidate.firstDepartureMin <= midServiceMin &&
    midServiceMin <= candidate.lastDepartureMin
  );
}

/** Lists the patterns that a rider could take instead, and for how many stops. */
export function listParallelPatterns({ pattern, call }: Boarding) {
  return call.node.boardings
    .filter(other => canReplacePattern(other.pattern, pattern))
    .map(other => ({ pattern: other.pattern, stopCount: countSharedStops(call, other.call) }))
    .filter(({ stopCount }) => stopCount > 0);
}

function computeSharedWaitsMin(boarding: Boarding): number[] {
  const { mode, headwayMin } = boarding.pattern;
  const waitsMin: number[] = [];
  let parallels = listParallelPatterns(boarding);
  while (parallels.length > 0) {
    const frequency = 1 / headwayMin + sumBy(parallels, ({ pattern }) => 1 / pattern.headwayMin);
    waitsMin.push(estimateWaitMin(mode, 1 / frequency));
    parallels = parallels.filter(({ stopCount }) => stopCount > waitsMin.length);
  }
  return waitsMin;
}

function addBoardings(graph: TransitGraph, pattern: Pattern): void {
  const createLap = (startMin: number): Call[] =>
    pattern.stationIndexes.map((stationIndex, position) => ({
      index: graph.callCount++,
      node: getElement(graph.nodes, stationIndex),
      offsetMin: startMin + getElement(pattern.offsetsMin, position),
      next: null,
    }));
  const firstLap = createLap(0);
  // A second lap lets a ride on a circular line pass through the first station.
  const secondLap = isCircular(pattern) ? createLap(getElement(pattern.offsetsMin, -1)) : [];
  const calls = [...firstLap, ...secondLap.slice(1)];
  calls.forEach((call, position) => {
    call.next = calls[position + 1] ?? null;
  });

  const waitMin = estimateWaitMin(pattern.mode, pattern.headwayMin);
  for (const call of firstLap.slice(0, -1)) {
    call.node.boardings.push({ pattern, call, sharedWaitsMin: [], waitMin });
  }
}

function buildGraph({ stations, patterns }: TransitNetwork): TransitGraph {
  const spatialIndex = new KDBush(stations.length);
  stations.forEach(({ lat, lon }) => spatialIndex.add(lon, lat));
  spatialIndex.finish();

  const nodes = stations.map((station, index): StationNode => ({
    index,
    station,
    boardings: [],
    transfers: [],
  }));
  const graph = { nodes, spatialIndex, callCount: 0 };
  patterns.forEach(pattern => addBoardings(graph, pattern));
  for (const node of nodes) {
    node.transfers = listFootpaths(graph, node.station, MAX_TRANSFER_KM);
    for (const boarding of node.boardings) {
      boarding.sharedWaitsMin = computeSharedWaitsMin(boarding);
    }
  }
  return graph;
}

const graphsByNetwork = new WeakMap<TransitNetwork, TransitGraph>();

/** Builds the graph on first use and keeps it for as long as `network` is referenced. */
export function getGraph(network: TransitNetwork): TransitGraph {
  const graph = graphsByNetwork.get(network) ?? buildGraph(network);
  graphsByNetwork.set(network, graph);
  return graph;
}
