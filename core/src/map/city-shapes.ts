import type { PlaceKind } from '../catalogue/place';
import { groupBy } from '../collections';
import { buildLinePath, type Canvas } from './canvas';
import { CITY_SCALE_ZOOM } from './land-shapes';
import type { CityBackdrop } from './map-content';
import { getMetresPerPoint, projectCoordinates, TILE_SIZE, type Point } from './projection';
import { createDotShape, hasPath, type MapShape } from './shape';

const GREEN_KINDS: readonly PlaceKind[] = ['park', 'garden', 'nature', 'mountain', 'trail', 'zoo'];
const RING_RADII_METRES = [500, 1000, 2000, 5000];
const RING_SEGMENT_COUNT = 96;
/** Nested translucent discs shade the surroundings of each landmark. */
const HALO_DIAMETERS_METRES = [620, 400, 200];
const HALO_OPACITY = 0.3;
const GRID_CELLS_PER_TILE = 4;
const STATION_MIN_ZOOM = 13;

/** Circles around the centre, which give a town without transit its scale. Each starts due north. */
export function listDistanceRings({ center, transitLines }: CityBackdrop) {
  const { x, y } = projectCoordinates(center);
  return (transitLines.length > 0 ? [] : RING_RADII_METRES).map(metres => {
    const radius = metres / getMetresPerPoint(center.lat, 0) / TILE_SIZE;
    const points = Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index): Point => {
      const angle = (2 * Math.PI * index) / RING_SEGMENT_COUNT;
      return { x: x + radius * Math.sin(angle), y: y - radius * Math.cos(angle) };
    });
    return { metres, points };
  });
}

/** The grid is fixed to the ground, so it shows motion and tilt where nothing else is drawn. */
function buildGridShape({ bounds, worldSize, zoom, width, height }: Canvas): MapShape {
  const spacing = worldSize / 2 ** Math.floor(zoom) / GRID_CELLS_PER_TILE;
  let path = '';
  for (let x = -((bounds.left * worldSize) % spacing); x < width; x += spacing) {
    path += `M${x.toFixed(1)} 0V${height}`;
  }
  for (let y = -((bounds.top * worldSize) % spacing); y < height; y += spacing) {
    path += `M0 ${y.toFixed(1)}H${width}`;
  }
  return { role: 'grid', path, strokeWidth: 1, opacity: 0.4 };
}

function buildHaloShapes(canvas: Canvas, { center, landmarks }: CityBackdrop): MapShape[] {
  const metresPerPoint = getMetresPerPoint(center.lat, canvas.zoom);
  return (['district', 'park'] as const).flatMap(role => {
    const points = landmarks
      .filter(({ kind }) => GREEN_KINDS.includes(kind) === (role === 'park'))
      .map(projectCoordinates);
    return HALO_DIAMETERS_METRES.map(metres => ({
      ...createDotShape(canvas, role, points, metres / metresPerPoint),
      opacity: HALO_OPACITY,
    }));
  });
}

function buildNetworkShapes(canvas: Canvas, { transitLines }: CityBackdrop): MapShape[] {
  const isStreetScale = canvas.zoom >= STATION_MIN_ZOOM;
  // One path for each colour, so that branches don't look brighter where they share track.
  const lineShapes = [...groupBy(transitLines, line => line.color)].map(
    ([color, lines]): MapShape => ({
      role: 'network',
      path: lines.map(line => buildLinePath(canvas, line.points.map(projectCoordinates))).join(''),
      strokeWidth: isStreetScale ? 2.5 : 1.5,
      color,
      opacity: isStreetScale ? 0.4 : 0.3,
    }),
  );
  const stations = isStreetScale
    ? transitLines.flatMap(line => line.points.map(projectCoordinates))
    : [];
  return [
    ...lineShapes,
    createDotShape(canvas, 'station', stations, 5),
    createDotShape(canvas, 'land', stations, 2.5),
  ];
}

export function buildCityShapes(canvas: Canvas, backdrop: CityBackdrop | undefined): MapShape[] {
  if (canvas.zoom < CITY_SCALE_ZOOM) {
    return [];
  }
  if (!backdrop) {
    return [buildGridShape(canvas)];
  }
  const ringPath = listDistanceRings(backdrop)
    .map(ring => buildLinePath(canvas, ring.points))
    .join('');
  const shapes: MapShape[] = [
    ...buildHaloShapes(canvas, backdrop),
    buildGridShape(canvas),
    { role: 'ring', path: ringPath, strokeWidth: 1 },
    ...buildNetworkShapes(canvas, backdrop),
  ];
  return shapes.filter(hasPath);
}
