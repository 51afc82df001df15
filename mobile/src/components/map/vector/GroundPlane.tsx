import { PERSPECTIVE, type Camera } from '@duru/core/map/camera';
import { getWorldSize, type Point } from '@duru/core/map/projection';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

/** Symbols are scaled with the ground, so they fade out over this range of zoom changes. */
const SYMBOL_FADE_RANGE = [0.6, 1];

interface GroundPlaneProps {
  camera: SharedValue<Camera>;
  /** The world point that `children` are drawn around, at the centre of the plane. */
  origin: Point;
  drawnZoom: number;
  symbols: ReactNode;
  children: ReactNode;
}

/** Moves, scales and tilts what is already drawn to follow `camera`, on the UI thread. */
export default function GroundPlane({
  camera,
  origin,
  drawnZoom,
  symbols,
  children,
}: GroundPlaneProps) {
  const { x: originX, y: originY } = origin;
  const pitch = useDerivedValue(() => camera.get().pitch);
  const tiltStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: PERSPECTIVE }, { rotateX: `${pitch.get()}deg` }],
  }));
  const panStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    const worldSize = getWorldSize(zoom);
    return {
      transform: [
        { translateX: Math.round((originX - x) * worldSize) },
        { translateY: Math.round((originY - y) * worldSize) },
        { scale: 2 ** (zoom - drawnZoom) },
      ],
    };
  });
  const zoomIncrease = useDerivedValue(() => camera.get().zoom - drawnZoom);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(zoomIncrease.get(), SYMBOL_FADE_RANGE, [1, 0], 'clamp'),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, tiltStyle]}>
      <Animated.View testID="map-plane" style={[StyleSheet.absoluteFill, panStyle]}>
        {children}
        <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>{symbols}</Animated.View>
      </Animated.View>
    </Animated.View>
  );
}
