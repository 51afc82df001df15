import { getElement, sumBy } from '../collections';
import type { Annotation } from './annotations';
import { CollisionIndex } from './collision-index';
import { placeLabel } from './labels';
import type { MapMarker } from './map-content';
import { createBox, getWorldSize, projectCoordinates, type Box, type Point } from './projection';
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
  area: 0,
};
const SELECTED_RADIUS = 16;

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
  private readonly collisions: CollisionIndex;
  /** Markers without their labels, for keeping tap targets apart. */
  private readonly targets = new CollisionIndex();

  /** Nothing is placed across the edge of `bounds`, which is in world points. */
  constructor(zoom: number, bounds?: Box) {
    this.worldSize = getWorldSize(zoom);
    this.collisions = new CollisionIndex(
      bounds && {
        left: bounds.left * this.worldSize,
        top: bounds.top * this.worldSize,
        right: bounds.right * this.worldSize,
        bottom: bounds.bottom * this.worldSize,
      },
    );
  }

  /** Pins always show. One that would cover another moves aside, and a name is labelled once. */
  placePins(markers: readonly MapMarker[], pinRadius?: number): void {
    const pins = markers.map(createMarkerSymbol).map(symbol => {
      const radius = pinRadius ?? symbol.radius;
      const pin = { ...symbol, radius, point: this.findFreePoint(symbol.point, radius) };
      this.addSymbol(pin);
      return pin;
    });
    for (const pin of pins) {
      if (!pins.some(other => other.label && other.name === pin.name)) {
        this.labelSymbol(pin);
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
    this.placeWithLabel({ ...annotation, radius, label: null, markers: [] });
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

  private findFreePoint(point: Point, radius: number): Point {
    const diameter = (2 * radius) / this.worldSize;
    return (
      PIN_DISPLACEMENTS.map(({ x, y }) => ({
        x: point.x + x * diameter,
        y: point.y + y * diameter,
      })).find(candidate => this.hasRoom({ point: candidate, radius: radius / 2 })) ?? point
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

  private labelSymbol(symbol: MapSymbol): void {
    const center = this.scalePoint(symbol.point);
    symbol.label = placeLabel(this.collisions, center, symbol.radius, symbol.name);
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
