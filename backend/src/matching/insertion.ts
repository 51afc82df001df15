import type { Candidate } from './candidates';
import { computeStayValue } from './nights';
import type { Search } from './search';

interface Insertion {
  candidate: Candidate;
  position: number;
  gain: number;
}

/** What a night is worth when it lengthens another stay instead. */
const SPARE_NIGHT_VALUE = 0.15;
/** About an hour and a half of travel. */
const DAY_TRIP_LEG_COST = 0.21;
/** The nights' worth of appeal that the lesser of two close stops loses. */
const REDUNDANT_NIGHTS = 1.7;

/** The cost of each gap where a stop could go: before each stop, and after the last. */
export function listGapCosts({ getLegCost }: Search, route: Candidate[]): number[] {
  return [undefined, ...route].map((before, gap) => getLegCost(before, route[gap]));
}

/** 1 when either town is an easy day trip from the other, falling to 0 at twice that distance. */
export function computeCloseness({ getLegCost }: Search, from: Candidate, to: Candidate): number {
  return Math.max(0, Math.min(1, 2 * (1 - getLegCost(from, to) / DAY_TRIP_LEG_COST)));
}

/** The value that `stop` loses because it could be seen from a better stop of `route`. */
export function computeRedundancy(search: Search, route: Candidate[], stop: Candidate): number {
  let closeness = 0;
  for (const base of route) {
    // The variants of a named city are meant to be the towns around it.
    if (base.appeal > stop.appeal && !(base.isNamed && search.isNarrow)) {
      closeness += computeCloseness(search, base, stop);
    }
  }
  return REDUNDANT_NIGHTS * stop.appeal * closeness;
}

/** What a usual stay adds to a route, before travel and redundancy. */
export function computeStayGain({ stopCost }: Search, candidate: Candidate): number {
  const nights = candidate.usualNights;
  return computeStayValue({ candidate, nights }) - SPARE_NIGHT_VALUE * nights - stopCost;
}

/** Puts `candidate` where it adds the least travel to `route`. */
export function planInsertion(
  search: Search,
  route: Candidate[],
  candidate: Candidate,
  gapCosts = listGapCosts(search, route),
): Insertion {
  const lastGap = route.length - (search.last ? 1 : 0);
  let position = search.first ? 1 : 0;
  let minDetour = Infinity;
  let inboundCost = search.getLegCost(search.first, candidate);
  for (let gap = position; gap <= lastGap; gap++) {
    const outboundCost = search.getLegCost(route[gap], candidate);
    const detour = inboundCost + outboundCost - (gapCosts[gap] ?? 0);
    if (detour < minDetour) {
      position = gap;
      minDetour = detour;
    }
    inboundCost = outboundCost;
  }
  const cost = minDetour + computeRedundancy(search, route, candidate);
  return { candidate, position, gain: computeStayGain(search, candidate) - cost };
}

export function findBestInsertion(search: Search, route: Candidate[], candidates: Candidate[]) {
  const gapCosts = listGapCosts(search, route);
  let best: Insertion | undefined;
  for (const candidate of candidates) {
    if (!best || computeStayGain(search, candidate) > best.gain) {
      const insertion = planInsertion(search, route, candidate, gapCosts);
      best = best && best.gain >= insertion.gain ? best : insertion;
    }
  }
  return best;
}
