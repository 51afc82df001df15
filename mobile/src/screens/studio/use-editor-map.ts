import type { Coordinates } from '@duru/core/geo/distance';
import { createRouteContent } from '@duru/core/map/map-content';
import { useCallback, useMemo, useState } from 'react';

import type { MapContent, MapMarker } from '../../components/map/map-types';
import { useLocale } from '../../i18n/use-locale';
import { CITIES, getCity } from '../../lib/cities';
import type { RouteDraft } from '../../store/route-draft';
import { showRejection } from './show-rejection';

/** From London to Rome, and from Barcelona to Prague. */
const DEFAULT_FOCUS: Coordinates[] = [
  { lat: 51.5, lon: -0.1 },
  { lat: 41.9, lon: 14.4 },
];
/** Degrees shown around the last stop, so that the next one is in view. */
const MARGIN = { lat: 2.5, lon: 3.5 };

function computeFocus(draft: RouteDraft): Coordinates[] {
  const cities = draft.state.getState().stops.map(stop => getCity(stop.cityId));
  const last = cities[cities.length - 1];
  if (!last) {
    return DEFAULT_FOCUS;
  }
  return [
    ...cities,
    { lat: last.lat - MARGIN.lat, lon: last.lon - MARGIN.lon },
    { lat: last.lat + MARGIN.lat, lon: last.lon + MARGIN.lon },
  ];
}

/** The route over all other cities. A tap appends a city; only `fitRoute` moves the camera. */
export function useEditorMap(draft: RouteDraft, cityIds: readonly string[]) {
  const { getName } = useLocale();
  const [focus, setFocus] = useState(() => computeFocus(draft));
  const fitRoute = useCallback(() => setFocus(computeFocus(draft)), [draft]);

  const cityMarkers = useMemo(
    () =>
      CITIES.map((city): MapMarker => ({
        id: city.id,
        kind: 'city',
        label: getName(city),
        lat: city.lat,
        lon: city.lon,
        priority: city.popularity,
      })),
    [getName],
  );

  const mapContent = useMemo((): MapContent => {
    const cities = cityIds.map(getCity);
    const route = createRouteContent(cities.map(city => ({ ...city, label: getName(city) })));
    return {
      focus,
      lines: route.lines,
      markers: [...route.markers, ...cityMarkers.filter(marker => !cityIds.includes(marker.id))],
      onMarkerPress: markerId => {
        const stopIndex = route.markers.findIndex(marker => marker.id === markerId);
        showRejection(draft.appendCity(cities[stopIndex] ?? getCity(markerId)));
      },
    };
  }, [cityIds, cityMarkers, draft, focus, getName]);

  return { mapContent, fitRoute };
}
