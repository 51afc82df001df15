import { projectToOffset, type Camera } from '@duru/core/map/camera';
import { containsPoint, createBox, projectCoordinates } from '@duru/core/map/projection';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { MapContent, MapMarker } from './map-types';
import type { Viewport } from './viewport';

const DEBOUNCE_MS = 250;

function listVisibleIds(markers: readonly MapMarker[], camera: Camera, viewport: Viewport) {
  const visibleBox = createBox({ x: 0, y: 0 }, viewport.width, viewport.visibleHeight);
  return markers.flatMap(marker => {
    const offset = projectToOffset(camera, projectCoordinates(marker));
    return offset && containsPoint(visibleBox, offset) ? [marker.id] : [];
  });
}

/**
 * Calls `onVisibleMarkersChange` once `camera` has settled. Call the returned function when the user
 * works the map: until then, a camera away from `focus` is only on its way there.
 */
export function useVisibleMarkers(
  { markers, focus, onVisibleMarkersChange }: MapContent,
  camera: Camera,
  isAtFocus: boolean,
  viewport: Viewport,
): () => void {
  const touchedFocus = useRef<MapContent['focus'] | null>(null);
  const reportMarkers = useEffectEvent(() => {
    const hasUserMoved = touchedFocus.current === focus && !isAtFocus;
    onVisibleMarkersChange?.(hasUserMoved ? listVisibleIds(markers, camera, viewport) : null);
  });
  useEffect(() => {
    const timer = setTimeout(() => reportMarkers(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  return () => {
    touchedFocus.current = focus;
  };
}
