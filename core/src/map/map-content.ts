import type { Station, TransitMap } from '../api/transit';
import type { PlaceCategory, PlaceKind } from '../catalogue/place';
import { getElement } from '../collections';
import type { Coordinates } from '../geo/distance';

export interface MapMarker extends Coordinates {
  id: string;
  /** Drawn beside the marker where there is room, and always read by screen readers. */
  label: string;
  /** Markers of kind `city` or a place category are clustered; the others always show. */
  kind: 'numbered' | 'lodging' | 'city' | PlaceCategory;
  /** The text inside a `numbered` marker. */
  badge?: string;
  /** A higher priority wins when labels collide, and names a cluster. */
  priority?: number;
  isSelected?: boolean;
}

export interface MapLine {
  id: string;
  kind: 'route' | 'transit' | 'walk';
  points: Coordinates[];
  /** A transit line's own colour. */
  color?: string;
}

export interface Landmark extends Coordinates {
  id: string;
  name: string;
  nameKo: string;
  kind: PlaceKind;
}

/** What is drawn at city scale, where the coast is too coarse to show. */
export interface CityBackdrop {
  center: Coordinates;
  /** Most important first. A guide's places fit as they are. */
  landmarks: readonly Landmark[];
  /** Each line's points are its stations. */
  transitLines: readonly { color: string; points: readonly Coordinates[] }[];
  /** Named at street scale. */
  stations?: readonly Station[];
}

export function createCityBackdrop(
  center: Coordinates,
  landmarks: readonly Landmark[],
  { lines, stations }: TransitMap = { lines: [], stations: [] },
): CityBackdrop {
  const transitLines = lines.map(({ colour, stationIndexes }) => ({
    color: colour,
    points: stationIndexes.map(index => getElement(stations, index)),
  }));
  return { center, landmarks, transitLines, stations };
}

/** Numbered markers joined by a line, with the camera fitted to them. */
export function createRouteContent(stops: readonly (Coordinates & { label: string })[]) {
  const markers = stops.map(({ lat, lon, label }, index): MapMarker => ({
    id: `stop-${index}`,
    kind: 'numbered',
    badge: String(index + 1),
    label,
    lat,
    lon,
  }));
  const lines: MapLine[] = [{ id: 'route', kind: 'route', points: markers }];
  return { markers, lines, focus: markers };
}
