import type { Coordinates } from '@duru/core/geo/distance';
import {
  constrainCamera,
  fitCamera,
  getMaxFittedZoom,
  MAX_PITCH,
  measureCameraDistance,
  type Camera,
} from '@duru/core/map/camera';
import { projectCoordinates } from '@duru/core/map/projection';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import type { MapContent, MapRendererHandle } from './map-types';
import { getFitSize, type Viewport } from './viewport';

const MOVE_DURATION_MS = 350;
/** A longer move would be a blur, so the camera cuts to its end. */
const MAX_ANIMATED_ZOOM_CHANGE = 3;
const MAX_ANIMATED_DISTANCE = 900;
const MAX_CLUSTER_ZOOM_CHANGE = 2;
const USER_POSITION_ZOOM = 14;

function hasCameraMoved(from: Camera, to: Camera): boolean {
  return measureCameraDistance(from, to) > 1 || Math.abs(from.zoom - to.zoom) > 0.1;
}

/** Follows `focus` or `flight`, and offers the moves that buttons and clusters make. */
export function useMapCamera({ focus, cityId, flight }: MapContent, viewport: Viewport) {
  const rendererRef = useRef<MapRendererHandle>(null);
  const isMotionReduced = useReducedMotion();
  const { x, y, zoom, pitch } = useMemo(
    () =>
      constrainCamera(
        flight
          ? { ...projectCoordinates(flight.target), zoom: flight.zoom, pitch: MAX_PITCH }
          : fitCamera(focus, getFitSize(viewport), getMaxFittedZoom(focus, cityId !== undefined)),
      ),
    [cityId, flight, focus, viewport],
  );
  const [camera, setCamera] = useState<Camera>({ x, y, zoom, pitch });

  function moveCamera(target: Camera, durationMs?: number) {
    const isNear =
      Math.abs(target.zoom - camera.zoom) <= MAX_ANIMATED_ZOOM_CHANGE &&
      measureCameraDistance(camera, target) <= MAX_ANIMATED_DISTANCE;
    const defaultDurationMs = isNear ? MOVE_DURATION_MS : 0;
    rendererRef.current?.moveCamera(
      constrainCamera(target),
      isMotionReduced ? 0 : (durationMs ?? defaultDurationMs),
    );
  }

  const lastRequest = useRef({ target: camera, viewport });
  const followTarget = useEffectEvent((target: Camera) => {
    const previous = lastRequest.current;
    lastRequest.current = { target, viewport };
    // Moving the drawer refits the map, unless the user has taken the camera elsewhere.
    const isResize =
      viewport !== previous.viewport && measureCameraDistance(previous.target, target) === 0;
    const hasUserMoved = hasCameraMoved(previous.target, camera);
    if (!shallow(previous.target, target) && !(isResize && hasUserMoved)) {
      moveCamera(target, flight?.durationMs);
    }
  });
  useEffect(() => followTarget({ x, y, zoom, pitch }), [x, y, zoom, pitch]);

  return {
    rendererRef,
    camera,
    setCamera,
    isAtTarget: !hasCameraMoved({ x, y, zoom, pitch }, camera),
    zoomBy: (zoomChange: number) => moveCamera({ ...camera, zoom: camera.zoom + zoomChange }),
    zoomToCluster: (members: readonly Coordinates[]) => {
      const maxZoom = camera.zoom + MAX_CLUSTER_ZOOM_CHANGE;
      const fitted = fitCamera(members, getFitSize(viewport), maxZoom);
      moveCamera({ ...fitted, zoom: Math.max(fitted.zoom, camera.zoom + 1), pitch: camera.pitch });
    },
    showPosition: (position: Coordinates) =>
      moveCamera({
        ...camera,
        ...projectCoordinates(position),
        zoom: cityId ? Math.max(camera.zoom, USER_POSITION_ZOOM) : camera.zoom,
      }),
  };
}
