import type { Coordinates } from '../geo/distance';
import { clampValue, RADIANS_PER_DEGREE } from '../math';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The world's width in points at zoom 0, as on every slippy map. */
export const TILE_SIZE = 256;
const EQUATOR_METRES = 40_075_017;
const MAX_LATITUDE = 85;

/** Web Mercator. A "world point" runs from 0 to 1, eastwards and southwards. */
export function projectCoordinates({ lat, lon }: Coordinates): Point {
  const latitude = clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}

/** The world's width in points. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

export function getMetresPerPoint(latitude: number, zoom: number): number {
  return (EQUATOR_METRES * Math.cos(latitude * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}

export function computeBounds(points: readonly Point[]): Box {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

export function createBox({ x, y }: Point, width: number, height = width): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

export function containsPoint(box: Box, { x, y }: Point): boolean {
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

export function containsBox(outer: Box, { left, top, right, bottom }: Box): boolean {
  return left >= outer.left && right <= outer.right && top >= outer.top && bottom <= outer.bottom;
}
