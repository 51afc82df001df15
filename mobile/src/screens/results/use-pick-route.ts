import type { MatchResult } from '@duru/core/api/matching';
import { getTravelMonth } from '@duru/core/requests/travel-month';
import { getSeason } from '@duru/core/time/dates';
import { getDateInZone, KOREA_TIME_ZONE } from '@duru/core/time/zoned-time';
import type { RouteStop } from '@duru/core/trip/stop';

import { useTripTitle } from '../../lib/trip-title';
import { useAppNavigation } from '../../navigation/routes';
import { useCreateTrip } from '../../store/trip-hooks';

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
