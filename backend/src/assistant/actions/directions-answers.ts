import type { Directions } from '@duru/core/api/transit';
import { getElement, sumBy } from '@duru/core/collections';

import { ADVANCE_FARE_DAYS, priceConnection } from '../../legs/price-legs';
import { getBase, listSegments } from '../../scheduling/days/segments';
import { findItemPoint } from '../../scheduling/items/item-roles';
import type { Action } from '../parser/action';
import type { Subject } from '../subjects/subject';
import { askForPlace } from './clarifications';
import { findTripJourney } from './journeys';
import type { Outcome, Turn } from './turn';

/** The stop before `cityId`, or the nearest stop when `cityId` is not on the route. */
function findOriginCityId(turn: Turn, cityId: string): string | undefined {
  const routeCityIds = turn.trip.stops.map(stop => stop.cityId);
  if (routeCityIds.includes(cityId)) {
    return routeCityIds[routeCityIds.indexOf(cityId) - 1];
  }
  const getJourneyMin = (originId: string) =>
    findTripJourney(turn, originId, cityId)?.durationMin ?? Number.MAX_SAFE_INTEGER;
  return routeCityIds.sort((first, second) => getJourneyMin(first) - getJourneyMin(second))[0];
}

async function describeJourney(
  turn: Turn,
  toCityId: string,
  fromCityId = findOriginCityId(turn, toCityId),
): Promise<Outcome> {
  const { messages, format, getCityName } = turn;
  if (!fromCityId) {
    return { lines: [messages.firstStop(getCityName(toCityId))] };
  }
  const journey = findTripJourney(turn, fromCityId, toCityId);
  if (!journey) {
    return { lines: [messages.noJourney(getCityName(fromCityId), getCityName(toCityId))] };
  }
  const { rates } = await turn.tools.rates.getRates();
  const fareKrw = sumBy(
    journey.connections,
    connection => priceConnection(connection, ADVANCE_FARE_DAYS, rates).fareKrw,
  );
  return {
    lines: [
      messages.travelTime(
        getCityName(fromCityId),
        getCityName(toCityId),
        format.formatDuration(journey.durationMin),
      ),
      ...journey.connections.map(
        ({ mode, from, to, minutes }) =>
          `• ${messages.modes[mode]}: ${getCityName(from)} → ${getCityName(to)} · ${format.formatDuration(minutes)}`,
      ),
      journey.connections.some(({ mode }) => mode === 'flight') && messages.includesAirport,
      messages.fare(format.formatKrw(fareKrw)),
    ],
  };
}

function listStepLines(
  { messages, format }: Turn,
  { kind, steps, distanceKm }: Directions,
): string[] {
  if (kind === 'straight') {
    return [messages.straightLine(format.formatDistance(distanceKm))];
  }
  return steps.map(step => {
    const way =
      step.mode === 'walk'
        ? messages.modes.walk
        : `${messages.modes[step.mode]} ${step.line}: ${step.from} → ${step.to}`;
    return `• ${way} · ${format.formatDuration(step.durationMin)}`;
  });
}

/** The lodging in `cityId`, or its centre without one. Null when the city is not on the route. */
function findStayOrigin({ trip, tools, messages }: Turn, cityId: string) {
  const segment = listSegments(trip, {}).find(({ stop }) => stop.cityId === cityId);
  if (!segment) {
    return null;
  }
  const point = getBase(trip, segment, tools.catalogue);
  const isCentre = point.lat === tools.catalogue.getCity(cityId).lat;
  return { name: isCentre ? messages.cityCentre : messages.lodging, cityId, point };
}

export async function answerDirections(
  turn: Turn,
  action: Action,
  subjects: Subject[],
): Promise<Outcome> {
  const ends = subjects.flatMap(subject => {
    const {
      place,
      items: [item],
      cityId,
    } = subject;
    const point = place ?? (item && findItemPoint(turn.tools.catalogue, item));
    return point && cityId ? { name: turn.getName(subject), cityId, point } : [];
  });
  const to = ends.at(-1);
  if (!to) {
    const toCityId = action.cityIds.at(-1);
    return toCityId
      ? describeJourney(turn, toCityId, action.cityIds.at(-2))
      : askForPlace(turn, action);
  }
  const from = ends.at(-2) ?? findStayOrigin(turn, to.cityId);
  if (from?.cityId !== to.cityId) {
    return describeJourney(turn, to.cityId, from?.cityId);
  }

  const query = { cityId: to.cityId, from: from.point, to: to.point };
  const directions = getElement(await turn.tools.transit.listDirections([query]), 0);
  return {
    lines: [
      turn.messages.travelTime(
        from.name,
        to.name,
        turn.format.formatDuration(directions.durationMin),
      ),
      ...listStepLines(turn, directions),
    ],
  };
}
