import type { Place } from '@duru/core/catalogue/place';
import { getElement } from '@duru/core/collections';

import type { PlanningContext } from '../planning-context';
import {
  CHILD_FACTORS_BY_KIND,
  HONEYMOON_FACTORS_BY_KIND,
  LESS_WALKING_FACTORS_BY_KIND,
  SETTINGS_BY_KIND,
} from './place-traits';

/** The score of a one-hour visit, for importance 1 to 5. */
const HOUR_SCORES = [35, 60, 90, 160, 380];

/** Near 1, so that several short stops do not displace one long, famous sight. */
const DURATION_EXPONENT = 0.8;
/** A famous view is worth the trip even though it takes minutes to see. */
const MIN_SCORED_MINUTES = [0, 0, 20, 40, 60];

/** A guide lists a city's best-known sights first, so those outrank others of their importance. */
const TOP_SIGHT_COUNT = 2;
const TOP_SIGHT_FACTOR = 1.6;

/** Returns 0 for a place that the preferences rule out. */
export function scorePlace(place: Place, context: PlanningContext): number {
  const { kind, importance } = place;
  if (context.isIndoors && SETTINGS_BY_KIND.get(kind) !== 'indoors') {
    return 0;
  }
  const minutes = Math.max(place.durationMin, getElement(MIN_SCORED_MINUTES, importance - 1));
  let score = getElement(HOUR_SCORES, importance - 1) * (minutes / 60) ** DURATION_EXPONENT;
  if (context.catalogue.listPlaces(place.cityId).indexOf(place) < TOP_SIGHT_COUNT) {
    score *= TOP_SIGHT_FACTOR;
  }
  if (context.isForChildren) {
    score *= CHILD_FACTORS_BY_KIND.get(kind) ?? 1;
  }
  if (context.hasLessWalking) {
    score *= LESS_WALKING_FACTORS_BY_KIND.get(kind) ?? 1;
  }
  if (context.trip.tripType === 'honeymoon') {
    score *= HONEYMOON_FACTORS_BY_KIND.get(kind) ?? 1;
  }
  return Math.round(score);
}
