import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';

import { colors, radii, spacing } from '../theme/tokens';
import type { SkeletonProps } from './platform';

const PULSE: CSSAnimationProperties = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** The library's shimmer needs `absoluteFillObject`, which React Native removed, so it pulses instead. */
export default function PhoneSkeleton({ rowCount, rowHeight }: SkeletonProps) {
  const prefersReducedMotion = useReducedMotion();
  return (
    <Animated.View style={!prefersReducedMotion && PULSE}>
      <SkeletonPlaceholder speed={0} backgroundColor={colors.hairline} borderRadius={radii.card}>
        <SkeletonPlaceholder.Item gap={spacing.md}>
          {Array.from({ length: rowCount }, (_, index) => (
            <SkeletonPlaceholder.Item key={index} height={rowHeight} />
          ))}
        </SkeletonPlaceholder.Item>
      </SkeletonPlaceholder>
    </Animated.View>
  );
}
