import type { Language } from '@duru/core/language';
import type { DayRow } from '@duru/core/trip/day-rows';
import { getItemTitle } from '@duru/core/trip/schedule-item';
import { useMemo } from 'react';

import type { MapContent, MapMarker } from '../../components/map/map-types';
import { useLocale } from '../../i18n/use-locale';
import { getCity } from '../../lib/cities';
import { listHopLines } from '../transit/hop-lines';
import { useOpenHopPath } from '../transit/open-hop-store';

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

/** A day's numbered pins, lodging and hops. `onRowPress` must be memoised. */
export function useDayMapContent(
  rows: readonly DayRow[],
  stopCityId: string,
  onRowPress?: (row: DayRow) => void,
): MapContent {
  const { language } = useLocale();
  const openHopPath = useOpenHopPath(rows);
  return useMemo(() => {
    const cityId = chooseFocusCityId(rows, stopCityId);
    const waypoints = rows.flatMap(({ waypoint }) =>
      waypoint?.cityId === cityId ? [waypoint] : [],
    );
    return {
      markers: listMarkers(rows, language),
      lines: rows.flatMap(listHopLines),
      focus: openHopPath ?? (waypoints.length > 0 ? waypoints : [getCity(stopCityId)]),
      cityId,
      canLocateUser: true,
      onMarkerPress: markerId => {
        const row = rows.find(({ key }) => key === markerId);
        if (row) {
          onRowPress?.(row);
        }
      },
    };
  }, [language, onRowPress, openHopPath, rows, stopCityId]);
}
