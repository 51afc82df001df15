import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, radii, spring } from '../../theme/tokens';

const COLLAPSE_MS = 200;

interface ExpandingCardProps {
  /** The card to grow from. Without one it opens at once, and going back leaves the screen. */
  cardFrame: LayoutRectangle | undefined;
  onCollapsed: () => void;
  children: ReactNode;
}

/** Grows from a card to cover the screen. Going back shrinks it into the card again. */
export default function ExpandingCard({ cardFrame, onCollapsed, children }: ExpandingCardProps) {
  const { width, height } = useSafeAreaFrame();
  const origin = cardFrame ?? { x: 0, y: 0, width, height };
  const progress = useSharedValue(cardFrame ? 0 : 1);

  useEffect(() => {
    progress.set(withSpring(1, { ...spring, overshootClamping: true }));
  }, [progress]);

  usePreventRemove(cardFrame !== undefined, () => {
    progress.set(
      withTiming(0, { duration: COLLAPSE_MS }, () => {
        'worklet';
        scheduleOnRN(onCollapsed);
      }),
    );
  });

  const frameStyle = useAnimatedStyle(() => {
    const remaining = 1 - progress.get();
    return {
      left: origin.x * remaining,
      top: origin.y * remaining,
      width: width + (origin.width - width) * remaining,
      height: height + (origin.height - height) * remaining,
      borderRadius: radii.card * remaining,
    };
  });

  return (
    <Animated.View style={[styles.frame, frameStyle]}>
      {/* The content has its final size throughout, so that its text does not reflow. */}
      <View style={{ width, height }}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.surface },
});
