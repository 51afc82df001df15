import { unprojectOffset, zoomCamera, type Camera } from '@duru/core/map/camera';
import { getBackgroundRole } from '@duru/core/map/land-shapes';
import { unprojectPoint, type Point } from '@duru/core/map/projection';
import { findTappedSymbol } from '@duru/core/map/symbols';
import { startTransition, useCallback, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { mapColors } from '../../../theme/tokens';
import EdgeFade from '../EdgeFade';
import type { MapRendererProps } from '../map-types';
import MapLayers from './MapLayers';
import { useCityBackdrop } from './use-city-backdrop';
import { useDoubleTap } from './use-double-tap';
import { useLiveCamera } from './use-live-camera';
import { useMapGestures } from './use-map-gestures';
import { useSymbolLayout } from './use-symbol-layout';

const DOUBLE_TAP_ZOOM_DURATION_MS = 250;
const HORIZON_HEIGHT_PER_DEGREE = 3;

/** Duru's own map. It needs no network. */
export default function VectorMap({
  ref,
  markers,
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
  const layout = useSymbolLayout(markers, lines, camera, backdrop);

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
  const gesture = useMapGestures(live, viewport.center, handleTap);

  const centerOffset = Math.round(viewport.center.y - viewport.height / 2);
  const centeringStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(centerOffset) }],
  }));
  const backgroundColor = mapColors[getBackgroundRole(camera.zoom)];

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.map, { backgroundColor }]}>
        <Animated.View style={[StyleSheet.absoluteFill, centeringStyle]}>
          <MapLayers
            {...layerProps}
            liveCamera={live.camera}
            layout={layout}
            backdrop={backdrop}
            onActivateSymbol={activateSymbol}
          />
        </Animated.View>
        <EdgeFade
          edge="top"
          height={viewport.insets.top + camera.pitch * HORIZON_HEIGHT_PER_DEGREE}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
