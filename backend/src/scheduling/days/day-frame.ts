import type { City } from '@duru/core/catalogue/city';
import type { OpeningInterval } from '@duru/core/catalogue/opening-hours';
import type { Coordinates } from '@duru/core/geo/distance';
import { SEASON_MONTHS } from '@duru/core/time/dates';
import type { TripContent } from '@duru/core/trip/trip';

import type { PlanningContext } from '../planning-context';
import { getDaylight } from './daylight';
import { getFreeHours } from './free-hours';
import { getBase, type DatedSegment } from './segments';

const DEFAULT_MONTH = 6;
/** Daylight and opening months repeat every year, so any year serves. */
const REFERENCE_YEAR = 2027;
/** The share of a short day that sightseeing may take; the rest is travel and meals. */
const MAX_LOAD_SHARE = 0.8;

/** Where and when one segment of a day can be planned. */
export interface DayFrame extends DatedSegment {
  /** The stop's city, or the destination of a day trip. */
  city: City;
  base: Coordinates;
  hours: OpeningInterval;
  /** `date`, or a date in the trip's season when the trip has no dates. */
  referenceDate: string;
  daylight: OpeningInterval;
  /** The one-way travel time of a day trip, which `hours` leaves room for. */
  dayTripMin: number | null;
}

function getSeasonDate({ season }: TripContent): string {
  const month = season ? SEASON_MONTHS[season][1] : DEFAULT_MONTH;
  return `${REFERENCE_YEAR}-${String(month).padStart(2, '0')}-15`;
}

export function createDayFrame(context: PlanningContext, segment: DatedSegment): DayFrame {
  const city = context.catalogue.getCity(segment.stop.cityId);
  const referenceDate = segment.date ?? getSeasonDate(context.trip);
  return {
    ...segment,
    city,
    base: getBase(context.trip, segment, context.catalogue),
    hours: getFreeHours(context, segment),
    referenceDate,
    daylight: getDaylight(city, referenceDate),
    dayTripMin: null,
  };
}

export function getMaxLoadMin(context: PlanningContext, { hours }: DayFrame): number {
  const freeMin = Math.max(0, hours.close - hours.open);
  return Math.min(context.maxLoadMin, Math.round(freeMin * MAX_LOAD_SHARE));
}
