import { buildDotPath, type Canvas } from './canvas';
import type { MapLine } from './map-content';
import type { Point } from './projection';

/** Each renderer maps the roles to its own palette. */
export type ShapeRole =
  | 'water'
  | 'land'
  | 'border'
  | 'grid'
  | 'district'
  | 'park'
  | 'ring'
  | 'network'
  | 'station'
  | 'dot'
  | MapLine['kind'];

/** Stroked with round caps and joins when it has a `strokeWidth`, and filled otherwise. */
export interface MapShape {
  role: ShapeRole;
  /** SVG path data in canvas points. */
  path: string;
  strokeWidth?: number;
  /** The lengths of a dash and of a gap. */
  dash?: [number, number];
  /** Replaces the role's colour. */
  color?: string;
  opacity?: number;
}

const DEFAULT_DOT_DIAMETER = 2.5;

export function createDotShape(
  canvas: Canvas,
  role: ShapeRole,
  points: readonly Point[],
  diameter = DEFAULT_DOT_DIAMETER,
): MapShape {
  return { role, path: buildDotPath(canvas, points, diameter), strokeWidth: diameter };
}

export function hasPath(shape: MapShape): boolean {
  return shape.path !== '';
}
