import type { Candidate } from './candidate';
import type { Random } from './random';
import type { Route } from './route';
import type { SearchState } from './search-state';

/** The largest share of a priority that noise removes. Below 1, so required visits stay first. */
const MAX_NOISE = 0.96;

/** The visits that could still be inserted into one route. */
class Shortlist {
  best: Candidate | null = null;
  private candidates: Candidate[] = [];

  constructor(
    private readonly state: SearchState,
    route: Route,
    private readonly random: Random,
    private readonly waitShare: number,
  ) {
    for (const candidate of route.candidates) {
      this.considerCandidate(candidate, 0, route.visits.length);
    }
  }

  /** An insertion only tightens a route, so a rejected candidate or gap is not evaluated again. */
  handleInsertion(inserted: Candidate): void {
    if (this.best?.group !== inserted.group) {
      return;
    }
    const addedGapCount = this.best === inserted ? 1 : 0;
    const { candidates } = this;
    this.candidates = [];
    this.best = null;
    for (const candidate of candidates) {
      this.considerCandidate(candidate, candidate.firstGap, candidate.lastGap + addedGapCount);
    }
  }

  private considerCandidate(candidate: Candidate, firstGap: number, lastGap: number): void {
    if (this.state.visitsByGroup[candidate.group] !== null) {
      return;
    }
    candidate.firstGap = firstGap;
    candidate.lastGap = lastGap;
    if (!candidate.route.evaluateInsertion(candidate, this.waitShare)) {
      return;
    }
    candidate.priority *= 1 - MAX_NOISE * this.random.drawFraction();
    this.candidates.push(candidate);
    this.best = pickBetter(this.best, candidate);
  }
}

function pickBetter(first: Candidate | null, second: Candidate | null): Candidate | null {
  return first && (!second || first.priority >= second.priority) ? first : second;
}

function findBestCandidate(shortlists: Shortlist[]): Candidate | null {
  return shortlists.reduce<Candidate | null>((best, list) => pickBetter(best, list.best), null);
}

/** Fills `routes` greedily, by a priority with random noise, until no insertion gains. */
export function recreateRoutes(state: SearchState, routes: Route[], random: Random): void {
  const waitShare = random.drawFraction();
  const shortlists = routes.map(route => new Shortlist(state, route, random, waitShare));
  for (let best = findBestCandidate(shortlists); best; best = findBestCandidate(shortlists)) {
    state.setVisits(best.route, best.route.visits.toSpliced(best.position, 0, best));
    for (const shortlist of shortlists) {
      shortlist.handleInsertion(best);
    }
  }
}
