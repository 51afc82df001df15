import { LIMITS } from '@duru/core/limits';
import type { RouteStop } from '@duru/core/trip/stop';

import type { Candidate } from './candidates';

export interface Stay {
  candidate: Candidate;
  nights: number;
}

// Values are in the unit of appeal: one night in the best city.
const VISIT_BONUS = 0.8;
/** The share of its value that a night loses over a usual stay. */
const STAY_DECLINE = 0.55;
const EXTRA_NIGHT_FACTOR = 0.7;
const OVERSTAY_PENALTY = 0.4;
const MISSING_NIGHT_PENALTY = 0.7;
const ONE_NIGHT_PENALTY = 0.3;

/** What the `nightNumber`th night of a stay adds. */
function computeNightValue(candidate: Candidate, nightNumber: number): number {
  const { appeal, city, maxNights } = candidate;
  if (nightNumber <= city.usualNights) {
    return appeal * (1 - (STAY_DECLINE * (nightNumber - 1)) / city.usualNights);
  }
  const remainingAppeal = appeal * EXTRA_NIGHT_FACTOR * (1 - nightNumber / maxNights);
  return (
    (nightNumber > maxNights ? -OVERSTAY_PENALTY : remainingAppeal) -
    OVERSTAY_PENALTY * (nightNumber / city.usualNights - 1)
  );
}

function computeShortStayPenalty({ minNights, usualNights }: Candidate, nights: number): number {
  const oneNightPenalty = nights === 1 && usualNights > 1 ? ONE_NIGHT_PENALTY : 0;
  return oneNightPenalty + MISSING_NIGHT_PENALTY * Math.max(0, minNights - nights);
}

export function computeStayValue({ candidate, nights }: Stay): number {
  let value = VISIT_BONUS * candidate.appeal - computeShortStayPenalty(candidate, nights);
  for (let nightNumber = 1; nightNumber <= nights; nightNumber++) {
    value += computeNightValue(candidate, nightNumber);
  }
  return value;
}

function computeNextNightGain({ candidate, nights }: Stay): number {
  return (
    computeNightValue(candidate, nights + 1) +
    computeShortStayPenalty(candidate, nights) -
    computeShortStayPenalty(candidate, nights + 1)
  );
}

/** Gives every stop one night, then each further night to the stop where it adds the most. */
export function allocateNights(route: readonly Candidate[], totalNights: number): Stay[] {
  const stays = route.map(candidate => ({ candidate, nights: 1 }));
  for (let nightCount = stays.length; nightCount < totalNights; nightCount++) {
    const bestStay = stays.reduce((best, stay) =>
      computeNextNightGain(stay) > computeNextNightGain(best) ? stay : best,
    );
    bestStay.nights++;
  }
  return stays;
}

/** Joins consecutive stays in one city, then splits those over the limit into consecutive stops. */
export function convertToStops(stays: readonly Stay[]): RouteStop[] {
  const stops: RouteStop[] = [];
  for (const { candidate, nights } of stays) {
    for (let nightIndex = 0; nightIndex < nights; nightIndex++) {
      const lastStop = stops.at(-1);
      if (lastStop?.cityId === candidate.city.id && lastStop.nights < LIMITS.nightsPerStop) {
        lastStop.nights++;
      } else {
        stops.push({ cityId: candidate.city.id, nights: 1 });
      }
    }
  }
  return stops;
}
