import type { Canvas } from '@duru/core/map/canvas';
import { buildCityShapes } from '@duru/core/map/city-shapes';
import { buildLandShapes } from '@duru/core/map/land-shapes';
import { buildLineShapes } from '@duru/core/map/line-shapes';
import type { CityBackdrop, MapLine } from '@duru/core/map/map-content';
import type { Point } from '@duru/core/map/projection';
import { createDotShape, hasPath } from '@duru/core/map/shape';
import { memo, useMemo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import ShapePaths from '../ShapePaths';

/** The phone draws an SVG into one bitmap, which at a pixel ratio of 3.5 would take about 60 MB. */
const MAX_PIXEL_RATIO = 2;

/** `x` and `y` are the canvas's centre within the parent view. */
interface GroundImageProps extends Point {
  canvas: Canvas;
  /** The image is drawn this many times smaller and scaled up, to bound its bitmap's memory. */
  magnification: number;
  backdrop: CityBackdrop | undefined;
  lines: readonly MapLine[];
  dots: readonly Point[];
}

export default memo(function GroundImage({
  x,
  y,
  canvas,
  magnification,
  backdrop,
  lines,
  dots,
}: GroundImageProps) {
  const baseShapes = useMemo(
    () => [...buildLandShapes(canvas), ...buildCityShapes(canvas, backdrop)],
    [backdrop, canvas],
  );
  const contentShapes = [
    createDotShape(canvas, 'dot', dots),
    ...buildLineShapes(canvas, lines),
  ].filter(hasPath);
  const scale = magnification * Math.max(1, PixelRatio.get() / MAX_PIXEL_RATIO);
  const width = canvas.width / scale;
  const height = canvas.height / scale;
  const frame = { left: x - width / 2, top: y - height / 2, width, height };
  return (
    <View aria-hidden style={[styles.image, frame, { transform: [{ scale }] }]}>
      <Svg width={width} height={height} viewBox={`0 0 ${canvas.width} ${canvas.height}`}>
        <ShapePaths shapes={baseShapes} />
        <ShapePaths shapes={contentShapes} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  image: { position: 'absolute', pointerEvents: 'none' },
});
