import type { City } from '@duru/core/catalogue/city';
import { computeDistanceKm, type Coordinates } from '@duru/core/geo/distance';

const MAX_DISTANCE_KM = 40;
/** A famous excursion, such as Auschwitz from Kraków, may lie further out. */
const MAX_EXCURSION_DISTANCE_KM = 100;
const MIN_EXCURSION_IMPORTANCE = 4;

/** Returns the cause when `point` is too far from `city` to belong to its guide. */
export function findDistanceProblem(
  point: Coordinates & { importance?: number },
  city: City,
): string | undefined {
  const isExcursion = (point.importance ?? 0) >= MIN_EXCURSION_IMPORTANCE;
  const maxDistanceKm = isExcursion ? MAX_EXCURSION_DISTANCE_KM : MAX_DISTANCE_KM;
  const distanceKm = Math.round(computeDistanceKm(point, city));
  return distanceKm > maxDistanceKm
    ? `lat and lon are ${distanceKm} km from ${city.id}, over the limit of ${maxDistanceKm} km`
    : undefined;
}
