import type { Point } from '@duru/core/map/projection';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { memoExceptChildren } from '../../memo-except-children';
import type { Viewport } from '../viewport';
import type { LiveCamera } from './use-live-camera';
import { useMapGestures } from './use-map-gestures';

interface MapGestureAreaProps {
  liveCamera: LiveCamera;
  viewport: Viewport;
  backgroundColor: string;
  onTap: (offset: Point) => void;
  children: ReactNode;
}

/** Takes the map's gestures, and centres `children` on the part that nothing covers. */
function MapGestureArea({
  liveCamera,
  viewport,
  backgroundColor,
  onTap,
  children,
}: MapGestureAreaProps) {
  const gesture = useMapGestures(liveCamera, viewport.center, onTap);
  const centerOffset = Math.round(viewport.center.y - viewport.height / 2);
  const centeringStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(centerOffset) }],
  }));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.area, { backgroundColor }]}>
        <Animated.View style={[StyleSheet.absoluteFill, centeringStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

export default memoExceptChildren(MapGestureArea);

const styles = StyleSheet.create({
  area: { flex: 1 },
});
