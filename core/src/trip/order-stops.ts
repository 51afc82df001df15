import { getElement, listAdjacentPairs, sumBy } from '../collections';

export interface FixedEnds {
  keepsFirst?: boolean;
  keepsLast?: boolean;
}

type GetCost<Stop> = (from: Stop, to: Stop) => number;

/**
 * Stops are numbered from 1. Node 0 stands before and after every path and costs nothing to reach.
 * The positions from `start` up to `end` (exclusive) may move.
 */
class PathProblem<Stop> {
  readonly start: number;
  readonly end: number;
  readonly initialPath: number[];
  private readonly nodeCount: number;
  private readonly costs: Float64Array;

  constructor(
    private readonly stops: readonly Stop[],
    getCost: GetCost<Stop>,
    { keepsFirst, keepsLast }: FixedEnds,
  ) {
    this.nodeCount = stops.length + 1;
    this.start = keepsFirst ? 2 : 1;
    this.end = Math.max(this.start, this.nodeCount - (keepsLast ? 1 : 0));
    this.initialPath = [0, ...stops.map((_stop, index) => index + 1), 0];
    this.costs = new Float64Array(this.nodeCount ** 2);
    for (let from = 1; from < this.nodeCount; from++) {
      for (let to = 1; to < from; to++) {
        const [fromStop, toStop] = [this.getStop(from), this.getStop(to)];
        // Reversing a segment is only priced correctly when costs are symmetric.
        const cost = getCost(fromStop, toStop) + getCost(toStop, fromStop);
        this.costs[from * this.nodeCount + to] = cost;
        this.costs[to * this.nodeCount + from] = cost;
      }
    }
  }

  getCost(from: number, to: number): number {
    return this.costs[from * this.nodeCount + to] ?? 0;
  }

  listStops(path: readonly number[]): Stop[] {
    return path.slice(1, -1).map(node => this.getStop(node));
  }

  private getStop(node: number): Stop {
    return getElement(this.stops, node - 1);
  }
}

const MIN_SAVING = 1e-6;

/** Reverses (2-opt) or moves (Or-opt) the positions `first` to `last`, if that shortens `path`. */
function improveSegment<Stop>(
  path: number[],
  first: number,
  last: number,
  problem: PathProblem<Stop>,
) {
  const before = path[first - 1] ?? 0;
  const head = path[first] ?? 0;
  const tail = path[last] ?? 0;
  const after = path[last + 1] ?? 0;
  const linkCost = problem.getCost(before, head) + problem.getCost(tail, after) - MIN_SAVING;
  const length = last - first + 1;
  if (problem.getCost(before, tail) + problem.getCost(head, after) < linkCost) {
    path.splice(first, 0, ...path.splice(first, length).reverse());
    return true;
  }
  const removalSaving = linkCost - problem.getCost(before, after);
  for (let gap = problem.start; gap <= problem.end; gap++) {
    if (gap >= first && gap <= last + 1) {
      continue;
    }
    const left = path[gap - 1] ?? 0;
    const right = path[gap] ?? 0;
    const forwardCost = problem.getCost(left, head) + problem.getCost(tail, right);
    const reversedCost = problem.getCost(left, tail) + problem.getCost(head, right);
    if (Math.min(forwardCost, reversedCost) - problem.getCost(left, right) < removalSaving) {
      const segment = path.splice(first, length);
      const movedSegment = reversedCost < forwardCost ? segment.reverse() : segment;
      path.splice(gap > last ? gap - length : gap, 0, ...movedSegment);
      return true;
    }
  }
  return false;
}

function findLocalOptimum<Stop>(
  initialPath: readonly number[],
  problem: PathProblem<Stop>,
): Stop[] {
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
  return problem.listStops(path);
}

/** One local search from the given order: much faster than `orderStops`, and usually as short. */
export function improveStopOrder<Stop>(
  stops: readonly Stop[],
  getCost: GetCost<Stop>,
  fixedEnds: FixedEnds = {},
): Stop[] {
  const problem = new PathProblem(stops, getCost, fixedEnds);
  return findLocalOptimum(problem.initialPath, problem);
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
  const problem = new PathProblem(stops, getCost, fixedEnds);
  const { initialPath, start, end } = problem;
  const movableNodes = initialPath.slice(start, end);
  const getTotalCost = (order: Stop[]) => sumBy(listAdjacentPairs(order), leg => getCost(...leg));
  return movableNodes
    .flatMap((pivot, offset) => [
      [...movableNodes.slice(offset), ...movableNodes.slice(0, offset)],
      [...movableNodes].sort(
        (first, second) => problem.getCost(pivot, first) - problem.getCost(pivot, second),
      ),
    ])
    .map(middle => [...initialPath.slice(0, start), ...middle, ...initialPath.slice(end)])
    .map(path => findLocalOptimum(path, problem))
    .reduce(
      (best, order) => (getTotalCost(order) < getTotalCost(best) - MIN_SAVING ? order : best),
      [...stops],
    );
}
