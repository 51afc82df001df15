import type { PlanSource } from '@duru/core/api/suggestions';
import { getSeason } from '@duru/core/time/dates';

import type { PlanBlock } from '../plans/plan-block';
import type { Seed } from './adapt-route';
import type { Candidate } from './candidates';
import type { Search } from './search';

/** Each source has its own quota, so that a flood of saved plans cannot displace the curated ones. */
const SEED_COUNTS: Record<PlanSource, number> = { curated: 22, 'plan-data': 10 };
const COVERAGE_WEIGHT = 0.6;
/** For the request's season, and again for its trip type. */
const SAME_KIND_BONUS = 0.08;

interface Hit {
  score: number;
  seed: Seed;
}

/** Lays a search out by city index, so that the scan reads only typed arrays. */
function createCityTables({ candidates, groups, nights }: Search, cityCount: number) {
  const tables = {
    requestedNights: nights,
    groupWeight: COVERAGE_WEIGHT / Math.max(1, groups.length),
    maxCoverage: groups.length > 0 ? COVERAGE_WEIGHT : 0,
    appeals: new Float64Array(cityCount),
    usualNights: new Uint8Array(cityCount),
    groupBits: new Int32Array(cityCount),
  };
  for (const { cityIndex, appeal, usualNights } of candidates) {
    tables.appeals[cityIndex] = appeal;
    tables.usualNights[cityIndex] = usualNights;
  }
  for (const [groupIndex, group] of groups.entries()) {
    for (const { cityIndex } of group) {
      tables.groupBits[cityIndex] = 1 << groupIndex;
    }
  }
  return tables;
}

type CityTables = ReturnType<typeof createCityTables>;

function countCoveredGroups(block: PlanBlock, planIndex: number, { groupBits }: CityTables) {
  let coveredBits = 0;
  let coveredCount = 0;
  for (let stopIndex = 0; stopIndex < block.countStops(planIndex); stopIndex++) {
    const groupBit = groupBits[block.getCityIndex(planIndex, stopIndex)] ?? 0;
    coveredCount += groupBit & ~coveredBits ? 1 : 0;
    coveredBits |= groupBit;
  }
  return coveredCount;
}

/**
 * The plans of `block` whose stops score above `minScore`. The score is the appeal of the average
 * night, plus the coverage of the required groups.
 */
function scanBlock(block: PlanBlock, tables: CityTables, minScore: number) {
  const { cityIndexes, nights, totalNights, planCount } = block;
  const { appeals, usualNights, requestedNights, groupWeight, maxCoverage } = tables;
  const plans: { planIndex: number; stopScore: number }[] = [];
  for (let planIndex = 0, offset = 0; planIndex < planCount; planIndex++) {
    let totalAppeal = 0;
    for (const endOffset = block.getOffset(planIndex + 1); offset < endOffset; offset++) {
      const cityIndex = cityIndexes[offset] ?? 0;
      const usefulNights = Math.min(nights[offset] ?? 0, usualNights[cityIndex] ?? 0);
      totalAppeal += (appeals[cityIndex] ?? 0) * usefulNights;
    }
    const appeal = totalAppeal / Math.max(totalNights[planIndex] ?? 0, requestedNights);
    if (appeal + maxCoverage > minScore && appeal > 0) {
      const stopScore = appeal + groupWeight * countCoveredGroups(block, planIndex, tables);
      if (stopScore > minScore) {
        plans.push({ planIndex, stopScore });
      }
    }
  }
  return plans;
}

function createSeed(block: PlanBlock, planIndex: number, candidates: Map<number, Candidate>): Seed {
  const stopCount = block.countStops(planIndex);
  const route: Candidate[] = [];
  for (let stopIndex = 0; stopIndex < stopCount; stopIndex++) {
    const stop = candidates.get(block.getCityIndex(planIndex, stopIndex));
    if (stop && !route.includes(stop)) {
      route.push(stop);
    }
  }
  return { route, plan: { source: block.source, usableShare: route.length / stopCount } };
}

/** Returns the best `maxCount` of `hits` and `hit`, best first, no two with the same cities. */
function addHit(hits: Hit[], hit: Hit, maxCount: number): Hit[] {
  const { route } = hit.seed;
  const duplicate = hits.find(
    ({ seed }) =>
      seed.route.length === route.length && seed.route.every(stop => route.includes(stop)),
  );
  if (duplicate && duplicate.score >= hit.score) {
    return hits;
  }
  return [...hits.filter(other => other !== duplicate), hit]
    .sort((first, second) => second.score - first.score)
    .slice(0, maxCount);
}

/** Scans every plan of `source`, and returns the usable stops of the closest. */
export function retrievePlans(
  search: Search,
  blocks: readonly PlanBlock[],
  source: PlanSource,
  cityCount: number,
): Seed[] {
  const tables = createCityTables(search, cityCount);
  const candidates = new Map(search.candidates.map(candidate => [candidate.cityIndex, candidate]));
  const season = search.months[0] && getSeason(search.months[0]);
  const tripType = search.conditions.tripType ?? undefined;
  const maxBonus = SAME_KIND_BONUS * [season, tripType].filter(Boolean).length;
  const maxCount = SEED_COUNTS[source];
  // Copies of a popular plan score the same, and only the first is worth decoding.
  const seenScores = new Set<number>();
  let hits: Hit[] = [];
  let minScore = 0;

  for (const block of blocks.filter(other => other.source === source)) {
    for (const { planIndex, stopScore } of scanBlock(block, tables, minScore - maxBonus)) {
      const score =
        stopScore +
        (block.getSeason(planIndex) === season ? SAME_KIND_BONUS : 0) +
        (block.getTripType(planIndex) === tripType ? SAME_KIND_BONUS : 0);
      if (score > minScore && !seenScores.has(score)) {
        seenScores.add(score);
        hits = addHit(hits, { score, seed: createSeed(block, planIndex, candidates) }, maxCount);
        minScore = hits[maxCount - 1]?.score ?? 0;
      }
    }
  }
  return hits.map(hit => hit.seed);
}
