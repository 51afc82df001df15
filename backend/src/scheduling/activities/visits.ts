import type { Place } from '@duru/core/catalogue/place';
import type { Coordinates } from '@duru/core/geo/distance';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';

import type { DayFrame } from '../days/day-frame';
import { listSegmentItems } from '../days/segments';
import {
  findItemPlace,
  findItemPoint,
  getItemDurationMin,
  getItemRole,
  isSuggestedItem,
} from '../items/item-roles';
import type { PlacePool } from '../places/place-pool';
import { scorePlace } from '../places/place-score';
import { MEAL_KINDS } from '../places/place-traits';
import { clipIntervals, listVisitingIntervals } from '../places/visiting-hours';
import type { PlanningContext } from '../planning-context';
import {
  getActivityCategory,
  getLoadMin,
  listStartWindows,
  type ItemLabel,
  type LabelledActivity,
} from './activity';
import { getMealInterval, LUNCH, MEALS, type Meal } from './meals';

/** Added for a place that the user chose, so that it outranks similar places from the guide. */
const OWN_ITEM_BONUS = 80;
/** A guide's eatery beats a nameless meal break up to this much extra travel, there and back. */
const EATERY_DETOUR_MIN = { base: 12, perImportance: 7 };
/** A visit this long spans midday, so lunch is eaten there. */
const ALL_DAY_VISIT_MIN = 300;

interface VisitOption {
  key: string;
  item: ScheduleItem | ItemLabel;
  place: Place | undefined;
  point: Coordinates;
  durationMin: number;
  isRequired: boolean;
  /** The frames that the visit may be planned in. */
  allowedFrames: DayFrame[];
}

function labelWithLunch({ title, titleKo, placeId }: ItemLabel): ItemLabel {
  return { title: `${title} (lunch on site)`, titleKo: `${titleKo} (점심은 현지에서)`, placeId };
}

/** An eatery yields a lunch and a dinner, of which one is chosen. Anything else yields one visit. */
function createActivities(
  context: PlanningContext,
  frames: DayFrame[],
  { place, allowedFrames, ...option }: VisitOption,
): LabelledActivity[] {
  const { item, durationMin } = option;
  const listWindows = (meal?: Meal) =>
    frames.map(frame => {
      if (!allowedFrames.includes(frame)) {
        return [];
      }
      const intervals = place ? listVisitingIntervals(place, frame) : [frame.hours];
      const limit = meal ? getMealInterval(meal, frame, durationMin) : frame.hours;
      return listStartWindows(frame, clipIntervals(intervals, limit), durationMin);
    });
  const bonus = 'id' in item && !isSuggestedItem(item) ? OWN_ITEM_BONUS : 0;

  if (place && MEAL_KINDS.has(place.kind)) {
    const baseDetourMin = context.hasLessWalking ? 0 : EATERY_DETOUR_MIN.base;
    return MEALS.map(meal => ({
      ...option,
      score: bonus + meal.score,
      detourCreditMin: baseDetourMin + EATERY_DETOUR_MIN.perImportance * place.importance,
      isFiller: false,
      category: meal.category,
      loadMin: 0,
      windowsByDay: listWindows(meal),
    }));
  }
  const includesLunch = durationMin >= ALL_DAY_VISIT_MIN;
  return [
    {
      ...option,
      item: includesLunch && !('id' in item) ? labelWithLunch(item) : item,
      score: bonus + (place ? scorePlace(place, context) : 0) + (includesLunch ? LUNCH.score : 0),
      detourCreditMin: 0,
      isFiller: false,
      category: includesLunch ? LUNCH.category : getActivityCategory(place),
      loadMin: getLoadMin(context, durationMin),
      windowsByDay: listWindows(),
    },
  ];
}

function listKeptOptions(context: PlanningContext, frame: DayFrame): VisitOption[] {
  return listSegmentItems(context.trip, frame).flatMap(item => {
    const point = findItemPoint(context.catalogue, item);
    if (!point || getItemRole(context, item) !== 'kept') {
      return [];
    }
    const place = findItemPlace(context.catalogue, item);
    const durationMin = getItemDurationMin(context.catalogue, item);
    return {
      key: item.id,
      item,
      place,
      point,
      durationMin,
      isRequired: true,
      allowedFrames: [frame],
    };
  });
}

/** The kept items of `frames`, which are all in the city `cityId`, and its available places. */
export function listVisits(
  context: PlanningContext,
  cityId: string,
  frames: DayFrame[],
  pool: PlacePool,
): LabelledActivity[] {
  const placeOptions = pool.listAvailablePlaces(cityId).map((place): VisitOption => {
    const item = pool.findReusableItem(place.id);
    return {
      key: place.id,
      item: item ?? { title: place.name, titleKo: place.nameKo, placeId: place.id },
      place,
      point: { lat: place.lat, lon: place.lon },
      durationMin: item?.durationMin ?? place.durationMin,
      isRequired: context.includePlaceIds.includes(place.id),
      // A bar opens too late to be worth waiting for on a day trip.
      allowedFrames: frames.filter(frame => place.kind !== 'bar' || frame.dayTripMin === null),
    };
  });
  return [...frames.flatMap(frame => listKeptOptions(context, frame)), ...placeOptions].flatMap(
    option => createActivities(context, frames, option),
  );
}
