import { getLayoutZoom } from '@duru/core/map/camera';
import { createCanvas } from '@duru/core/map/canvas';
import { LINE_STROKES, traceLine } from '@duru/core/map/line-shapes';
import { containsPoint, projectCoordinates } from '@duru/core/map/projection';
import { layOutSymbols } from '@duru/core/map/symbol-layout';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import MapView, { Polyline, type MapPressEvent } from 'react-native-maps';
import useLatestCallback from 'use-latest-callback';

import type { MapRendererProps } from '../../components/map/map-types';
import { getAppearanceKey } from '../../components/map/symbol-appearance';
import UserPositionDot from '../../components/map/UserPositionDot';
import { mapColors } from '../../theme/tokens';
import { DARK_MAP_STYLE } from './dark-map-style';
import {
  convertFromLatLng,
  convertFromNativeCamera,
  convertToLatLng,
  convertToNativeCamera,
} from './native-camera';
import StillMarker from './StillMarker';
import SymbolMarker from './SymbolMarker';

/** Markers are mounted over this many views' width and height, so that a pan finds them ready. */
const MOUNTED_VIEW_COUNT = 2;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Android takes a dash pattern in pixels, though it takes the stroke's width in points. */
function convertDashLength(length: number): number {
  return Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(length) : length;
}

/** Apple Maps on iOS and Google Maps on Android. */
export default function PhoneMap({
  ref,
  viewport,
  camera,
  markers,
  lines,
  focus,
  userPosition,
  onCameraChange,
  onSymbolPress,
  onMapPress,
}: MapRendererProps) {
  const mapRef = useRef<MapView>(null);
  // A hidden screen's native map is destroyed, and its replacement reports that it is ready too.
  const [readyCount, setReadyCount] = useState(0);
  const isReady = readyCount > 0;
  const [initialCamera] = useState(() => convertToNativeCamera(camera, viewport.height));
  const latestCamera = useRef(initialCamera);
  const handleSymbolPress = useLatestCallback(onSymbolPress);

  useImperativeHandle(ref, () => ({
    moveCamera(target, durationMs) {
      latestCamera.current = convertToNativeCamera(target, viewport.height);
      // `animateCamera` reads a duration of 0 as 500 ms.
      if (isReady && durationMs === 0) {
        mapRef.current?.setCamera(latestCamera.current);
      } else if (isReady) {
        mapRef.current?.animateCamera(latestCamera.current, { duration: durationMs });
      }
      // Apple Maps reports no region change after `animateCamera`.
      onCameraChange(target);
    },
  }));

  const layoutZoom = getLayoutZoom(camera);
  const { symbols } = useMemo(
    () => layOutSymbols(markers, layoutZoom, { lines, focus }),
    [focus, layoutZoom, lines, markers],
  );
  const { bounds } = createCanvas(
    { ...camera, zoom: layoutZoom },
    { width: viewport.width * MOUNTED_VIEW_COUNT, height: viewport.height * MOUNTED_VIEW_COUNT },
  );

  // Padding is set only on a ready map and shifts its centre, so the camera is set after it.
  useEffect(() => {
    if (readyCount > 0) {
      mapRef.current?.setCamera(latestCamera.current);
    }
  }, [readyCount]);

  function reportCamera() {
    mapRef.current
      ?.getCamera()
      .then(nativeCamera => {
        latestCamera.current = nativeCamera;
        onCameraChange(convertFromNativeCamera(nativeCamera, viewport.height));
      })
      .catch(console.warn);
  }

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action !== 'marker-press') {
      onMapPress?.(convertFromLatLng(nativeEvent.coordinate));
    }
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      mapPadding={isReady ? { ...viewport.insets, left: 0, right: 0 } : undefined}
      userInterfaceStyle="dark"
      customMapStyle={DARK_MAP_STYLE}
      rotateEnabled={false}
      showsCompass={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReadyCount(count => count + 1)}
      onRegionChangeComplete={isReady ? reportCamera : undefined}
      onPress={handlePress}>
      {lines
        .filter(line => line.points.length > 1)
        .map(line => (
          <Polyline
            key={line.id}
            coordinates={traceLine(line).map(convertToLatLng)}
            strokeColor={line.color ?? mapColors[line.kind]}
            strokeWidth={LINE_STROKES[line.kind].strokeWidth}
            lineCap="round"
            lineDashPattern={LINE_STROKES[line.kind].dash?.map(convertDashLength)}
          />
        ))}
      {symbols
        .filter(({ point }) => containsPoint(bounds, point))
        .map(symbol => (
          <SymbolMarker
            key={getAppearanceKey(symbol)}
            symbol={symbol}
            onPress={handleSymbolPress}
          />
        ))}
      {userPosition && (
        <StillMarker
          coordinate={convertToLatLng(projectCoordinates(userPosition))}
          anchor={CENTER_ANCHOR}>
          <UserPositionDot />
        </StillMarker>
      )}
    </MapView>
  );
}
