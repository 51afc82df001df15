import type { PlanSource } from '@duru/core/api/suggestions';
import { getSeason } from '@duru/core/time/dates';

import type { PlanBlock } from '../plans/plan-block';
import type { Seed } from './adapt-route';
import type { Candidate } from './candidates';
import type { Search } from './search';

/** Each source has its own quota, so that a flood of saved plans cannot displace the curated ones. */
const SEED_COUNTS: Record<PlanSource, number> = { curated: 24, 'plan-data': 12 };
const COVERAGE_WEIGHT = 0.6;
const SEASON_BONUS = 0.08;
const TRIP_TYPE_BONUS = 0.08;

interface CityEntry {
  candidate: Candidate;
  /** The index of the first required group that holds the city, as a bit; 0 for none. */
  groupBit: number;
}

interface Hit {
  score: number;
  seed: Seed;
}

function indexCandidates(search: Search, cityCount: number): (CityEntry | undefined)[] {
  const entries = new Array<CityEntry | undefined>(cityCount).fill(undefined);
  for (const candidate of search.candidates) {
    const groupIndex = search.groups.findIndex(group => group.includes(candidate));
    entries[candidate.cityIndex] = { candidate, groupBit: groupIndex < 0 ? 0 : 1 << groupIndex };
  }
  return entries;
}

function createSeed(block: PlanBlock, planIndex: number, entries: (CityEntry | undefined)[]): Seed {
  const stops = Array.from(
    { length: block.countStops(planIndex) },
    (_stop, stopIndex) => entries[block.getCityIndex(planIndex, stopIndex)]?.candidate,
  );
  const route = [...new Set(stops.filter(stop => stop !== undefined))];
  return { route, plan: { source: block.source, usableShare: route.length / stops.length } };
}

/** Drops the worst hit once there are more than `maxCount`, and returns the score to beat. */
function trimHits(hits: Map<number, Hit>, maxCount: number): number {
  if (hits.size <= maxCount) {
    return 0;
  }
  const [worstKey, worstHit] = [...hits].reduce((worst, entry) =>
    entry[1].score < worst[1].score ? entry : worst,
  );
  hits.delete(worstKey);
  return worstHit.score;
}

/** Scans every plan of `source`, and returns the usable stops of the closest, no two the same. */
export function retrievePlans(
  search: Search,
  blocks: readonly PlanBlock[],
  source: PlanSource,
  cityCount: number,
): Seed[] {
  const entries = indexCandidates(search, cityCount);
  const season = search.months[0] && getSeason(search.months[0]);
  const tripType = search.conditions.tripType ?? undefined;
  const groupWeight = COVERAGE_WEIGHT / Math.max(1, search.groups.length);
  const hits = new Map<number, Hit>();
  let minScore = 0;

  for (const block of blocks.filter(candidateBlock => candidateBlock.source === source)) {
    for (let planIndex = 0; planIndex < block.planCount; planIndex++) {
      let planNights = 0;
      let totalAppeal = 0;
      let coverage = 0;
      let coveredBits = 0;
      let citySetHash = 0;
      const stopCount = block.countStops(planIndex);
      for (let stopIndex = 0; stopIndex < stopCount; stopIndex++) {
        const cityIndex = block.getCityIndex(planIndex, stopIndex);
        const nights = block.getNights(planIndex, stopIndex);
        const entry = entries[cityIndex];
        planNights += nights;
        if (entry) {
          totalAppeal += entry.candidate.appeal * Math.min(nights, entry.candidate.usualNights);
          coverage += entry.groupBit & ~coveredBits ? groupWeight : 0;
          coveredBits |= entry.groupBit;
          citySetHash += (cityIndex + cityCount) * (cityIndex + 1) * (cityIndex + 1);
        }
      }
      const score =
        totalAppeal / Math.max(planNights, search.nights) +
        coverage +
        (block.getSeason(planIndex) === season ? SEASON_BONUS : 0) +
        (block.getTripType(planIndex) === tripType ? TRIP_TYPE_BONUS : 0);
      if (totalAppeal > 0 && score > minScore && score > (hits.get(citySetHash)?.score ?? 0)) {
        hits.set(citySetHash, { score, seed: createSeed(block, planIndex, entries) });
        minScore = Math.max(minScore, trimHits(hits, SEED_COUNTS[source]));
      }
    }
  }
  return [...hits.values()].map(hit => hit.seed);
}
