import { unprojectOffset, zoomCamera, type Camera } from '@duru/core/map/camera';
import { getBackgroundRole } from '@duru/core/map/land-shapes';
import { unprojectPoint, type Point } from '@duru/core/map/projection';
import { findTappedSymbol } from '@duru/core/map/symbols';
import { startTransition, useCallback, useImperativeHandle } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { mapColors } from '../../../theme/tokens';
import EdgeFade from '../EdgeFade';
import type { MapRendererProps } from '../map-types';
import MapGestureArea from './MapGestureArea';
import MapLayers from './MapLayers';
import { useCityBackdrop } from './use-city-backdrop';
import { useDoubleTap } from './use-double-tap';
import { useLiveCamera } from './use-live-camera';
import { useSymbolLayout } from './use-symbol-layout';

const DOUBLE_TAP_ZOOM_DURATION_MS = 250;
const HORIZON_HEIGHT_PER_DEGREE = 3;

/** Duru's own map. It needs no network. */
export default function VectorMap({
  ref,
  markers,
  focus,
  cityId,
  onCameraChange,
  onSymbolPress,
  onMapPress,
  ...layerProps
}: MapRendererProps) {
  const { viewport, camera, lines, areMarkersPressable } = layerProps;
  const backdrop = useCityBackdrop(cityId);
  // As a transition, drawing again yields to input.
  const requestRedraw = useCallback(
    (nextCamera: Camera) => startTransition(() => onCameraChange(nextCamera)),
    [onCameraChange],
  );
  const live = useLiveCamera(camera, requestRedraw);
  const registerTap = useDoubleTap();
  const layout = useSymbolLayout({ markers, lines, focus }, camera, backdrop);

  const moveCamera = (target: Camera, durationMs: number) =>
    scheduleOnUI(live.animateCamera, target, durationMs, false);
  useImperativeHandle(ref, () => ({ moveCamera }));

  const handleTap = useLatestCallback((offset: Point) => {
    const currentCamera = live.camera.get();
    const symbol = findTappedSymbol(layout.symbols, currentCamera, offset);
    if (symbol && (areMarkersPressable || symbol.kind === 'cluster')) {
      onSymbolPress(symbol);
      return;
    }
    registerTap(
      () => onMapPress?.(unprojectPoint(unprojectOffset(currentCamera, offset))),
      () => moveCamera(zoomCamera(currentCamera, 1, offset), DOUBLE_TAP_ZOOM_DURATION_MS),
    );
  });
  const activateSymbol = useLatestCallback((symbolId: string) => {
    const symbol = layout.symbols.find(({ id }) => id === symbolId);
    if (symbol) {
      onSymbolPress(symbol);
    }
  });

  return (
    <>
      <MapGestureArea
        liveCamera={live}
        viewport={viewport}
        backgroundColor={mapColors[getBackgroundRole(camera.zoom)]}
        onTap={handleTap}>
        <MapLayers
          {...layerProps}
          liveCamera={live.camera}
          layout={layout}
          backdrop={backdrop}
          onActivateSymbol={activateSymbol}
        />
      </MapGestureArea>
      <EdgeFade
        edge="top"
        height={viewport.insets.top + camera.pitch * HORIZON_HEIGHT_PER_DEGREE}
      />
    </>
  );
}
