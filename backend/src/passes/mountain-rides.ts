import type { MountainRailwayOption } from '@duru/core/api/passes';
import type { Place } from '@duru/core/catalogue/place';
import { computeDistanceKm } from '@duru/core/geo/distance';
import { addDays, getMonth } from '@duru/core/time/dates';
import { isMonthInRange } from '@duru/core/time/month-range';
import { listStays, type Stay } from '@duru/core/trip/days';
import type { TripContent } from '@duru/core/trip/trip';

import type { Catalogue } from '../catalogue/catalogue';
import type { PricingContext } from './pass-prices';
import type { MountainRailway } from './pass-tables';
import { computeRideCosts, type Ride } from './ride-costs';

const MAX_EXCURSION_KM = 120;

interface DatedTrip extends TripContent {
  startDate: string;
}

/** A mountain railway, with the stay from which it is visited. */
export interface Excursion {
  railway: MountainRailway;
  place: Place;
  stay: Stay;
  distanceKm: number;
}

/** The railways that run during a nearby Swiss stay, the nearest first. */
export function listExcursions(
  { stops, startDate }: DatedTrip,
  railways: readonly MountainRailway[],
  catalogue: Catalogue,
): Excursion[] {
  const compareDistances = (first: Excursion, second: Excursion) =>
    first.distanceKm - second.distanceKm;
  const swissStays = listStays(stops, startDate)
    .map(stay => ({ stay, city: catalogue.getCity(stay.stop.cityId) }))
    .filter(({ city }) => city.country === 'CH');
  return railways
    .flatMap(railway => {
      const place = catalogue.findPlace(railway.placeId);
      if (!place) {
        return [];
      }
      return swissStays
        .filter(({ stay }) => isMonthInRange(getMonth(stay.checkInDate), place.openMonths))
        .map(({ stay, city }) => ({
          railway,
          place,
          stay,
          distanceKm: computeDistanceKm(city, place),
        }))
        .filter(({ distanceKm }) => distanceKm <= MAX_EXCURSION_KM)
        .sort(compareDistances)
        .slice(0, 1);
    })
    .sort(compareDistances);
}

export function toRailwayOption({ railway, place }: Excursion): MountainRailwayOption {
  const fare = { amount: railway.returnChf, currency: 'CHF' };
  return { id: railway.id, name: place.name, nameKo: place.nameKo, fare };
}

function toRide(excursion: Excursion, date: string, context: PricingContext): Ride {
  const { id, name, nameKo, fare } = toRailwayOption(excursion);
  const { swissPassPercent, halfFarePercent } = excursion.railway;
  const discounts = { eurail: 0, swiss: swissPassPercent / 100, half_fare: halfFarePercent / 100 };
  return {
    id,
    date,
    arrivalDate: date,
    route: { mode: 'mountain', name, nameKo },
    ...computeRideCosts({ fare, passReservationEur: 0, hasChildFares: true, discounts }, context),
  };
}

/** The selected excursions: on their scheduled day, or else one a day from the day after arrival. */
export function listMountainRides(
  { mountainRailwayIds, schedule, startDate }: DatedTrip,
  excursions: readonly Excursion[],
  context: PricingContext,
): Ride[] {
  const selected = excursions.filter(({ railway }) => mountainRailwayIds.includes(railway.id));
  return selected.map(excursion => {
    const { place, stay } = excursion;
    const scheduledDay = schedule.find(item => item.placeId === place.id)?.day;
    const indexInStay = selected.filter(other => other.stay === stay).indexOf(excursion);
    const date = scheduledDay
      ? addDays(startDate, scheduledDay - 1)
      : addDays(stay.checkInDate, (indexInStay + 1) % (stay.stop.nights + 1));
    return toRide(excursion, date, context);
  });
}
