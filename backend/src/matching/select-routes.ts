import { computeCloseness } from './insertion';
import type { Proposal } from './proposal';
import type { Search } from './search';

export const MIN_ROUTE_COUNT = 3;
const MAX_ROUTE_COUNT = 5;

const OVERLAP_PENALTY = 0.3;
/** Routes that share more of their cities are offered only to reach the minimum count. */
const MAX_OVERLAP = 0.67;
/** A fourth or fifth route must score within this of the best. */
const MAX_SCORE_GAP = 0.25;
/** Sleeping in the next village counts as this share of the same stop. */
const CLOSE_STOP_SHARE = 0.7;

/** The Jaccard index of two routes' stops. Named cities are in every route, so they do not count. */
function computeSimilarity(search: Search, first: Proposal, second: Proposal): number {
  const listChoices = ({ route }: Proposal) => route.filter(stop => !stop.isNamed);
  const [firstStops, secondStops] = [listChoices(first), listChoices(second)];
  const droppedStops = firstStops.filter(stop => !secondStops.includes(stop));
  const addedStops = secondStops.filter(stop => !firstStops.includes(stop));
  const substitutes = addedStops.filter(stop =>
    droppedStops.some(dropped => computeCloseness(search, dropped, stop) === 1),
  );
  const substituteCount = Math.min(substitutes.length, droppedStops.length);
  const sharedCount = secondStops.length - addedStops.length + CLOSE_STOP_SHARE * substituteCount;
  const unionCount = firstStops.length + secondStops.length - sharedCount;
  return unionCount === 0 ? 1 : sharedCount / unionCount;
}

/** Maximal marginal relevance: each pick is the best route that is unlike those before it. */
export function selectRoutes(
  search: Search,
  proposals: readonly Proposal[],
  literal: Proposal | null,
): Proposal[] {
  const selected = literal ? [literal] : [];
  const minScore = Math.max(...proposals.map(proposal => proposal.score)) - MAX_SCORE_GAP;

  while (selected.length < MAX_ROUTE_COUNT) {
    const options = proposals
      .map(proposal => {
        const overlap = Math.max(
          0,
          ...selected.map(other => computeSimilarity(search, other, proposal)),
        );
        return { proposal, overlap, relevance: proposal.score - OVERLAP_PENALTY * overlap };
      })
      .filter(option => option.overlap < 1)
      .sort((first, second) => second.relevance - first.relevance);
    const distinctOptions = options.filter(option => option.overlap <= MAX_OVERLAP);
    const pick =
      selected.length < MIN_ROUTE_COUNT
        ? (distinctOptions[0] ?? options[0])
        : distinctOptions.find(option => option.proposal.score >= minScore);
    if (!pick) {
      break;
    }
    selected.push(pick.proposal);
  }
  return selected;
}
