import { projectToOffset, type Camera } from '@duru/core/map/camera';
import { containsPoint, createBox, projectCoordinates } from '@duru/core/map/projection';
import { useEffect, useEffectEvent } from 'react';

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

/** Calls `onVisibleMarkersChange` once `userCamera`, which is null at the focus, has settled. */
export function useVisibleMarkers(
  { markers, onVisibleMarkersChange }: MapContent,
  userCamera: Camera | null,
  viewport: Viewport,
): void {
  const reportMarkers = useEffectEvent((camera: Camera | null) =>
    onVisibleMarkersChange?.(camera && listVisibleIds(markers, camera, viewport)),
  );
  useEffect(() => {
    const timer = setTimeout(() => reportMarkers(userCamera), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [userCamera]);
}
