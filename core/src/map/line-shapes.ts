import { listAdjacentPairs } from '../collections';
import { buildLinePath, type Canvas } from './canvas';
import type { MapLine } from './map-content';
import { projectCoordinates, type Point } from './projection';
import { hasPath, type MapShape } from './shape';

export const LINE_STROKES: Record<MapLine['kind'], Pick<MapShape, 'strokeWidth' | 'dash'>> = {
  route: { strokeWidth: 2.5 },
  transit: { strokeWidth: 5 },
  walk: { strokeWidth: 3, dash: [1, 7] },
};

const GLOW = { strokeWidth: 10, opacity: 0.16 };
/** How far the middle of a route's leg bows sideways, as a fraction of its length. */
const BOW_FRACTION = 0.09;
const CURVE_SEGMENT_COUNT = 24;

/** Every leg bows to its left, so that the way out and the way back don't coincide. */
function traceCurve(from: Point, to: Point): Point[] {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Array.from({ length: CURVE_SEGMENT_COUNT }, (_, index) => {
    const progress = (index + 1) / CURVE_SEGMENT_COUNT;
    const bow = 4 * BOW_FRACTION * progress * (1 - progress);
    return {
      x: from.x + deltaX * progress + deltaY * bow,
      y: from.y + deltaY * progress - deltaX * bow,
    };
  });
}

/** The world points that `line` is drawn through. */
export function traceLine(line: MapLine): Point[] {
  const points = line.points.map(projectCoordinates);
  if (line.kind !== 'route') {
    return points;
  }
  return [
    ...points.slice(0, 1),
    ...listAdjacentPairs(points).flatMap(([from, to]) => traceCurve(from, to)),
  ];
}

export function buildLineShapes(canvas: Canvas, lines: readonly MapLine[]): MapShape[] {
  return lines
    .flatMap((line): MapShape[] => {
      const path = buildLinePath(canvas, traceLine(line));
      const shape = { role: line.kind, path, color: line.color, ...LINE_STROKES[line.kind] };
      return line.kind === 'walk' ? [shape] : [{ role: line.kind, path, ...GLOW }, shape];
    })
    .filter(hasPath);
}
