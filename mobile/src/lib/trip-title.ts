import type { RouteStop } from '@duru/core/trip/stop';
import type { TripType } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../i18n/use-locale';
import { getCity } from './cities';

const MAX_CITIES_IN_TITLE = 2;
const MAX_COUNTRIES_IN_TITLE = 3;

/** The returned function names a new trip after its cities or countries. */
export function useTripTitle(): (stops: RouteStop[], tripType: TripType) => string {
  const { t } = useTranslation('route');
  const { getCityName, getCountryName } = useLocale();
  return (stops, tripType) => {
    const cityIds = [...new Set(stops.map(stop => stop.cityId))];
    const countries = [...new Set(cityIds.map(cityId => getCity(cityId).country))];
    const names =
      cityIds.length <= MAX_CITIES_IN_TITLE
        ? cityIds.map(getCityName)
        : countries.map(getCountryName);
    const places =
      names.length <= MAX_COUNTRIES_IN_TITLE
        ? names.join(t('tripTitle.separator'))
        : t('tripTitle.manyCountries', { countryCount: countries.length });
    return t(`tripTitle.${tripType}`, { places });
  };
}
