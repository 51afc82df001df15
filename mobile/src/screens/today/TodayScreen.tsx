import { getTripCountdown, sortTripsByClock } from '@duru/core/trip/trip-clock';
import { useMemo, useState } from 'react';

import { useTripClock } from '../../lib/trip-clock';
import { useTrips } from '../../store/trip-hooks';
import NoTrip from './NoTrip';
import TodayHeader from './TodayHeader';
import TripDayView from './TripDayView';
import TripOverview from './TripOverview';

export default function TodayScreen() {
  const clock = useTripClock();
  const unsortedTrips = useTrips();
  const trips = useMemo(() => sortTripsByClock(unsortedTrips, clock), [clock, unsortedTrips]);
  const [chosenTripId, setChosenTripId] = useState<string | null>(null);

  const trip = trips.find(({ id }) => id === chosenTripId) ?? trips[0];
  if (!trip) {
    return <NoTrip />;
  }
  const countdown = getTripCountdown(trip, clock);
  const header = <TodayHeader trip={trip} trips={trips} onTripChange={setChosenTripId} />;
  return countdown.phase === 'undated' || countdown.phase === 'past' ? (
    <TripOverview trip={trip} phase={countdown.phase} header={header} />
  ) : (
    <TripDayView key={trip.id} trip={trip} countdown={countdown} clock={clock} header={header} />
  );
}
