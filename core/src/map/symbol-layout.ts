import type { Coordinates } from '../geo/distance';
import type { Annotation } from './annotations';
import { clusterMarkers } from './clusters';
import { traceLine } from './line-shapes';
import type { MapLine, MapMarker } from './map-content';
import { projectCoordinates, type Box, type Point } from './projection';
import { SymbolPlacer } from './symbol-placer';
import type { MapSymbol } from './symbols';

interface LayoutOptions {
  lines?: readonly MapLine[];
  /** The points that the camera fits, by default the pins. Labels keep to that view if they can. */
  focus?: readonly Coordinates[];
  annotations?: readonly Annotation[];
  /** In world points. Without it the layout covers the world, so panning never changes it. */
  bounds?: Box;
  pinRadius?: number;
}

export interface SymbolLayout {
  /** Most important first. */
  symbols: MapSymbol[];
  /** The world points of the markers that have no symbol of their own. */
  dots: Point[];
}

/** This many markers of the highest priority need only enough room to be tapped. */
const PROMINENT_MARKER_COUNT = 40;
/** This many are also avoided by the labels that are placed before them. */
const PROTECTED_MARKER_COUNT = 16;
const TAP_CLEARANCE = 15;
const ORDINARY_CLEARANCE = 52;
const CLUSTER_CLEARANCE = 26;

function isPin({ kind, isSelected }: MapMarker): boolean {
  return kind === 'numbered' || kind === 'lodging' || isSelected === true;
}

/** Decides what shows at `zoom`, so that no symbol or label covers another. */
export function layOutSymbols(
  markers: readonly MapMarker[],
  zoom: number,
  {
    lines = [],
    focus = markers.filter(isPin),
    annotations = [],
    bounds,
    pinRadius,
  }: LayoutOptions = {},
): SymbolLayout {
  const placer = new SymbolPlacer(zoom, focus.map(projectCoordinates), bounds);
  const placeAnnotations = (kind: Annotation['kind']) =>
    annotations
      .filter(annotation => annotation.kind === kind)
      .forEach(annotation => placer.placeAnnotation(annotation));
  const unplacedMarkers: MapMarker[] = [];
  const placeNamedMarkers = (candidates: MapMarker[], clearance: number) => {
    for (const marker of candidates) {
      if (!placer.placeNamedMarker(marker, clearance)) {
        unplacedMarkers.push(marker);
      }
    }
  };

  const sortedMarkers = [...markers].sort(
    (first, second) =>
      Number(second.isSelected ?? false) - Number(first.isSelected ?? false) ||
      (second.priority ?? 0) - (first.priority ?? 0),
  );
  const clusterableMarkers = sortedMarkers.filter(marker => !isPin(marker));
  lines.forEach(line => placer.avoidLine(traceLine(line)));
  clusterableMarkers.slice(0, PROTECTED_MARKER_COUNT).forEach(marker => placer.avoidMarker(marker));
  placer.placePins(sortedMarkers.filter(isPin), pinRadius);
  placeNamedMarkers(clusterableMarkers.slice(0, PROMINENT_MARKER_COUNT), TAP_CLEARANCE);
  const prominentCount = placer.symbols.length;
  placeAnnotations('area');
  placeNamedMarkers(clusterableMarkers.slice(PROMINENT_MARKER_COUNT), ORDINARY_CLEARANCE);

  const dots: Point[] = [];
  for (const group of clusterMarkers(unplacedMarkers, zoom)) {
    const isCluster = group.length > 1;
    const isPlaced = placer.placeGroup(group, isCluster ? CLUSTER_CLEARANCE : TAP_CLEARANCE);
    if (isCluster || !isPlaced) {
      dots.push(...group.map(projectCoordinates));
    }
  }
  placeAnnotations('landmark');
  placeAnnotations('station');
  for (const symbol of placer.symbols.slice(prominentCount)) {
    symbol.isMinor = true;
  }
  return { symbols: placer.symbols, dots };
}

/** A quick approximation of the layout of `markers`: its pins, over the rest of `layout`. */
export function replacePins(
  layout: SymbolLayout,
  markers: readonly MapMarker[],
  zoom: number,
  options: LayoutOptions,
): SymbolLayout {
  const pins = layOutSymbols(markers.filter(isPin), zoom, options).symbols;
  const otherSymbols = layout.symbols.filter(
    symbol =>
      !symbol.markers.some(isPin) &&
      !pins.some(pin => pin.id === symbol.id || pin.name === symbol.name),
  );
  return { ...layout, symbols: [...pins, ...otherSymbols] };
}
