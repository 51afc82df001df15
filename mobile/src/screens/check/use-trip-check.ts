import { checkTrip } from '@duru/core/checks/check-trip';
import { countSchengenDays } from '@duru/core/checks/entry-checks';
import type { Trip } from '@duru/core/trip/trip';
import { useMemo } from 'react';

import { useScheduledPlaces } from '../../api/use-scheduled-places';
import { bundledHolidays } from '../../generated/catalogue';
import { findCountry, getCity } from '../../lib/cities';
import { useTrips } from '../../store/trip-hooks';
import { useLocalDate } from '../home/use-local-date';

/** `findings` is empty while `isEnabled` is false. */
export function useTripCheck(trip: Trip, isEnabled = true) {
  const today = useLocalDate();
  const otherTrips = useTrips(trip.id);
  const { findPlace, ...guideStatus } = useScheduledPlaces(trip);
  const result = useMemo(() => {
    const context = {
      today,
      otherTrips,
      holidays: bundledHolidays,
      findPlace,
      findCountry,
      getCity,
    };
    return {
      findings: isEnabled ? checkTrip(trip, context) : [],
      schengenDayCount: countSchengenDays(trip, context),
    };
  }, [findPlace, isEnabled, otherTrips, today, trip]);
  return { ...result, ...guideStatus };
}
