import type { Language } from '../language';
import type { DayRow } from '../trip/day-rows';
import { getItemTitle } from '../trip/schedule-item';
import type { MapLine, MapMarker } from './map-content';

function listMarkers(rows: readonly DayRow[], language: Language): MapMarker[] {
  // A lodging can appear in several rows, and gets one marker.
  const markersByRecordId = new Map<string, MapMarker>();
  for (const { key, entry, waypoint, pinNumber } of rows) {
    if (waypoint && entry.kind !== 'transfer') {
      markersByRecordId.set(entry.kind === 'item' ? entry.item.id : entry.booking.id, {
        id: key,
        kind: pinNumber ? 'numbered' : 'lodging',
        badge: pinNumber?.toString(),
        label: entry.kind === 'item' ? getItemTitle(entry.item, language) : entry.booking.title,
        lat: waypoint.lat,
        lon: waypoint.lon,
      });
    }
  }
  return [...markersByRecordId.values()];
}

/** Two cities do not fit one street-level view, so the one with most pins wins; a tie, the later. */
function chooseFocusCityId(rows: readonly DayRow[], stopCityId: string): string {
  const cityIds = rows.flatMap(row => (row.pinNumber && row.waypoint ? [row.waypoint.cityId] : []));
  const countPins = (cityId: string) => cityIds.filter(id => id === cityId).length;
  return cityIds.reduce((best, id) => (countPins(id) >= countPins(best) ? id : best), stopCityId);
}

/** The way to a row's entry: each step in its line's colour, or else one straight line. */
function listHopLines({ key, hop }: DayRow): MapLine[] {
  if (!hop) {
    return [];
  }
  if (!hop.directions || hop.directions.kind === 'straight') {
    return [{ id: key, kind: 'route', points: [hop.from, hop.to] }];
  }
  return hop.directions.steps.map((step, index) => ({
    id: `${key}-${index}`,
    points: step.path,
    ...(step.mode === 'walk' ? { kind: 'walk' } : { kind: 'transit', color: step.colour }),
  }));
}

/** A day's pins, lodging and hops. `focus` holds the positions in `cityId`, and can be empty. */
export function createDayContent(rows: readonly DayRow[], stopCityId: string, language: Language) {
  const cityId = chooseFocusCityId(rows, stopCityId);
  return {
    cityId,
    markers: listMarkers(rows, language),
    lines: rows.flatMap(listHopLines),
    focus: rows.flatMap(({ waypoint }) => (waypoint?.cityId === cityId ? [waypoint] : [])),
  };
}
