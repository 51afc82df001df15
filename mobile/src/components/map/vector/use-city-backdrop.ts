import { listPlaces } from '@duru/core/api/catalogue';
import { getTransitNetwork } from '@duru/core/api/transit';
import { createCityBackdrop, type CityBackdrop } from '@duru/core/map/map-content';
import { useMemo } from 'react';

import { useCachedQuery } from '../../../api/queries';
import { findCity } from '../../../lib/cities';

/** Whatever has loaded or is stored on the phone: the map never waits for it. */
export function useCityBackdrop(cityId = ''): CityBackdrop | undefined {
  const city = findCity(cityId);
  const request = { params: { id: cityId } };
  const guide = useCachedQuery(listPlaces, request, { enabled: city?.hasGuide === true }).data;
  const network = useCachedQuery(getTransitNetwork, request, {
    enabled: city?.hasTransit === true,
  }).data;
  return useMemo(
    () => city && createCityBackdrop(city, guide?.places ?? [], network),
    [city, guide, network],
  );
}
