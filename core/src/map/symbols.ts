import type { Annotation } from './annotations';
import { projectToOffset, type Camera } from './camera';
import { getLabelBox, type PlacedLabel } from './labels';
import type { MapMarker } from './map-content';
import { containsPoint, type Point } from './projection';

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
  /** Labelled more lightly than pins and the markers of the highest priority. */
  isMinor?: boolean;
  /** One for a marker, several for a cluster and none for an annotation. */
  markers: readonly MapMarker[];
}

const TAP_RADIUS = 28;

/** A tap on a label counts as this near, so only a tap right on another marker beats it. */
const LABEL_TAP_DISTANCE = 12;

function measureTapDistance({ point, label }: MapSymbol, camera: Camera, tapOffset: Point): number {
  const offset = projectToOffset(camera, point);
  if (!offset) {
    return Infinity;
  }
  const distance = Math.hypot(offset.x - tapOffset.x, offset.y - tapOffset.y);
  const isOnLabel = label && containsPoint(getLabelBox(offset, label), tapOffset);
  return isOnLabel ? Math.min(distance, LABEL_TAP_DISTANCE) : distance;
}

/** The marker or cluster nearest to `tapOffset`, if one is within reach of a thumb. */
export function findTappedSymbol(
  symbols: readonly MapSymbol[],
  camera: Camera,
  tapOffset: Point,
): MapSymbol | undefined {
  let nearestSymbol: MapSymbol | undefined;
  let nearestDistance = TAP_RADIUS;
  for (const symbol of symbols.filter(({ markers }) => markers.length > 0)) {
    const distance = measureTapDistance(symbol, camera, tapOffset);
    if (distance < nearestDistance) {
      nearestSymbol = symbol;
      nearestDistance = distance;
    }
  }
  return nearestSymbol;
}
