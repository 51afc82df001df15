import { getElement, listAdjacentPairs, sumBy } from '../collections';
import type { Annotation } from './annotations';
import { CollisionIndex } from './collision-index';
import { getLabelBox, listLabelCandidates, type PlacedLabel } from './labels';
import type { MapMarker } from './map-content';
import {
  computeBounds,
  containsBox,
  containsPoint,
  createBox,
  getWorldSize,
  projectCoordinates,
  type Box,
  type Point,
} from './projection';
import type { MapSymbol } from './symbols';

const SYMBOL_RADII: Record<MapSymbol['kind'], number> = {
  numbered: 12,
  lodging: 13,
  see: 13,
  eat: 13,
  shop: 13,
  city: 4.5,
  cluster: 14,
  landmark: 2.5,
  station: 3.5,
  area: 0,
};
const ICON_KINDS: readonly MapSymbol['kind'][] = ['see', 'eat', 'shop'];
const SELECTED_RADIUS = 16;
/** The empty space around a landmark or station, which keeps the backdrop quiet. */
const ANNOTATION_CLEARANCE = 22;
const LINE_SAMPLE_SPACING = 10;
const MAX_SEGMENT_SAMPLE_COUNT = 20;
/** Pins this close to the easternmost one are near the edge of a fitted view. */
const EASTERN_MARGIN = 60;
/** The room that a fitted view leaves beyond its outermost points. The buttons are in the east. */
const FITTED_VIEW_MARGINS = { west: 66, east: 16 };
/** The width that points are fitted to on the narrowest phone. */
const MIN_FITTED_WIDTH = 184;
/** Crowded pins may overlap down to this fraction of their radius, and stay readable. */
const PIN_CORE_FRACTION = 0.6;

/** Where a pin may move when its own position is taken, in diameters, nearest first. */
const PIN_DISPLACEMENTS = [0, 0.4, 0.75, 1.05, 1.5, 2.1].flatMap(distance =>
  Array.from({ length: distance === 0 ? 1 : 8 }, (_, index) => ({
    x: distance * Math.cos((index * Math.PI) / 4),
    y: distance * Math.sin((index * Math.PI) / 4),
  })),
);

function createMarkerSymbol(marker: MapMarker): MapSymbol {
  const { id, kind, label: name, badge, isSelected } = marker;
  const radius = isSelected ? SELECTED_RADIUS : SYMBOL_RADII[kind];
  const point = projectCoordinates(marker);
  return { id, kind, name, point, radius, label: null, badge, isSelected, markers: [marker] };
}

/** Gives out the map's room at one zoom, first come first served. */
export class SymbolPlacer {
  readonly symbols: MapSymbol[] = [];
  private readonly worldSize: number;
  private readonly fittedView: Box;
  private readonly collisions: CollisionIndex;
  /** Markers without their labels, for keeping tap targets apart. */
  private readonly targets = new CollisionIndex();
  /** What a marker's label covers only as a last resort. */
  private readonly softObstacles = new CollisionIndex();

  /** Nothing is placed across the edge of `bounds`. It and `focus` are in world points. */
  constructor(zoom: number, focus: readonly Point[], bounds?: Box) {
    this.worldSize = getWorldSize(zoom);
    this.fittedView = this.estimateFittedView(computeBounds(focus));
    this.collisions = new CollisionIndex(
      bounds && {
        left: bounds.left * this.worldSize,
        top: bounds.top * this.worldSize,
        right: bounds.right * this.worldSize,
        bottom: bounds.bottom * this.worldSize,
      },
    );
  }

  /** Labels keep off the line through `points` where they can. */
  avoidLine(points: readonly Point[]): void {
    for (const [from, to] of listAdjacentPairs(points)) {
      const length = Math.hypot(to.x - from.x, to.y - from.y) * this.worldSize;
      const sampleCount = Math.min(
        MAX_SEGMENT_SAMPLE_COUNT,
        Math.ceil(length / LINE_SAMPLE_SPACING),
      );
      for (let index = 0; index < sampleCount; index++) {
        const progress = index / sampleCount;
        const x = from.x + (to.x - from.x) * progress;
        const y = from.y + (to.y - from.y) * progress;
        this.softObstacles.addBox(this.getBox({ x, y }, 1));
      }
    }
  }

  /** Labels leave room for `marker`, which is placed later, where they can. */
  avoidMarker(marker: MapMarker): void {
    this.softObstacles.addBox(this.getBox(projectCoordinates(marker), SYMBOL_RADII[marker.kind]));
  }

  /** Pins always show. One that would cover another moves aside, and a name is labelled once. */
  placePins(markers: readonly MapMarker[], pinRadius?: number): void {
    const pins = markers.map(createMarkerSymbol).map(symbol => {
      const radius = pinRadius ?? symbol.radius;
      const pin = { ...symbol, radius, point: this.findFreePoint(symbol.point, radius) };
      this.addSymbol(pin);
      return pin;
    });
    const { left, right } = computeBounds(pins.map(pin => pin.point));
    const eastX = Math.max((left + right) / 2, right - EASTERN_MARGIN / this.worldSize);
    for (const pin of pins) {
      if (!pins.some(other => other.label && other.name === pin.name)) {
        this.labelSymbol(pin, pin.point.x > eastX);
      }
    }
  }

