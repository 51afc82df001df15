import type { MatchResult } from '@duru/core/api/matching';
import { getTravelMonth } from '@duru/core/requests/travel-month';
import { getSeason } from '@duru/core/time/dates';
import { getDateInZone, KOREA_TIME_ZONE } from '@duru/core/time/zoned-time';
import { countNights, type RouteStop } from '@duru/core/trip/stop';
import type { TripType } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../i18n/use-locale';
import { getCity } from '../../lib/cities';
import { useAppNavigation } from '../../navigation/routes';
import { useCreateTrip } from '../../store/trip-hooks';

const MAX_CITIES_IN_TITLE = 2;
const MAX_COUNTRIES_IN_TITLE = 3;

function useTripTitle(): (stops: RouteStop[], tripType: TripType) => string {
  const { t } = useTranslation(['results', 'common']);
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
    const nights = t('common:nights', { count: countNights(stops) });
    return t(`tripTitle.${tripType}`, { places, nights });
  };
}

/** The returned function creates a trip from one of a match's routes, and opens its estimate. */
export function usePickRoute(): (match: MatchResult, stops: RouteStop[]) => void {
  const navigation = useAppNavigation();
  const createTrip = useCreateTrip();
  const createTitle = useTripTitle();
  return ({ requestId, conditions }, stops) => {
    // A second tap during the transition must not create a second trip.
    if (!navigation.isFocused()) {
      return;
    }
    const { startDate, tripType, travellers, budgetKrw } = conditions;
    const month = getTravelMonth(conditions) ?? undefined;
    const today = getDateInZone(new Date(), KOREA_TIME_ZONE);
    const tripId = createTrip({
      requestId,
      stops,
      tripType,
      travellers,
      budgetKrw,
      title: createTitle(stops, tripType ?? 'other'),
      season: month ? getSeason(month) : null,
      startDate: startDate && startDate >= today ? startDate : null,
    });
    if (tripId) {
      navigation.replace('Trip', { tripId, panel: 'estimate', month });
    }
  };
}
