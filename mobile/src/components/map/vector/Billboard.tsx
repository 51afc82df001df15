import { projectToOffset, type Camera } from '@duru/core/map/camera';
import type { Point } from '@duru/core/map/projection';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

export const BILLBOARD_RADIUS = 20;

interface BillboardProps {
  camera: SharedValue<Camera>;
  point: Point;
  children: ReactNode;
}

/** Keeps `children` upright and full-size over a world point of the tilted ground. */
export default function Billboard({ camera, point: { x, y }, children }: BillboardProps) {
  const positionStyle = useAnimatedStyle(() => {
    const offset = projectToOffset(camera.get(), { x, y });
    return {
      opacity: offset ? 1 : 0,
      transform: [{ translateX: offset?.x ?? 0 }, { translateY: offset?.y ?? 0 }],
    };
  });
  return <Animated.View style={[styles.billboard, positionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  billboard: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: 2 * BILLBOARD_RADIUS,
    height: 2 * BILLBOARD_RADIUS,
    margin: -BILLBOARD_RADIUS,
    pointerEvents: 'box-none',
  },
});
