import type { City } from '@duru/core/catalogue/city';
import type { Place } from '@duru/core/catalogue/place';
import { computeDistanceKm, type Coordinates } from '@duru/core/geo/distance';
import { useMemo } from 'react';

import type { MapContent } from '../../components/map/map-types';
import { useLocale } from '../../i18n/use-locale';

const CENTRE_RADIUS_KM = 6;

/** An outlet far out of town would shrink the centre to one cluster, so the view leaves it out. */
function listFocusPoints(city: City, places: readonly Place[]): readonly Coordinates[] {
  if (places.length === 0) {
    return [city];
  }
  const centralPlaces = places.filter(place => computeDistanceKm(city, place) <= CENTRE_RADIUS_KM);
  return centralPlaces.length > places.length / 2 ? centralPlaces : places;
}

/** Both callbacks must be memoised. */
export function useGuideMapContent(
  city: City,
  places: readonly Place[],
  selectedPlace: Place | undefined,
  onPlacePress: (placeId: string) => void,
  onVisibleMarkersChange: MapContent['onVisibleMarkersChange'],
): MapContent {
  const { getName } = useLocale();
  return useMemo(
    () => ({
      markers: places.map(place => ({
        id: place.id,
        kind: place.category,
        label: getName(place),
        priority: place.importance,
        isSelected: place === selectedPlace,
        lat: place.lat,
        lon: place.lon,
      })),
      focus: selectedPlace ? [selectedPlace] : listFocusPoints(city, places),
      cityId: city.id,
      canLocateUser: true,
      onMarkerPress: onPlacePress,
      onVisibleMarkersChange,
    }),
    [city, getName, onPlacePress, onVisibleMarkersChange, places, selectedPlace],
  );
}
