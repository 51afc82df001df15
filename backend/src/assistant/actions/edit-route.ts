import { getElement } from '@duru/core/collections';
import { diffStops } from '@duru/core/edits/diff';
import { createId } from '@duru/core/ids';
import { LIMITS } from '@duru/core/limits';
import { nightsSchema, type NewStop } from '@duru/core/trip/stop';

import type { Action } from '../parser/action';
import { askForCity, offerCity } from './clarifications';
import { findTripJourney, measureRouteMin } from './journeys';
import { planDayTrip } from './plan-day-trip';
import { applyDrafts } from './trip-changes';
import type { Outcome, Turn } from './turn';

/** A small town this close to a stop is visited for the day, unless nights are asked for. */
const MAX_SUBURB_JOURNEY_MIN = 45;

function proposeStops(turn: Turn, stops: NewStop[], line: string): Outcome {
  const { messages } = turn;
  if (stops.some(({ nights }) => !nightsSchema.safeParse(nights).success)) {
    return { lines: [messages.overLimit(LIMITS)] };
  }
  const trip = applyDrafts(turn, turn.trip, diffStops(turn.trip.stops, stops));
  return {
    trip,
    lines: [
      line,
      trip.bookings.some(({ status }) => status === 'booked') && messages.checkBookings,
    ],
  };
}

export function changeNights(turn: Turn, action: Action): Outcome {
  const { stops } = turn.trip;
  const cityId = stops.length === 1 ? stops[0]?.cityId : action.cityIds[0];
  const stop = stops.find(candidate => candidate.cityId === cityId);
  if (!stop) {
    return cityId ? offerCity(turn, cityId) : askForCity(turn);
  }
  const city = turn.getCityName(stop.cityId);
  const nights = action.nights ?? stop.nights + (action.nightChange ?? 1);
  if (nights < 1) {
    return {
      lines: [turn.messages.noNightsLeft(city)],
      choices: [turn.messages.removeChoice(city)],
    };
  }
  if (nights === stop.nights) {
    return { lines: [turn.messages.nightsUnchanged(city, nights)] };
  }
  return proposeStops(
    turn,
    stops.with(stop.order, { ...stop, nights }),
    turn.messages.nightsChanged(city, stop.nights, nights),
  );
}

export function addCity(turn: Turn, action: Action): Outcome | Promise<Outcome> {
  const stops: NewStop[] = turn.trip.stops;
  const anchorIndex = stops.findIndex(({ cityId }) => action.cityIds.includes(cityId));
  const cityId = action.cityIds.find(id => !stops.some(stop => stop.cityId === id));
  if (!cityId) {
    return changeNights(turn, action);
  }
  const { usualNights } = turn.tools.catalogue.getCity(cityId);
  const isSuburb =
    usualNights <= 1 &&
    stops.some(
      stop =>
        (findTripJourney(turn, stop.cityId, cityId)?.durationMin ?? Infinity) <=
        MAX_SUBURB_JOURNEY_MIN,
    );
  if (isSuburb && action.nights === undefined && !action.position) {
    return planDayTrip(turn, action, []);
  }

  const stop = { id: createId(), cityId, nights: action.nights ?? Math.max(1, usualNights) };
  const routesMin = [...stops, stop].map((_, index) =>
    measureRouteMin(turn, stops.toSpliced(index, 0, stop)),
  );
  const index =
    action.position && anchorIndex >= 0
      ? anchorIndex + Number(action.position === 'after')
      : routesMin.indexOf(Math.min(...routesMin));
  const previousCityId = stops[index - 1]?.cityId;
  return proposeStops(
    turn,
    stops.toSpliced(index, 0, stop),
    turn.messages.cityAdded(
      turn.getCityName(cityId),
      stop.nights,
      previousCityId ? turn.getCityName(previousCityId) : null,
    ),
  );
}

export function removeCity(turn: Turn, { cityIds }: Action): Outcome {
  const stops = turn.trip.stops.filter(({ cityId }) => !cityIds.includes(cityId));
  const cities = cityIds.map(turn.getCityName).join(', ');
  return stops.length < turn.trip.stops.length
    ? proposeStops(turn, stops, turn.messages.removed(cities))
    : { lines: [turn.messages.notOnRoute(cities)] };
}

/** Exchanges the order of two stops, or gives a stop's nights to a city that is not on the route. */
export function swapCities(turn: Turn, action: Action): Outcome {
  const { messages, getCityName } = turn;
  const stops: NewStop[] = turn.trip.stops;
  const [first, second] = action.cityIds.flatMap(
    cityId => turn.trip.stops.find(stop => stop.cityId === cityId) ?? [],
  );
  if (!first) {
    return offerCity(turn, getElement(action.cityIds, 0));
  }
  if (second) {
    return proposeStops(
      turn,
      stops.with(first.order, second).with(second.order, first),
      messages.swapped(getCityName(first.cityId), getCityName(second.cityId)),
    );
  }
  const cityId = getElement(
    action.cityIds.filter(id => id !== first.cityId),
    0,
  );
  return proposeStops(
    turn,
    stops.with(first.order, { id: createId(), cityId, nights: first.nights }),
    messages.replaced(getCityName(first.cityId), getCityName(cityId)),
  );
}
