import type { Coordinates } from '../geo/distance';
import { clampValue, RADIANS_PER_DEGREE } from '../math';
import {
  computeBounds,
  containsPoint,
  getWorldSize,
  projectCoordinates,
  TILE_SIZE,
  type Point,
  type Size,
} from './projection';

// Gestures call the worklets below on the UI thread. A worklet is not hoisted, so each one
// is declared before its callers. An "offset" is in points from the centre of the view.

/** `x` and `y` are the world point at the centre of the view. */
export interface Camera extends Point {
  zoom: number;
  /** Degrees from looking straight down. */
  pitch: number;
}

export const MIN_ZOOM = 2.5;
export const MAX_ZOOM = 18;
export const MAX_PITCH = 55;
/** The distance in points from the eye to the centre of a tilted map. */
export const PERSPECTIVE = 900;

const MAX_FITTED_ZOOM = 15;
const CAMERA_BOUNDS = computeBounds(
  [
    { lat: 72, lon: -32 },
    { lat: 27, lon: 45 },
  ].map(projectCoordinates),
);
const DEFAULT_FOCUS = [
  { lat: 52.5, lon: -3.5 },
  { lat: 41, lon: 18 },
];

/** Keeps the camera over Europe, within the zoom and pitch limits. */
export function constrainCamera({ x, y, zoom, pitch }: Camera): Camera {
  'worklet';
  return {
    x: clampValue(x, CAMERA_BOUNDS.left, CAMERA_BOUNDS.right),
    y: clampValue(y, CAMERA_BOUNDS.top, CAMERA_BOUNDS.bottom),
    zoom: clampValue(zoom, MIN_ZOOM, MAX_ZOOM),
    pitch: clampValue(pitch, 0, MAX_PITCH),
  };
}

/** Returns null for a point behind the eye of a tilted camera. */
export function projectToOffset(camera: Camera, point: Point): Point | null {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  const pitch = camera.pitch * RADIANS_PER_DEGREE;
  const groundY = (point.y - camera.y) * worldSize;
  const depth = 1 - (groundY * Math.sin(pitch)) / PERSPECTIVE;
  return depth > 0
    ? { x: ((point.x - camera.x) * worldSize) / depth, y: (groundY * Math.cos(pitch)) / depth }
    : null;
}

/** The world point that shows at `offset`. */
export function unprojectOffset(camera: Camera, offset: Point): Point {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  const pitch = camera.pitch * RADIANS_PER_DEGREE;
  const groundY = offset.y / (Math.cos(pitch) + (offset.y * Math.sin(pitch)) / PERSPECTIVE);
  const depth = 1 - (groundY * Math.sin(pitch)) / PERSPECTIVE;
  return { x: camera.x + (offset.x * depth) / worldSize, y: camera.y + groundY / worldSize };
}

/** Moves the ground by `distance`, in points on the screen. */
export function panCamera(camera: Camera, distance: Point): Camera {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return constrainCamera({
    ...camera,
    x: camera.x - distance.x / worldSize,
    y: camera.y - distance.y / worldSize / Math.cos(camera.pitch * RADIANS_PER_DEGREE),
  });
}

/** The ground at `focalOffset` stays where it is. */
export function zoomCamera(camera: Camera, zoomChange: number, focalOffset: Point): Camera {
  'worklet';
  const zoom = clampValue(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM);
  const focalPoint = unprojectOffset(camera, focalOffset);
  const ratio = 2 ** (camera.zoom - zoom);
  return constrainCamera({
    x: focalPoint.x + (camera.x - focalPoint.x) * ratio,
    y: focalPoint.y + (camera.y - focalPoint.y) * ratio,
    zoom,
    pitch: camera.pitch,
  });
}

/** The distance between two cameras' centres, in points at the wider of their zooms. */
export function measureCameraDistance(from: Camera, to: Camera): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y) * getWorldSize(Math.min(from.zoom, to.zoom));
}

/** A move longer than a tile zooms out on the way, so that both ends come into view. */
export function interpolateCamera(from: Camera, to: Camera, progress: number): Camera {
  'worklet';
  if (progress >= 1) {
    return to;
  }
  const interpolate = (start: number, end: number) => start + (end - start) * progress;
  const excessTileCount = Math.max(0, measureCameraDistance(from, to) / TILE_SIZE - 1);
  // Interpolating the altitude, not the zoom, keeps a zoom's focal point still.
  const altitudeRatio =
    interpolate(1, 2 ** (from.zoom - to.zoom)) *
    (1 + excessTileCount * 2 * progress * (1 - progress));
  return {
    x: interpolate(from.x, to.x),
    y: interpolate(from.y, to.y),
    zoom: from.zoom - Math.log2(altitudeRatio),
    pitch: interpolate(from.pitch, to.pitch),
  };
}

/** The closest flat camera that shows all of `focus` within `size`, or Europe if it is empty. */
export function fitCamera(
  focus: readonly Coordinates[],
  size: Size,
  maxZoom = MAX_FITTED_ZOOM,
): Camera {
  const { left, top, right, bottom } = computeBounds(
    (focus.length > 0 ? focus : DEFAULT_FOCUS).map(projectCoordinates),
  );
  const worldSize = Math.min(
    Math.max(1, size.width) / (right - left),
    Math.max(1, size.height) / (bottom - top),
  );
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    zoom: clampValue(Math.log2(worldSize / TILE_SIZE), 0, maxZoom),
    pitch: 0,
  };
}

const REGION_ZOOM = 6;

/** With no city to draw around it, a single position is best shown within its region. */
export function getMaxFittedZoom(focus: readonly Coordinates[], hasCity: boolean): number {
  const isSinglePosition = focus.every(
    ({ lat, lon }) => lat === focus[0]?.lat && lon === focus[0].lon,
  );
  return isSinglePosition && !hasCity ? REGION_ZOOM : MAX_FITTED_ZOOM;
}

/** Tilting foreshortens the ground, so symbols are spaced as if the map were zoomed out. */
export function getLayoutZoom({ zoom, pitch }: Camera): number {
  return zoom + Math.log2(Math.cos(pitch * RADIANS_PER_DEGREE));
}

export function isWithinMap(coordinates: Coordinates): boolean {
  return containsPoint(CAMERA_BOUNDS, projectCoordinates(coordinates));
}
