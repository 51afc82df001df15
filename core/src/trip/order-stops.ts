import { getElement, listAdjacentPairs, sumBy } from '../collections';

export interface FixedEnds {
  keepsFirst?: boolean;
  keepsLast?: boolean;
}

type GetCost<Stop> = (from: Stop, to: Stop) => number;

/** A path over stop indexes, of which the positions from `start` up to `end` (exclusive) may move. */
interface PathProblem {
  start: number;
  end: number;
  /** An undefined index lies beyond the path's end, and costs nothing to reach. */
  getCost: GetCost<number | undefined>;
}

const MIN_SAVING = 1e-6;

function createProblem<Stop>(
  stops: readonly Stop[],
  getCost: GetCost<Stop>,
  { keepsFirst, keepsLast }: FixedEnds,
): PathProblem {
  // Reversing a segment is only priced correctly when costs are symmetric.
  const costs = stops.map(from => stops.map(to => getCost(from, to) + getCost(to, from)));
  return {
    start: keepsFirst ? 1 : 0,
    end: stops.length - (keepsLast ? 1 : 0),
    getCost: (from, to) => (from === undefined || to === undefined ? 0 : (costs[from]?.[to] ?? 0)),
  };
}

/** Reverses (2-opt) or moves (Or-opt) the positions `first` to `last`, if that shortens `path`. */
function improveSegment(path: number[], first: number, last: number, problem: PathProblem) {
  const { start, end, getCost } = problem;
  const before = first > 0 ? path[first - 1] : undefined;
  const head = path[first];
  const tail = path[last];
  const after = path[last + 1];
  const linkCost = getCost(before, head) + getCost(tail, after) - MIN_SAVING;
  const length = last - first + 1;
  if (getCost(before, tail) + getCost(head, after) < linkCost) {
    path.splice(first, 0, ...path.splice(first, length).reverse());
    return true;
  }
  for (let gap = start; gap <= end; gap++) {
    if (gap >= first && gap <= last + 1) {
      continue;
    }
    const left = gap > 0 ? path[gap - 1] : undefined;
    const right = path[gap];
    const forwardCost = getCost(left, head) + getCost(tail, right);
    const reversedCost = getCost(left, tail) + getCost(head, right);
    const movedCost = Math.min(forwardCost, reversedCost) + getCost(before, after);
    if (movedCost < linkCost + getCost(left, right)) {
      const segment = path.splice(first, length);
      const movedSegment = reversedCost < forwardCost ? segment.reverse() : segment;
      path.splice(gap > last ? gap - length : gap, 0, ...movedSegment);
      return true;
    }
  }
  return false;
}

function findLocalOptimum(initialPath: readonly number[], problem: PathProblem): number[] {
  const path = [...initialPath];
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (let first = problem.start; first < problem.end; first++) {
      for (let last = first; last < problem.end; last++) {
        hasImproved = improveSegment(path, first, last, problem) || hasImproved;
      }
    }
  }
  return path;
}

/** One local search from the given order: much faster than `orderStops`, and usually as short. */
export function improveStopOrder<Stop>(
  stops: readonly Stop[],
  getCost: GetCost<Stop>,
  fixedEnds: FixedEnds = {},
): Stop[] {
  const path = findLocalOptimum([...stops.keys()], createProblem(stops, getCost, fixedEnds));
  return path.map(index => getElement(stops, index));
}

/**
 * Reorders `stops` for the least total cost, by local search from several starting orders.
 * The given order is kept unless another is cheaper. `getCost` must be finite, also for two stops
 * in the same city.
 */
export function orderStops<Stop>(
  stops: readonly Stop[],
  getCost: GetCost<Stop>,
  fixedEnds: FixedEnds = {},
): Stop[] {
  const problem = createProblem(stops, getCost, fixedEnds);
  const indexes = [...stops.keys()];
  const movableIndexes = indexes.slice(problem.start, problem.end);
  const getTotalCost = (order: Stop[]) => sumBy(listAdjacentPairs(order), leg => getCost(...leg));
  return movableIndexes
    .flatMap((pivot, offset) => [
      [...movableIndexes.slice(offset), ...movableIndexes.slice(0, offset)],
      [...movableIndexes].sort(
        (first, second) => problem.getCost(pivot, first) - problem.getCost(pivot, second),
      ),
    ])
    .map(middle => [...indexes.slice(0, problem.start), ...middle, ...indexes.slice(problem.end)])
    .map(path => findLocalOptimum(path, problem).map(index => getElement(stops, index)))
    .reduce(
      (best, order) => (getTotalCost(order) < getTotalCost(best) - MIN_SAVING ? order : best),
      [...stops],
    );
}
