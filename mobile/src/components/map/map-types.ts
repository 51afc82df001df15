import type { Coordinates } from '@duru/core/geo/distance';
import type { Camera } from '@duru/core/map/camera';
import type { Flight } from '@duru/core/map/flight';
import type { MapLine, MapMarker } from '@duru/core/map/map-content';
import type { MapSymbol } from '@duru/core/map/symbols';
import type { Ref } from 'react';

import type { MapInsets, Viewport } from './viewport';

export type { MapLine, MapMarker };

/** What a screen wants on the map. Memoise it: the map draws again when its parts change. */
export interface MapContent {
  markers: readonly MapMarker[];
  lines?: readonly MapLine[];
  /** The camera moves to fit these points whenever their coordinates change. */
  focus: readonly Coordinates[];
  /** Replaces `focus`: the tilted camera flies to each new target. */
  flight?: Flight;
  /** At city scale, the vector map draws this city's transit lines and landmarks as a backdrop. */
  cityId?: string;
  /** Offers a button that asks for permission and shows "You are here". */
  canLocateUser?: boolean;
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
  /** Gets the markers in view after the user has moved the map, and null once it is back at `focus`. */
  onVisibleMarkersChange?: (markerIds: string[] | null) => void;
}

export interface MapProps extends MapContent {
  insets: MapInsets;
}

export interface MapRendererHandle {
  /** A `durationMs` of 0 cuts to `camera`. */
  moveCamera(camera: Camera, durationMs: number): void;
}

/** The interface that the vector map and the native map both implement. */
export interface MapRendererProps extends Pick<
  MapContent,
  'markers' | 'focus' | 'cityId' | 'onMapPress'
> {
  ref: Ref<MapRendererHandle>;
  viewport: Viewport;
  /** The last camera given to `onCameraChange`. A renderer starts from it, and draws for it. */
  camera: Camera;
  lines: readonly MapLine[];
  userPosition: Coordinates | null;
  areMarkersPressable: boolean;
  onCameraChange: (camera: Camera) => void;
  onSymbolPress: (symbol: MapSymbol) => void;
}
