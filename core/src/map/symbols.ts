import type { Annotation } from './annotations';
import { projectToOffset, type Camera } from './camera';
import type { PlacedLabel } from './labels';
import type { MapMarker } from './map-content';
import type { Point } from './projection';

/** A marker, cluster or annotation that has been given room on the map. */
export interface MapSymbol {
  id: string;
  kind: MapMarker['kind'] | Annotation['kind'] | 'cluster';
  /** The full name. A cluster has that of its first marker. */
  name: string;
  /** A world point. */
  point: Point;
  /** 0 for an `area`, which is only a label. */
  radius: number;
  label: PlacedLabel | null;
  /** A pin's number or a cluster's count. */
  badge?: string;
  isSelected?: boolean;
  /** One for a marker, several for a cluster and none for an annotation. */
  markers: readonly MapMarker[];
}

const TAP_RADIUS = 28;

/** The marker or cluster nearest to `tapOffset`, if one is within reach of a thumb. */
export function findTappedSymbol(
  symbols: readonly MapSymbol[],
  camera: Camera,
  tapOffset: Point,
): MapSymbol | undefined {
  let nearestSymbol: MapSymbol | undefined;
  let nearestDistance = TAP_RADIUS;
  for (const symbol of symbols) {
    const offset = symbol.markers.length > 0 ? projectToOffset(camera, symbol.point) : null;
    const distance = offset ? Math.hypot(offset.x - tapOffset.x, offset.y - tapOffset.y) : Infinity;
    if (distance < nearestDistance) {
      nearestSymbol = symbol;
      nearestDistance = distance;
    }
  }
  return nearestSymbol;
}
