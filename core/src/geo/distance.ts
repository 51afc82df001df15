import { RADIANS_PER_DEGREE } from '../math';

export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371;

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE) *
    Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, latitudeTerm + longitudeTerm)));
}

export function hasCoordinates<T extends { lat: number | null; lon: number | null }>(
  record: T,
): record is T & Coordinates {
  return record.lat !== null && record.lon !== null;
}
