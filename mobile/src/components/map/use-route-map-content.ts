import type { RouteStop } from '@duru/core/trip/stop';
import { useMemo } from 'react';

import { useLocale } from '../../i18n/use-locale';
import { getCity } from '../../lib/cities';
import type { MapContent } from './map-types';

/** Numbered stops joined by a line, with the camera fitted to them. */
export function useRouteMapContent(stops: readonly RouteStop[]): MapContent {
  const { getName } = useLocale();
  return useMemo(() => {
    const cities = stops.map(stop => getCity(stop.cityId));
    return {
      markers: cities.map((city, index) => ({
        id: `stop-${index}`,
        kind: 'numbered',
        badge: String(index + 1),
        label: getName(city),
        lat: city.lat,
        lon: city.lon,
      })),
      lines: [{ id: 'route', kind: 'route', points: cities }],
      focus: cities,
    };
  }, [getName, stops]);
}
