import { getElement } from '../collections';
import { getLocalizedName, type Language } from '../language';
import { listDistanceRings } from './city-shapes';
import { COUNTRY_LABELS } from './generated/geometry';
import { CITY_SCALE_ZOOM } from './land-shapes';
import type { CityBackdrop } from './map-content';
import { getWorldSize, projectCoordinates, type Point } from './projection';
import { formatRoundDistance } from './scale-bar';

/** A name that belongs to the base map, and gives way to a screen's markers. */
export interface Annotation {
  id: string;
  kind: 'area' | 'landmark' | 'station';
  name: string;
  point: Point;
}

/** A country is named once a circle of this radius, in points, fits inside it. */
const MIN_COUNTRY_RADIUS = 17;
const STATION_NAME_MIN_ZOOM = 14;

export function listAnnotations(
  zoom: number,
  language: Language,
  backdrop: CityBackdrop | undefined,
): Annotation[] {
  if (zoom < CITY_SCALE_ZOOM) {
    return COUNTRY_LABELS.filter(
      ({ radius }) => radius * getWorldSize(zoom) >= MIN_COUNTRY_RADIUS,
    ).map(country => ({
      id: `country:${country.name}`,
      kind: 'area',
      name: getLocalizedName(country, language),
      point: country.point,
    }));
  }
  if (!backdrop) {
    return [];
  }
  return [
    ...backdrop.landmarks.map((landmark): Annotation => ({
      id: `landmark:${landmark.id}`,
      kind: 'landmark',
      name: getLocalizedName(landmark, language),
      point: projectCoordinates(landmark),
    })),
    ...(zoom >= STATION_NAME_MIN_ZOOM ? (backdrop.stations ?? []) : []).map(
      (station, index): Annotation => ({
        id: `station:${index}`,
        kind: 'station',
        name: station.name,
        point: projectCoordinates(station),
      }),
    ),
    ...listDistanceRings(backdrop).map(({ metres, points }): Annotation => ({
      id: `ring:${metres}`,
      kind: 'area',
      name: formatRoundDistance(metres),
      point: getElement(points, 0),
    })),
  ];
}
