import { getCityIdOfPlace, type Place } from '@duru/core/catalogue/place';
import { groupBy, sumBy } from '@duru/core/collections';
import { getMonth } from '@duru/core/time/dates';
import { listBookingEntries } from '@duru/core/trip/day-timeline';

import { findDayTrips } from '../../day-trips/find-day-trips';
import { getLoadMin, listStartWindows } from '../activities/activity';
import { roundUpToStep } from '../city/time-step';
import { findItemPoint, getItemRole } from '../items/item-roles';
import type { PlacePool } from '../places/place-pool';
import { listVisitingIntervals } from '../places/visiting-hours';
import type { PlanningContext } from '../planning-context';
import { getMaxLoadMin, type DayFrame } from './day-frame';
import { isWholeDay, listSegmentItems } from './segments';

/** Reaching the station and waiting for the departure. */
const BOARDING_MIN = 20;
const MAX_SUGGESTED_JOURNEY_MIN = 150;
const MAX_REQUESTED_JOURNEY_MIN = 210;
/** A town whose open sights fill less of a day than this is not worth the journey. */
const MIN_DESTINATION_LOAD_MIN = 240;
/** A stay has run out of sights when they would fill less than this share of its days. */
const MIN_FILLED_SHARE = 0.85;
const MIN_SIGHT_IMPORTANCE = 2;

function moveFrame(context: PlanningContext, frame: DayFrame, cityId: string): DayFrame | null {
  const month = getMonth(frame.referenceDate);
  const journey = context.intercityRouter.findJourney(frame.city.id, cityId, { month });
  if (!journey || journey.durationMin > MAX_REQUESTED_JOURNEY_MIN) {
    return null;
  }
  const city = context.catalogue.getCity(cityId);
  const dayTripMin = roundUpToStep(journey.durationMin + BOARDING_MIN);
  const hours = { open: frame.hours.open + dayTripMin, close: frame.hours.close - dayTripMin };
  return { ...frame, city, base: { lat: city.lat, lon: city.lon }, hours, dayTripMin };
}

/** The cities that a day's bookings and remaining items tie it to. */
function listCommittedCityIds(context: PlanningContext, frame: DayFrame): string[] {
  const { trip, catalogue } = context;
  const entries = frame.date ? listBookingEntries(trip.bookings, frame.date) : [];
  if (!isWholeDay(frame) || entries.length > 0) {
    return [frame.city.id];
  }
  const cityIds = listSegmentItems(trip, frame)
    .filter(item => getItemRole(context, item) !== 'released')
    .filter(item => item.startTime ?? findItemPoint(catalogue, item))
    .map(({ placeId }) => (placeId ? getCityIdOfPlace(placeId) : frame.city.id));
  return [...new Set(cityIds)];
}

/** The sightseeing that `places` offer on any of `frames`. */
function measureSupplyMin(context: PlanningContext, places: Place[], frames: DayFrame[]): number {
  const fitsFrame = (place: Place, frame: DayFrame) =>
    listStartWindows(frame, listVisitingIntervals(place, frame), place.durationMin).length > 0;
  const sights = places
    .filter(({ category, importance }) => category !== 'eat' && importance >= MIN_SIGHT_IMPORTANCE)
    .filter(place => frames.some(frame => fitsFrame(place, frame)));
  return sumBy(sights, place => getLoadMin(context, place.durationMin));
}

function countSpareDays(context: PlanningContext, places: Place[], frames: DayFrame[]): number {
  const capacityMin = sumBy(frames, frame => getMaxLoadMin(context, frame));
  const spareMin = capacityMin - measureSupplyMin(context, places, frames) / MIN_FILLED_SHARE;
  return Math.round(spareMin / context.maxLoadMin);
}

/** Towns near the frame's city, best first, that are in season and have enough open that day. */
function suggestDayTrip(
  context: PlanningContext,
  frame: DayFrame,
  pool: PlacePool,
  visitedCityIds: Set<string>,
): DayFrame | undefined {
  const { catalogue, intercityRouter } = context;
  const month = getMonth(frame.referenceDate);
  return findDayTrips(frame.city.id, catalogue.tables.cities, intercityRouter, month)
    .filter(({ cityId }) => !visitedCityIds.has(cityId))
    .filter(({ durationMin }) => durationMin <= MAX_SUGGESTED_JOURNEY_MIN)
    .flatMap(({ cityId }) => moveFrame(context, frame, cityId) ?? [])
    .filter(({ city }) => city.monthFit[month - 1] !== 0)
    .find(dayTrip => {
      const places = pool.listAvailablePlaces(dayTrip.city.id);
      return measureSupplyMin(context, places, [dayTrip]) >= MIN_DESTINATION_LOAD_MIN;
    });
}

/** Every other day from the second whole day, so that outings alternate with days in the city. */
function orderForDayTrips(frames: DayFrame[]): DayFrame[] {
  const evenFrames = frames.filter(({ dayOffset }) => dayOffset % 2 === 0);
  return [...evenFrames, ...frames.filter(frame => !evenFrames.includes(frame)).reverse()];
}

/**
 * Moves a whole day to another town when all of its items are there, when an included place is
 * there, or when the stay has run out of sights.
 */
export function assignDayTrips(
  context: PlanningContext,
  frames: DayFrame[],
  pool: PlacePool,
): DayFrame[] {
  const dayTrips = new Map<DayFrame, DayFrame>();
  const visitedCityIds = new Set([
    ...context.trip.stops.map(({ cityId }) => cityId),
    ...pool.listScheduledCityIds(),
  ]);
  const assignDayTrip = (frame: DayFrame, dayTrip: DayFrame | null | undefined) => {
    if (dayTrip) {
      dayTrips.set(frame, dayTrip);
      visitedCityIds.add(dayTrip.city.id);
    }
    return Boolean(dayTrip);
  };
  const listFreeFrames = (candidates: DayFrame[]) =>
    orderForDayTrips(candidates).filter(
      frame => !dayTrips.has(frame) && listCommittedCityIds(context, frame).length === 0,
    );
  const listFrames = () => frames.map(frame => dayTrips.get(frame) ?? frame);

  for (const frame of frames) {
    const [cityId, ...otherCityIds] = listCommittedCityIds(context, frame);
    if (cityId && otherCityIds.length === 0) {
      assignDayTrip(frame, moveFrame(context, frame, cityId));
    }
  }
  for (const cityId of context.includePlaceIds.map(getCityIdOfPlace)) {
    if (listFrames().every(({ city }) => city.id !== cityId)) {
      listFreeFrames(frames).some(frame => assignDayTrip(frame, moveFrame(context, frame, cityId)));
    }
  }
  const stayFrames = frames.filter(frame => !dayTrips.has(frame));
  for (const [cityId, cityFrames] of groupBy(stayFrames, ({ city }) => city.id)) {
    const spareDayCount = countSpareDays(context, pool.listAvailablePlaces(cityId), cityFrames);
    // The first whole day belongs to the city itself.
    const freeFrames = listFreeFrames(cityFrames).filter(({ dayOffset }) => dayOffset > 1);
    for (const frame of freeFrames.slice(0, Math.max(0, spareDayCount))) {
      assignDayTrip(frame, suggestDayTrip(context, frame, pool, visitedCityIds));
    }
  }
  return listFrames();
}
