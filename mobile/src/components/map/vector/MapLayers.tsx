import { measureCameraDistance, projectToOffset, type Camera } from '@duru/core/map/camera';
import { createCanvas, type Canvas } from '@duru/core/map/canvas';
import type { CityBackdrop } from '@duru/core/map/map-content';
import {
  containsPoint,
  createBox,
  getWorldSize,
  projectCoordinates,
  type Point,
} from '@duru/core/map/projection';
import type { SymbolLayout } from '@duru/core/map/symbol-layout';
import type { MapSymbol } from '@duru/core/map/symbols';
import { Fragment, memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useDebounce } from 'use-debounce';

import type { MapRendererProps } from '../map-types';
import { getAccessibleName } from '../symbol-appearance';
import SymbolView from '../SymbolView';
import UserPositionDot, { USER_DOT_RADIUS } from '../UserPositionDot';
import type { Viewport } from '../viewport';
import Billboard, { BILLBOARD_RADIUS } from './Billboard';
import GroundImage from './GroundImage';
import GroundPlane from './GroundPlane';
import { OVERSCAN } from './use-live-camera';

/** A tilted camera sees this many times further. */
const TILTED_MAGNIFICATION = 2;
/** Native transforms are 32-bit, and lose precision far from their origin. */
const MAX_ORIGIN_DISTANCE = 4096;
/** Screen readers are told which markers are in view once the camera has rested this long. */
const SETTLING_TIME_MS = 800;

interface MapLayersProps extends Pick<
  MapRendererProps,
  'viewport' | 'camera' | 'lines' | 'userPosition' | 'areMarkersPressable'
> {
  liveCamera: SharedValue<Camera>;
  layout: SymbolLayout;
  backdrop: CityBackdrop | undefined;
  onActivateSymbol: (symbolId: string) => void;
}

/** A point near `camera` that rarely changes, so that symbols keep their positions on a pan. */
function usePlaneOrigin(camera: Camera): Point {
  const [origin, setOrigin] = useState(camera);
  if (origin.zoom === camera.zoom && measureCameraDistance(origin, camera) < MAX_ORIGIN_DISTANCE) {
    return origin;
  }
  setOrigin(camera);
  return camera;
}

/** A tilted camera sees far ahead and little behind, where the ground would pass the eye. */
function createGroundCanvas(camera: Camera, { width, center }: Viewport): Canvas {
  const size = { width: width + 2 * OVERSCAN, height: 2 * (center.y + OVERSCAN) };
  if (camera.pitch === 0) {
    return createCanvas(camera, size);
  }
  return createCanvas(
    { ...camera, y: camera.y - size.height / 2 / getWorldSize(camera.zoom) },
    { width: size.width * TILTED_MAGNIFICATION, height: size.height * TILTED_MAGNIFICATION },
  );
}

/** The ground and its symbols, drawn around `camera` and moved by `liveCamera`. */
export default memo(function MapLayers({
  viewport,
  camera,
  liveCamera,
  layout,
  lines,
  backdrop,
  userPosition,
  areMarkersPressable,
  onActivateSymbol,
}: MapLayersProps) {
  const { t } = useTranslation('map');
  const isTilted = camera.pitch > 0;
  const magnification = isTilted ? TILTED_MAGNIFICATION : 1;
  const canvas = useMemo(() => createGroundCanvas(camera, viewport), [camera, viewport]);
  const origin = usePlaneOrigin(camera);
  const [settledCamera] = useDebounce(camera, SETTLING_TIME_MS, { leading: true });
  const visibleBox = createBox({ x: 0, y: 0 }, viewport.width, viewport.visibleHeight);

  const projectToPlane = ({ x, y }: Point) => ({
    x: viewport.width / 2 + (x - origin.x) * canvas.worldSize,
    y: viewport.height / 2 + (y - origin.y) * canvas.worldSize,
  });

  // On a flat map, overlays ride on the ground plane, so a pan animates one view in all.
  const renderOverlay = (key: string, point: Point, render: (position: Point) => ReactNode) =>
    isTilted ? (
      <Billboard key={key} camera={liveCamera} point={point}>
        {render({ x: BILLBOARD_RADIUS, y: BILLBOARD_RADIUS })}
      </Billboard>
    ) : (
      <Fragment key={key}>{render(projectToPlane(point))}</Fragment>
    );

  function renderSymbol(symbol: MapSymbol) {
    const offset = projectToOffset(settledCamera, symbol.point);
    const isAccessible = symbol.markers.length > 0 && offset && containsPoint(visibleBox, offset);
    return renderOverlay(symbol.id, symbol.point, position => (
      <SymbolView
        {...position}
        symbol={symbol}
        accessibleName={isAccessible ? getAccessibleName(symbol, t) : undefined}
        onActivate={areMarkersPressable || symbol.kind === 'cluster' ? onActivateSymbol : undefined}
      />
    ));
  }

  const overlays = (
    <>
      {layout.symbols.filter(({ point }) => containsPoint(canvas.bounds, point)).map(renderSymbol)}
      {userPosition &&
        renderOverlay('user', projectCoordinates(userPosition), ({ x, y }) => (
          <UserPositionDot style={[styles.userPosition, { left: x, top: y }]} />
        ))}
    </>
  );

  return (
    <>
      {/* On iOS, a tilted view cuts through its siblings unless it has a parent of its own. */}
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {/* Remounting applies a new drawing and its transform in the same frame. */}
        <GroundPlane
          key={[camera.zoom, origin.x, origin.y].join()}
          camera={liveCamera}
          origin={origin}
          drawnZoom={camera.zoom}
          symbols={!isTilted && overlays}>
          <GroundImage
            {...projectToPlane(canvas.center)}
            canvas={canvas}
            magnification={magnification}
            backdrop={backdrop}
            lines={lines}
            dots={layout.dots}
          />
        </GroundPlane>
      </View>
      {isTilted && overlays}
    </>
  );
});

const styles = StyleSheet.create({
  userPosition: { position: 'absolute', margin: -USER_DOT_RADIUS },
});
