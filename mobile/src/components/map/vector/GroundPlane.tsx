import { PERSPECTIVE, type Camera } from '@duru/core/map/camera';
import { getWorldSize, type Point } from '@duru/core/map/projection';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

interface GroundPlaneProps {
  camera: SharedValue<Camera>;
  /** The world point that `children` are drawn around, at the centre of the plane. */
  origin: Point;
  drawnZoom: number;
  children: ReactNode;
}

/** Moves, scales and tilts what is already drawn to follow `camera`, on the UI thread. */
export default function GroundPlane({ camera, origin, drawnZoom, children }: GroundPlaneProps) {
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
        // A 3D transform gives the plane a compositing layer, so moving it repaints nothing.
        { perspective: PERSPECTIVE },
        { translateX: Math.round((originX - x) * worldSize) },
        { translateY: Math.round((originY - y) * worldSize) },
        { scale: 2 ** (zoom - drawnZoom) },
      ],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, tiltStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, panStyle]}>{children}</Animated.View>
    </Animated.View>
  );
}
