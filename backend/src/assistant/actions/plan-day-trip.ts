import { getCityIdOfPlace, type Place } from '@duru/core/catalogue/place';
import { getElement } from '@duru/core/collections';

import { findDayTrips } from '../../day-trips/find-day-trips';
import {
  isWholeDay,
  listSegmentItems,
  listSegments,
  type DatedSegment,
} from '../../scheduling/days/segments';
import type { Action } from '../parser/action';
import type { Subject } from '../subjects/subject';
import { askForDay } from './clarifications';
import { describeDroppedItems } from './describe-items';
import { findTripJourney } from './journeys';
import { describeOpening, isClosed } from './opening-checks';
import { listActionSegments } from './day-scope';
import type { Outcome, Turn } from './turn';

const MAX_SUGGESTED_TOWNS = 4;

function suggestDayTrips(turn: Turn, action: Action): Outcome {
  const { catalogue, intercityRouter } = turn.tools;
  const { cityId } = getElement(listActionSegments(turn.trip, action), 0).stop;
  const towns = findDayTrips(cityId, catalogue.tables.cities, intercityRouter)
    .filter(town => !turn.trip.stops.some(stop => stop.cityId === town.cityId))
    .slice(0, MAX_SUGGESTED_TOWNS);
  if (towns.length === 0) {
    return { lines: [turn.messages.nothingNearby(turn.getCityName(cityId))] };
  }
  return {
    lines: [
      turn.messages.dayTrips(turn.getCityName(cityId)),
      ...towns.map(
        town =>
          `• ${turn.getCityName(town.cityId)} · ${turn.format.formatDuration(town.durationMin)}`,
      ),
    ],
    choices: towns.map(town => turn.getCityName(town.cityId)),
    isQuestion: true,
  };
}

/** The whole days of the stop nearest to `cityId`, the emptiest and latest first. */
function listBaseDays(turn: Turn, cityId: string): DatedSegment[] {
  const getJourneyMin = ({ stop }: DatedSegment) =>
    findTripJourney(turn, stop.cityId, cityId)?.durationMin ?? Infinity;
  const countItems = (segment: DatedSegment) => listSegmentItems(turn.trip, segment).length;
  const wholeDays = listSegments(turn.trip, {}).filter(isWholeDay);
  const minJourneyMin = Math.min(...wholeDays.map(getJourneyMin));
  return wholeDays
    .filter(segment => getJourneyMin(segment) === minJourneyMin)
    .sort((first, second) => countItems(first) - countItems(second) || second.day - first.day);
}

async function planTownDay(turn: Turn, { days }: Action, sight: Place): Promise<Outcome> {
  const { messages } = turn;
  const town = turn.getCityName(sight.cityId);
  const openDays = listBaseDays(turn, sight.cityId).filter(({ date }) => !isClosed(sight, date));
  const segment = days.length > 0 ? listSegments(turn.trip, { days }).at(-1) : openDays[0];
  const refusal = { lines: [messages.noDayTrip(town)], choices: [messages.addNightChoice(town)] };
  if (!segment) {
    return refusal;
  }
  if (days.length === 0 && openDays.length > 1 && listSegmentItems(turn.trip, segment).length > 0) {
    return askForDay(turn, messages.whichDayToReplace(town), openDays);
  }
  if (segment.date && isClosed(sight, segment.date)) {
    return askForDay(
      turn,
      `${describeOpening(turn, sight, segment.date)} ${messages.otherDay}`,
      openDays,
    );
  }

  const { schedule } = await turn.tools.scheduling.planSchedule(turn.trip, {
    days: [segment.day],
    preferences: { existingItems: 'replace', includePlaceIds: [sight.id] },
  });
  if (
    !schedule.some(
      ({ day, placeId }) =>
        day === segment.day && placeId && getCityIdOfPlace(placeId) === sight.cityId,
    )
  ) {
    return refusal;
  }
  const trip = { ...turn.trip, schedule };
  return {
    trip,
    lines: [
      messages.dayTripPlanned(segment.day, town, turn.getName(sight)),
      describeDroppedItems(turn, turn.trip, trip),
    ],
    focus: { day: segment.day },
  };
}

export function planDayTrip(
  turn: Turn,
  action: Action,
  [subject]: Subject[],
): Outcome | Promise<Outcome> {
  const townId = [...action.cityIds, ...(subject?.cityId ? [subject.cityId] : [])].find(
    cityId => !turn.trip.stops.some(stop => stop.cityId === cityId),
  );
  const sight =
    townId &&
    (subject?.place ??
      turn.tools.catalogue.listPlaces(townId).find(({ category }) => category === 'see'));
  if (sight) {
    return planTownDay(turn, action, sight);
  }
  return townId
    ? { lines: [turn.messages.noDayTrip(turn.getCityName(townId))] }
    : suggestDayTrips(turn, action);
}
