import { getElement } from '../collections';
import { LIMITS } from '../limits';
import { getMonth, getSeason } from '../time/dates';
import { getDateInZone } from '../time/zoned-time';
import { countNights, type NewStop } from '../trip/stop';
import type { TripContent } from '../trip/trip';
import type { EditPayload, RouteStep } from './edit';
import type { EditContext } from './edit-context';
import { insertEntity, removeEntity, replaceEntity, requireEntity } from './entity-list';
import { realignBookings } from './realign-bookings';
import { EditRejectedError } from './rejection';
import { normalizeSchedule } from './schedule-order';

function applyRouteStep(stops: NewStop[], step: RouteStep): NewStop[] {
  switch (step.type) {
    case 'addStop':
      return insertEntity(stops, step.stop, step.beforeStopId);
    case 'removeStop':
      return removeEntity(stops, step.stopId);
    case 'moveStop': {
      // Moving a stop that a companion removed loses nothing, so the other steps still apply.
      const stop = stops.find(({ id }) => id === step.stopId);
      return stop ? insertEntity(removeEntity(stops, stop.id), stop, step.beforeStopId) : stops;
    }
    case 'setStopNights':
      return replaceEntity(stops, { ...requireEntity(stops, step.stopId), nights: step.nights });
  }
}

function assertValidRoute(stops: NewStop[], context: EditContext): void {
  if (stops.length === 0) {
    throw new EditRejectedError('no_stops', 'stops must not be empty');
  }
  if (stops.length > LIMITS.stopsPerTrip) {
    const message = `${stops.length} stops exceed the limit of ${LIMITS.stopsPerTrip}`;
    throw new EditRejectedError('too_many_stops', message);
  }
  if (countNights(stops) > LIMITS.nightsPerTrip) {
    const message = `${countNights(stops)} nights exceed the limit of ${LIMITS.nightsPerTrip}`;
    throw new EditRejectedError('too_many_nights', message);
  }
  if (new Set(stops.map(stop => stop.id)).size < stops.length) {
    throw new EditRejectedError('duplicate_id', 'stop ids must be unique');
  }
  const unknownStop = stops.find(stop => !context.findCity(stop.cityId));
  if (unknownStop) {
    const message = `cityId ${unknownStop.cityId} is not in the catalogue`;
    throw new EditRejectedError('unknown_city', message);
  }
}

/** Sets the route. Schedule items and planned bookings follow their stops. */
export function replaceStops(
  trip: TripContent,
  newStops: NewStop[],
  context: EditContext,
): TripContent {
  assertValidRoute(newStops, context);
  const stops = newStops.map(({ id, cityId, nights }, order) => ({
    id,
    tripId: trip.id,
    order,
    cityId,
    nights,
  }));
  return {
    ...trip,
    stops,
    schedule: normalizeSchedule(trip.schedule, stops),
    bookings: realignBookings(trip, { startDate: trip.startDate, stops }),
  };
}

export function changeRoute(
  trip: TripContent,
  { steps }: EditPayload<'changeRoute'>,
  context: EditContext,
): TripContent {
  return replaceStops(trip, steps.reduce<NewStop[]>(applyRouteStep, trip.stops), context);
}

/** The date at the first stop, at `instant`. */
export function getEarliestStartDate(
  stops: readonly NewStop[],
  context: EditContext,
  instant: string | Date = context.now,
): string {
  return getDateInZone(instant, context.findCity(getElement(stops, 0).cityId)?.timeZone ?? 'UTC');
}

export function setStartDate(
  trip: TripContent,
  { startDate, chosenAt }: EditPayload<'setStartDate'>,
  context: EditContext,
): TripContent {
  if (startDate === trip.startDate) {
    return trip;
  }
  const today = getEarliestStartDate(trip.stops, context, chosenAt);
  if (startDate < today) {
    const message = `startDate ${startDate} is in the past; today is ${today}`;
    throw new EditRejectedError('start_date_in_past', message);
  }
  return {
    ...trip,
    startDate,
    season: getSeason(getMonth(startDate)),
    bookings: realignBookings(trip, { startDate, stops: trip.stops }),
  };
}
