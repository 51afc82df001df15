import { projectToOffset, type Camera } from '@duru/core/map/camera';
import { containsPoint, createBox, projectCoordinates } from '@duru/core/map/projection';
import { useEffect, useEffectEvent } from 'react';

import type { MapContent, MapMarker } from './map-types';
import type { Viewport } from './viewport';

/** Longer than the camera takes to reach a new focus, so that nothing on the way is reported. */
const DEBOUNCE_MS = 450;

function listVisibleIds(markers: readonly MapMarker[], camera: Camera, viewport: Viewport) {
  const visibleBox = createBox({ x: 0, y: 0 }, viewport.width, viewport.visibleHeight);
  return markers.flatMap(marker => {
    const offset = projectToOffset(camera, projectCoordinates(marker));
    return offset && containsPoint(visibleBox, offset) ? [marker.id] : [];
  });
}

/** Calls `onVisibleMarkersChange` once `camera` has moved and settled. */
export function useVisibleMarkers(
  { markers, onVisibleMarkersChange }: MapContent,
  camera: Camera,
  isAtFocus: boolean,
  viewport: Viewport,
): void {
  const reportMarkers = useEffectEvent(() =>
    onVisibleMarkersChange?.(isAtFocus ? null : listVisibleIds(markers, camera, viewport)),
  );
  useEffect(() => {
    const timer = setTimeout(() => reportMarkers(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [camera]);
}
