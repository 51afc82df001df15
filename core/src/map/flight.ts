import { computeDistanceKm, type Coordinates } from '../geo/distance';
import { clampValue } from '../math';

/** One move of the 3D preview's camera. */
export interface Flight {
  target: Coordinates;
  zoom: number;
  durationMs: number;
}

const MIN_DURATION_MS = 1200;
const MAX_DURATION_MS = 4000;
const DURATION_PER_DOUBLING_MS = 600;
const MIN_FLIGHT_ZOOM = 13.5;
const MAX_FLIGHT_ZOOM = 16.5;
/** The zoom at which a place 1 km away is near the edge of a phone's screen. */
const ONE_KM_ZOOM = 14.2;

/** One flight to each stop. Longer legs take longer, and close neighbours are seen from closer. */
export function planFlights(stops: readonly Coordinates[]): Flight[] {
  return stops.map((target, index) => {
    const [previousKm, nextKm] = [stops[index - 1], stops[index + 1]].map(
      neighbor => neighbor && computeDistanceKm(neighbor, target),
    );
    const zoom = ONE_KM_ZOOM - Math.log2(Math.min(previousKm ?? Infinity, nextKm ?? Infinity));
    const durationMs =
      MIN_DURATION_MS + DURATION_PER_DOUBLING_MS * Math.log2(1 + (previousKm ?? 0));
    return {
      target,
      zoom: clampValue(zoom, MIN_FLIGHT_ZOOM, MAX_FLIGHT_ZOOM),
      durationMs: Math.round(Math.min(MAX_DURATION_MS, durationMs)),
    };
  });
}