  /** Places `marker` only if its label fits too and no other marker is within `clearance`. */
  placeNamedMarker(marker: MapMarker, clearance: number): boolean {
    const symbol = createMarkerSymbol(marker);
    return this.targets.isFree(this.getBox(symbol.point, clearance)) && this.placeWithLabel(symbol);
  }

  /** Places one marker, or a cluster of several, if there is room. */
  placeGroup(markers: readonly MapMarker[], clearance: number): boolean {
    const symbol = createMarkerSymbol(getElement(markers, 0));
    const candidates =
      markers.length > 1 ? this.listClusterCandidates(symbol.name, markers) : [symbol];
    const freeSymbol = candidates.find(
      candidate =>
        this.hasRoom(candidate) && this.targets.isFree(this.getBox(candidate.point, clearance)),
    );
    if (freeSymbol) {
      this.addSymbol(freeSymbol);
    }
    if (freeSymbol === symbol) {
      this.labelSymbol(symbol);
    }
    return freeSymbol !== undefined;
  }

  placeAnnotation(annotation: Annotation): void {
    const radius = SYMBOL_RADII[annotation.kind];
    if (radius === 0 || this.hasRoom({ point: annotation.point, radius: ANNOTATION_CLEARANCE })) {
      this.placeWithLabel({ ...annotation, radius, label: null, markers: [] });
    }
  }

  /** A cluster sits at its centroid, or failing that on one of its markers. */
  private listClusterCandidates(name: string, markers: readonly MapMarker[]): MapSymbol[] {
    const points = markers.map(projectCoordinates);
    const centroid = {
      x: sumBy(points, point => point.x) / points.length,
      y: sumBy(points, point => point.y) / points.length,
    };
    return [centroid, ...points].map(point => ({
      id: `cluster:${getElement(markers, 0).id}`,
      kind: 'cluster',
      name,
      point,
      radius: SYMBOL_RADII.cluster,
      label: null,
      badge: String(markers.length),
      markers,
    }));
  }

  /** The columns in view when the camera fits a box of world points. */
  private estimateFittedView({ left, right }: Box): Box {
    const centerX = ((left + right) / 2) * this.worldSize;
    const halfWidth = Math.max(MIN_FITTED_WIDTH, (right - left) * this.worldSize) / 2;
    return {
      left: centerX - halfWidth - FITTED_VIEW_MARGINS.west,
      right: centerX + halfWidth + FITTED_VIEW_MARGINS.east,
      top: -Infinity,
      bottom: Infinity,
    };
  }

  private findFreePoint(point: Point, radius: number): Point {
    const diameter = (2 * radius) / this.worldSize;
    return (
      PIN_DISPLACEMENTS.map(({ x, y }) => ({
        x: point.x + x * diameter,
        y: point.y + y * diameter,
      })).find(candidate =>
        this.hasRoom({ point: candidate, radius: radius * PIN_CORE_FRACTION }),
      ) ?? point
    );
  }

  private placeWithLabel(symbol: MapSymbol): boolean {
    if (this.hasRoom(symbol)) {
      this.labelSymbol(symbol);
    }
    if (symbol.label) {
      this.addSymbol(symbol);
    }
    return symbol.label !== null;
  }

  /** Takes the best free side: within the fitted view if possible, then without a soft obstacle. */
  private labelSymbol(symbol: MapSymbol, prefersLeft = false): void {
    const center = this.scalePoint(symbol.point);
    const isFreeIn = (index: CollisionIndex) => (label: PlacedLabel) =>
      index.isFree(getLabelBox(center, label));
    const freeLabels = listLabelCandidates(symbol.name, symbol.radius, prefersLeft).filter(
      isFreeIn(this.collisions),
    );
    const labelsInView = freeLabels.filter(label =>
      containsBox(this.fittedView, getLabelBox(center, label)),
    );
    // A place's icon can stand alone, which looks better than a name cut off by the view's edge.
    const mayOmitLabel =
      ICON_KINDS.includes(symbol.kind) &&
      !symbol.isSelected &&
      containsPoint(this.fittedView, center);
    const labels = labelsInView.length > 0 || mayOmitLabel ? labelsInView : freeLabels;
    const fallbackLabel = symbol.markers.length > 0 ? labels[0] : undefined;
    symbol.label = labels.find(isFreeIn(this.softObstacles)) ?? fallbackLabel ?? null;
    if (symbol.label) {
      this.collisions.addBox(getLabelBox(center, symbol.label));
    }
  }

  private hasRoom({ point, radius }: Pick<MapSymbol, 'point' | 'radius'>): boolean {
    return this.collisions.isFree(this.getBox(point, radius));
  }

  private addSymbol(symbol: MapSymbol): void {
    const box = this.getBox(symbol.point, symbol.radius);
    this.symbols.push(symbol);
    this.collisions.addBox(box);
    if (symbol.markers.length > 0) {
      this.targets.addBox(box);
    }
  }

  private getBox(point: Point, radius: number): Box {
    return createBox(this.scalePoint(point), 2 * radius);
  }

  private scalePoint({ x, y }: Point): Point {
    return { x: x * this.worldSize, y: y * this.worldSize };
  }
}
