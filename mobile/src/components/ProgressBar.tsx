import { StyleSheet, View } from 'react-native';

import { colors, radii, type ColorName } from '../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Continues the bar in a lighter shade, to show a range. */
  upperFraction?: number;
  color?: ColorName;
}

/** Decorative: the text beside it must state the value. */
export default function ProgressBar({
  fraction,
  upperFraction = fraction,
  color = 'selected',
}: ProgressBarProps) {
  const backgroundColor = colors[color];
  return (
    <View aria-hidden style={styles.track}>
      <View style={{ width: `${fraction * 100}%`, backgroundColor }} />
      <View
        style={[styles.range, { width: `${(upperFraction - fraction) * 100}%`, backgroundColor }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  range: { opacity: 0.35 },
});
