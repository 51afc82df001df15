import type { DayTrip } from '@duru/core/api/day-trips';
import type { City } from '@duru/core/catalogue/city';

import type { IntercityRouter } from '../legs/intercity-router';
import type { Journey } from '../legs/journey';

const MAX_ONE_WAY_MIN = 180;
const MAX_CHANGES = 2;
/** A city that needs more nights than this is a stop of its own. */
const MAX_MINIMUM_NIGHTS = 2;
const MAX_DAY_TRIPS = 10;
/** Each such span of one-way travel halves a town's score. */
const SCORE_HALF_LIFE_MIN = 75;

function fitsInOneDay({ durationMin, changes }: Journey): boolean {
  return durationMin <= MAX_ONE_WAY_MIN && changes <= MAX_CHANGES;
}

/** Favours a town that is popular, close, and small enough to be seen in a day. */
function computeScore({ popularity, usualNights }: City, durationMin: number): number {
  return popularity / Math.max(1, usualNights) / 2 ** (durationMin / SCORE_HALF_LIFE_MIN);
}

/** Best first. Without `month`, only year-round services count. */
export function findDayTrips(
  baseCityId: string,
  cities: readonly City[],
  router: IntercityRouter,
  month: number | null = null,
): DayTrip[] {
  return cities
    .filter(city => city.hasGuide && city.minNights <= MAX_MINIMUM_NIGHTS)
    .flatMap(city => {
      const journey = router.findJourney(baseCityId, city.id, { month });
      if (!journey || !fitsInOneDay(journey)) {
        return [];
      }
      const { mode, durationMin, changes } = journey;
      const score = computeScore(city, durationMin);
      return [{ score, dayTrip: { cityId: city.id, mode, durationMin, changes } }];
    })
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_DAY_TRIPS)
    .map(({ dayTrip }) => dayTrip);
}
