import type { Point } from './projection';

/** Outlines are quantised to this many steps across the world: about 100 m in Europe. */
const OUTLINE_GRID_SIZE = 2 ** 18;

export type OutlineLayers<Outline> = Record<'land' | 'lakes' | 'borders', Outline[]>;

/** Encodes world points as alternating x and y differences on the grid. */
export function encodeOutline(points: readonly Point[]): number[] {
  const values = points.flatMap(({ x, y }) => [
    Math.round(x * OUTLINE_GRID_SIZE),
    Math.round(y * OUTLINE_GRID_SIZE),
  ]);
  return values.map((value, index) => value - (values[index - 2] ?? 0));
}

export function decodeOutline(deltas: readonly number[]): Point[] {
  const points: Point[] = [];
  let x = 0;
  let y = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    x += deltas[index] ?? 0;
    y += deltas[index + 1] ?? 0;
    points.push({ x: x / OUTLINE_GRID_SIZE, y: y / OUTLINE_GRID_SIZE });
  }
  return points;
}
