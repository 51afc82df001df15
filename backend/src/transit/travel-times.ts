import type { TransitMode } from '@duru/core/api/transit';
import { listAdjacentPairs, sumBy } from '@duru/core/collections';
import { computeDistanceKm, type Coordinates } from '@duru/core/geo/distance';

/** The ratio of the distance along streets to the straight line. */
export const STREET_DETOUR_FACTOR = 1.25;
const WALK_MINUTES_PER_KM = 12.5;

const LOCAL_TRANSPORT_OVERHEAD_MIN = 18;
const LOCAL_TRANSPORT_MINUTES_PER_KM = 1.8;

// Metro, tram, rail and ferry are fitted to published timetables; see docs/transit.md.
const HOP_MODELS: Record<TransitMode, { stopSeconds: number; secondsPerKm: number }> = {
  metro: { stopSeconds: 47, secondsPerKm: 52 },
  tram: { stopSeconds: 39, secondsPerKm: 127 },
  rail: { stopSeconds: 53, secondsPerKm: 58 },
  ferry: { stopSeconds: 85, secondsPerKm: 272 },
  bus: { stopSeconds: 40, secondsPerKm: 130 },
  funicular: { stopSeconds: 45, secondsPerKm: 240 },
};

const PLATFORM_ACCESS_MIN: Partial<Record<TransitMode, number>> = { metro: 2, rail: 3, ferry: 1 };
const TIMETABLE_MARGIN_MIN = 7;
const TIMETABLE_WAIT_SHARE = 0.15;

export function estimateWalkMin(straightKm: number): number {
  return Math.round(straightKm * STREET_DETOUR_FACTOR * WALK_MINUTES_PER_KM);
}

/** For a journey that no network covers: on foot when near, otherwise by local bus or train. */
export function estimateUnroutedMin(straightKm: number): number {
  const transportMin = LOCAL_TRANSPORT_OVERHEAD_MIN + straightKm * LOCAL_TRANSPORT_MINUTES_PER_KM;
  return Math.min(estimateWalkMin(straightKm), Math.round(transportMin));
}

/** Half the headway, but less for an infrequent service, whose riders consult the timetable. */
export function estimateWaitMin(mode: TransitMode, headwayMin: number): number {
  const timetableWaitMin = TIMETABLE_MARGIN_MIN + headwayMin * TIMETABLE_WAIT_SHARE;
  return (PLATFORM_ACCESS_MIN[mode] ?? 0) + Math.round(Math.min(headwayMin / 2, timetableWaitMin));
}

/** What a line's data says of its ride times. Null is unknown. */
interface KnownTimes {
  runMin: number | null;
  hopsMin: readonly (number | null)[];
}

/** The ride time to each station. Unknown hops are estimated, and share what is left of `runMin`. */
export function estimateOffsetsMin(
  mode: TransitMode,
  stations: readonly Coordinates[],
  { runMin, hopsMin }: KnownTimes,
): number[] {
  const { stopSeconds, secondsPerKm } = HOP_MODELS[mode];
  const hops = listAdjacentPairs(stations).map(([from, to], index) => ({
    knownMin: hopsMin[index],
    estimatedMin: (stopSeconds + secondsPerKm * computeDistanceKm(from, to)) / 60,
  }));
  const totalKnownMin = sumBy(hops, hop => hop.knownMin ?? 0);
  const totalEstimatedMin = sumBy(hops, hop => (hop.knownMin ? 0 : hop.estimatedMin));
  const scale = runMin === null ? 1 : (runMin - totalKnownMin) / totalEstimatedMin;
  let offsetMin = 0;
  return [0, ...hops.map(hop => (offsetMin += hop.knownMin ?? hop.estimatedMin * scale))];
}
