import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../theme/tokens';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  height: number;
}

/** Fades one edge of a map into the black shell. */
function EdgeFade({ edge, height }: EdgeFadeProps) {
  const gradientId = useId();
  const [start, end] = edge === 'top' ? [0, 1] : [1, 0];
  return (
    <View testID={`map-fade-${edge}`} style={[styles.fade, { [edge]: 0, height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={start} y2={end}>
            <Stop offset={0.2} stopColor={colors.shell} />
            <Stop offset={1} stopColor={colors.shell} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export default memo(EdgeFade);

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
