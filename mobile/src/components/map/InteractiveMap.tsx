import type { MapSymbol } from '@duru/core/map/symbols';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useIsOnline } from '../../lib/connectivity';
import { usePlatform } from '../../lib/services';
import type { MapContent, MapLine } from './map-types';
import MapControls from './MapControls';
import ScaleBar from './ScaleBar';
import { useMapCamera } from './use-map-camera';
import { useUserPosition } from './use-user-position';
import { useVisibleMarkers } from './use-visible-markers';
import VectorMap from './vector/VectorMap';
import type { Viewport } from './viewport';

const NO_LINES: MapLine[] = [];

interface InteractiveMapProps extends MapContent {
  viewport: Viewport;
}

/** Chooses the renderer, and holds what both share: the camera, the buttons and the scale bar. */
export default function InteractiveMap({ viewport, ...content }: InteractiveMapProps) {
  const { NativeMap } = usePlatform();
  const isOnline = useIsOnline();
  const Renderer = NativeMap && isOnline ? NativeMap : VectorMap;
  const { rendererRef, camera, setCamera, isAtTarget, zoomBy, zoomToCluster, showPosition } =
    useMapCamera(content, viewport);
  const { userPosition, locateUser } = useUserPosition(showPosition);
  const recordInteraction = useVisibleMarkers(content, camera, isAtTarget, viewport);
  const handleZoom = useLatestCallback((zoomChange: number) => {
    // A screen reader presses the buttons without a touch.
    recordInteraction();
    zoomBy(zoomChange);
  });
  const handleLocate = useLatestCallback(() => void locateUser());

  function handleSymbolPress(symbol: MapSymbol) {
    if (symbol.kind === 'cluster') {
      zoomToCluster(symbol.markers);
    } else {
      content.onMarkerPress?.(symbol.id);
    }
  }

  function observeTouch() {
    recordInteraction();
    return false;
  }

  return (
    <View style={StyleSheet.absoluteFill} onStartShouldSetResponderCapture={observeTouch}>
      <Renderer
        ref={rendererRef}
        viewport={viewport}
        camera={camera}
        markers={content.markers}
        lines={content.lines ?? NO_LINES}
        focus={content.focus}
        cityId={content.cityId}
        userPosition={userPosition}
        areMarkersPressable={content.onMarkerPress !== undefined}
        onCameraChange={setCamera}
        onSymbolPress={handleSymbolPress}
        onMapPress={content.onMapPress}
      />
      <ScaleBar camera={camera} bottomInset={viewport.insets.bottom} />
      <MapControls
        zoom={camera.zoom}
        bottomInset={viewport.insets.bottom}
        onZoom={handleZoom}
        onLocate={content.canLocateUser ? handleLocate : undefined}
      />
    </View>
  );
}
