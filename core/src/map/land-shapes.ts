import { getElement } from '../collections';
import { buildLinePath, type Canvas } from './canvas';
import { DETAIL_LEVELS } from './generated/geometry';
import { decodeOutline, type OutlineLayers } from './outline-encoding';
import { computeBounds, doBoxesOverlap, type Box, type Point } from './projection';
import { hasPath, type MapShape } from './shape';

interface Outline {
  points: Point[];
  bounds: Box;
}

/** From this zoom, about 35 km across a phone, the coast is too coarse to draw. */
export const CITY_SCALE_ZOOM = 10.2;

const layersByMinZoom = new Map<number, OutlineLayers<Outline>>();

function decodeLayer(encodedOutlines: string[]): Outline[] {
  return encodedOutlines
    .map(decodeOutline)
    .map(points => ({ points, bounds: computeBounds(points) }));
}

/** Decodes the level of detail for `zoom` on its first use. */
function loadLayers(zoom: number): OutlineLayers<Outline> {
  const { minZoom, land, lakes, borders } = getElement(
    DETAIL_LEVELS.filter(level => level.minZoom <= zoom),
    -1,
  );
  let layers = layersByMinZoom.get(minZoom);
  if (!layers) {
    layers = { land: decodeLayer(land), lakes: decodeLayer(lakes), borders: decodeLayer(borders) };
    layersByMinZoom.set(minZoom, layers);
  }
  return layers;
}

export function getBackgroundRole(zoom: number): 'land' | 'water' {
  return zoom >= CITY_SCALE_ZOOM ? 'land' : 'water';
}

export function buildLandShapes(canvas: Canvas): MapShape[] {
  if (canvas.zoom >= CITY_SCALE_ZOOM) {
    return [];
  }
  const { land, lakes, borders } = loadLayers(canvas.zoom);
  const buildPath = (outlines: Outline[]) =>
    outlines
      .filter(({ bounds }) => doBoxesOverlap(bounds, canvas.bounds))
      .map(({ points }) => buildLinePath(canvas, points))
      .join('');
  const shapes: MapShape[] = [
    { role: 'land', path: buildPath(land) },
    { role: 'border', path: buildPath(borders), strokeWidth: 0.8 },
    { role: 'water', path: buildPath(lakes) },
  ];
  return shapes.filter(hasPath);
}
