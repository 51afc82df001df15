import type { PlaceCategory } from '@duru/core/catalogue/place';
import type { Coordinates } from '@duru/core/geo/distance';

export interface MapMarker extends Coordinates {
  id: string;
  /** Drawn beside the marker where there is room, and always read by screen readers. */
  label: string;
  /** Markers of kind `city` or a place category are clustered; the others always show. */
  kind: 'numbered' | 'lodging' | 'city' | PlaceCategory;
  /** The text inside a `numbered` marker. */
  badge?: string;
  /** A higher priority wins when labels collide, and names a cluster. */
  priority?: number;
  isSelected?: boolean;
}

export interface MapLine {
  id: string;
  kind: 'route' | 'transit' | 'walk';
  points: Coordinates[];
  /** A transit line's own colour. */
  color?: string;
}

/** What a screen wants on the map. Memoise it: the map draws again when its parts change. */
export interface MapContent {
  markers: readonly MapMarker[];
  lines?: readonly MapLine[];
  /** The camera moves to fit these points whenever their coordinates change. */
  focus: readonly Coordinates[];
  /** At city scale, the vector map draws this city's transit lines and landmarks as a backdrop. */
  cityId?: string;
  /** Offers a button that asks for permission and shows "You are here". */
  canLocateUser?: boolean;
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
}

export interface MapProps extends MapContent {
  /** The heights that the header and the drawer cover. */
  insets: { top: number; bottom: number };
}
