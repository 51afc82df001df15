import type { Camera } from './camera';
import {
  containsPoint,
  createBox,
  getWorldSize,
  type Box,
  type Point,
  type Size,
} from './projection';

/** A flat rectangle of the map, with its origin at the top left. */
export interface Canvas extends Size {
  zoom: number;
  worldSize: number;
  /** `center` and `bounds` are in world points. */
  center: Point;
  bounds: Box;
}

/** Wide strokes that are centred just outside the canvas still reach into it. */
const CLIP_MARGIN = 12;

export function createCanvas(camera: Camera, { width, height }: Size): Canvas {
  const worldSize = getWorldSize(camera.zoom);
  const bounds = createBox(camera, width / worldSize, height / worldSize);
  return { width, height, zoom: camera.zoom, worldSize, center: camera, bounds };
}

export function projectToCanvas({ bounds, worldSize }: Canvas, { x, y }: Point): Point {
  return { x: (x - bounds.left) * worldSize, y: (y - bounds.top) * worldSize };
}

function formatPoint(canvas: Canvas, point: Point): string {
  const { x, y } = projectToCanvas(canvas, point);
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function expandBounds({ bounds, worldSize }: Canvas, margin: number): Box {
  const worldMargin = margin / worldSize;
  return {
    left: bounds.left - worldMargin,
    top: bounds.top - worldMargin,
    right: bounds.right + worldMargin,
    bottom: bounds.bottom + worldMargin,
  };
}

/** The Cohen–Sutherland outcode: one bit for each side of `box` that the point is beyond. */
function getOutcode(box: Box, { x, y }: Point): number {
  return (
    (x < box.left ? 1 : 0) |
    (x > box.right ? 2 : 0) |
    (y < box.top ? 4 : 0) |
    (y > box.bottom ? 8 : 0)
  );
}

/** SVG path data through world points. A run beyond one side of the canvas keeps only its ends. */
export function buildLinePath(canvas: Canvas, points: readonly Point[]): string {
  const clipBox = expandBounds(canvas, CLIP_MARGIN);
  const keptPoints: Point[] = [];
  let lastOutcode = 0;
  let secondLastOutcode = 0;
  for (const point of points) {
    const outcode = getOutcode(clipBox, point);
    if (outcode & lastOutcode & secondLastOutcode) {
      keptPoints[keptPoints.length - 1] = point;
    } else {
      keptPoints.push(point);
      secondLastOutcode = lastOutcode;
    }
    lastOutcode = outcode;
  }
  return keptPoints.length > 1
    ? `M${keptPoints.map(point => formatPoint(canvas, point)).join('L')}`
    : '';
}

/** SVG path data that shows a disc at each world point when stroked with round caps. */
export function buildDotPath(canvas: Canvas, points: readonly Point[], diameter: number): string {
  const clipBox = expandBounds(canvas, diameter / 2);
  return points
    .filter(point => containsPoint(clipBox, point))
    .map(point => `M${formatPoint(canvas, point)}h0.1`)
    .join('');
}
