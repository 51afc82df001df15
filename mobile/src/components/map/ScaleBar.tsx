import type { Camera } from '@duru/core/map/camera';
import { computeScaleBar } from '@duru/core/map/scale-bar';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';
import Text from '../Text';

interface ScaleBarProps {
  camera: Camera;
  bottomInset: number;
}

/** It sits beside the buttons: the native map's logo takes the other corner. */
function ScaleBar({ camera, bottomInset }: ScaleBarProps) {
  const { width, label } = computeScaleBar(camera);
  return (
    <View testID="map-scale" style={[styles.scale, { bottom: bottomInset + spacing.xs }]}>
      <Text variant="caption" color="onShellMuted" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </Text>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

export default memo(ScaleBar);

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    right: sizes.touchTarget + spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: colors.onShellMuted },
});
