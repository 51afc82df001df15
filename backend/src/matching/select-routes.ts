import { computeOverlap, type Proposal } from './proposal';

export const MIN_ROUTE_COUNT = 3;
const MAX_ROUTE_COUNT = 5;

const OVERLAP_PENALTY = 0.3;
/** Routes that share more of their cities are offered only to reach the minimum count. */
const MAX_OVERLAP = 0.67;
/** A fourth or fifth route must score within this of the best. */
const MAX_SCORE_GAP = 0.25;

/** Named cities are in every route, so they do not count. */
function computeMaxOverlap(proposal: Proposal, selected: readonly Proposal[]): number {
  const listChoices = ({ route }: Proposal) => route.filter(stop => !stop.isNamed);
  const overlaps = selected.map(other => computeOverlap(listChoices(proposal), listChoices(other)));
  return Math.max(0, ...overlaps);
}

/** Maximal marginal relevance: each pick is the best route that is unlike those before it. */
export function selectRoutes(proposals: readonly Proposal[], literal: Proposal | null): Proposal[] {
  const selected = literal ? [literal] : [];
  const minScore = Math.max(...proposals.map(proposal => proposal.score)) - MAX_SCORE_GAP;

  while (selected.length < MAX_ROUTE_COUNT) {
    const options = proposals
      .map(proposal => {
        const overlap = computeMaxOverlap(proposal, selected);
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
