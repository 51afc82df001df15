import { createRouteContent } from '@duru/core/map/map-content';
import type { RouteStop } from '@duru/core/trip/stop';
import { useMemo } from 'react';

import { useLocale } from '../../i18n/use-locale';
import { getCity } from '../../lib/cities';
import type { MapContent } from './map-types';

export function useRouteMapContent(stops: readonly Pick<RouteStop, 'cityId'>[]): MapContent {
  const { getName } = useLocale();
  return useMemo(() => {
    const cities = stops.map(stop => getCity(stop.cityId));
    return createRouteContent(cities.map(city => ({ ...city, label: getName(city) })));
  }, [getName, stops]);
}
