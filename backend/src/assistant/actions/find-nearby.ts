import type { Place } from '@duru/core/catalogue/place';
import { computeDistanceKm, type Coordinates } from '@duru/core/geo/distance';
import { listTripDays } from '@duru/core/trip/days';

import { findItemPlace, findItemPoint } from '../../scheduling/items/item-roles';
import { CATEGORIES_BY_KIND } from '../../scheduling/places/place-traits';
import { narrowCandidates } from '../narrow-candidates';
import type { Action } from '../parser/action';
import { listSubjects, type Subject } from '../subjects/subject';
import { askForCity } from './clarifications';
import { schedulePlace } from './edit-places';
import { findDayDate, isClosed } from './opening-checks';
import { getPlaceNote } from './place-answers';
import type { Outcome, Turn } from './turn';

const RESULT_COUNT = 3;

interface SearchArea {
  name: string;
  cityId: string;
  /** Without one, the city's best places are listed. */
  point?: Coordinates;
  day?: number | null;
}

/** Around the named place, or else around the main sight of the named or current day, or else a city. */
function findSearchArea(
  turn: Turn,
  action: Action,
  subject: Subject | undefined,
): SearchArea | null {
  const {
    trip,
    tools: { catalogue },
  } = turn;
  if (subject?.cityId) {
    const [item] = subject.items;
    const point = subject.place ?? (item && findItemPoint(catalogue, item));
    const name = point ? turn.getName(subject) : turn.getCityName(subject.cityId);
    return { name, cityId: subject.cityId, point, day: action.days[0] ?? item?.day };
  }
  const isUnscoped = action.days.length + action.cityIds.length === 0;
  const tripDay = listTripDays(trip).find(({ day, date }) =>
    isUnscoped ? date === turn.today : day === action.days[0],
  );
  const [sight] = trip.schedule
    .filter(({ day }) => day === tripDay?.day)
    .flatMap(item => findItemPlace(catalogue, item) ?? [])
    .sort((first, second) => second.importance - first.importance);
  if (sight) {
    return { name: turn.getName(sight), cityId: sight.cityId, point: sight, day: tripDay?.day };
  }
  const cityId =
    action.cityIds[0] ??
    tripDay?.stop.cityId ??
    (trip.stops.length === 1 ? trip.stops[0]?.cityId : null);
  return cityId ? { name: turn.getCityName(cityId), cityId, day: tripDay?.day } : null;
}

function searchPlaces(
  turn: Turn,
  { category, isSnack, placeKinds = [] }: Action,
  { cityId, point, day }: SearchArea,
): Place[] {
  const getDistanceKm = (place: Place) => (point ? computeDistanceKm(point, place) : 0);
  const openPlaces = turn.tools.catalogue
    .listPlaces(cityId)
    .filter(place => place.category === category && place !== point)
    .filter(place => !isClosed(place, findDayDate(turn.trip, day)));
  return narrowCandidates(
    openPlaces,
    ({ kind }) => placeKinds.includes(kind),
    ({ kind }) => (CATEGORIES_BY_KIND.get(kind) === 'snack') === isSnack,
  )
    .sort((first, second) => getDistanceKm(first) - getDistanceKm(second))
    .slice(0, RESULT_COUNT);
}

export function findNearby(
  turn: Turn,
  action: Action,
  [subject]: Subject[],
): Outcome | Promise<Outcome> {
  const { trip, messages, format, getName } = turn;
  const area = findSearchArea(turn, action, subject);
  if (!area) {
    return askForCity(turn);
  }
  const places = searchPlaces(turn, action, area);
  if (places.length === 0) {
    return { lines: [messages.nothingNearby(area.name)] };
  }

  const isOtherKind = action.placeKinds?.every(kind => kind !== places[0]?.kind);
  const newPlaces = places.filter(({ id }) => !trip.schedule.some(({ placeId }) => placeId === id));
  if (action.addsResult && !isOtherKind && newPlaces.length > 0) {
    const results = listSubjects(trip, turn.tools.catalogue, [area.cityId]).filter(
      ({ id }) => id === newPlaces[0]?.id,
    );
    return schedulePlace(turn, { ...action, contextDay: area.day ?? null }, results);
  }
  const { point, day } = area;
  const rows = places.flatMap((place, index) => {
    const distance = point ? ` · ${format.formatDistance(computeDistanceKm(point, place))}` : '';
    return [`\n${index + 1}. ${getName(place)}${distance}`, getPlaceNote(turn, place)];
  });
  return {
    lines: [
      isOtherKind && messages.noExactMatch,
      (point ? messages.nearest : messages.bestInCity)(
        messages.categories[action.category ?? 'see'],
        area.name,
      ),
      ...rows,
    ],
    choices: newPlaces.map(place => messages.addChoice(getName(place))),
    focus: { listedIds: places.map(({ id }) => id), subjectId: places[0]?.id, day: day ?? null },
  };
}
