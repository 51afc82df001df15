import type { Coordinates } from '../geo/distance';
import type { Language } from '../language';
import { listAnnotations } from './annotations';
import { fitCamera, getMaxFittedZoom } from './camera';
import { createCanvas, projectToCanvas } from './canvas';
import { buildCityShapes } from './city-shapes';
import { buildLandShapes, getBackgroundRole } from './land-shapes';
import { buildLineShapes } from './line-shapes';
import type { CityBackdrop, MapLine, MapMarker } from './map-content';
import { projectCoordinates, type Point, type Size } from './projection';
import { computeScaleBar, type ScaleBar } from './scale-bar';
import { createDotShape, hasPath, type MapShape } from './shape';
import { layOutSymbols } from './symbol-layout';
import type { MapSymbol } from './symbols';

export interface StaticSceneOptions extends Size {
  markers: readonly MapMarker[];
  lines?: readonly MapLine[];
  /** Positions drawn as faint dots, under the lines. */
  dots?: readonly Coordinates[];
  /** Defaults to `markers`. */
  focus?: readonly Coordinates[];
  backdrop?: CityBackdrop;
  /** The language of country and landmark names. Without it they are left out. */
  language?: Language;
  /** The space kept around `focus`. */
  padding?: number;
  maxZoom?: number;
  pinRadius?: number;
}

/** Draw `shapes` in order, clipped to the size, and then `symbols` at their `x` and `y`. */
export interface StaticScene extends Size {
  shapes: MapShape[];
  symbols: (MapSymbol & Point)[];
  scaleBar: ScaleBar;
}

const DEFAULT_PADDING = 36;

/** A still map as plain data, for any renderer that can draw SVG paths, circles and text. */
export function buildStaticScene({
  width,
  height,
  markers,
  lines = [],
  dots = [],
  focus = markers,
  backdrop,
  language,
  padding = DEFAULT_PADDING,
  maxZoom = getMaxFittedZoom(focus, backdrop !== undefined),
  pinRadius,
}: StaticSceneOptions): StaticScene {
  const paddedSize = { width: width - 2 * padding, height: height - 2 * padding };
  const camera = fitCamera(focus, paddedSize, maxZoom);
  const canvas = createCanvas(camera, { width, height });
  const { symbols } = layOutSymbols(markers, camera.zoom, {
    lines,
    annotations: language && listAnnotations(camera.zoom, language, backdrop),
    bounds: canvas.bounds,
    pinRadius,
  });
  return {
    width,
    height,
    shapes: [
      { role: getBackgroundRole(camera.zoom), path: `M0 0H${width}V${height}H0Z` },
      ...buildLandShapes(canvas),
      ...buildCityShapes(canvas, backdrop),
      createDotShape(canvas, 'dot', dots.map(projectCoordinates)),
      ...buildLineShapes(canvas, lines),
    ].filter(hasPath),
    symbols: symbols.map(symbol => ({ ...symbol, ...projectToCanvas(canvas, symbol.point) })),
    scaleBar: computeScaleBar(camera),
  };
}
