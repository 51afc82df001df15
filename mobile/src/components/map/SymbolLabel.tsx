import { LABEL_HEIGHT, MAX_LABEL_WIDTH } from '@duru/core/map/labels';
import type { Point } from '@duru/core/map/projection';
import type { MapSymbol } from '@duru/core/map/symbols';
import { StyleSheet, Text } from 'react-native';

import { colors, fonts, mapColors, typography } from '../../theme/tokens';

const ANCHOR_POSITIONS = { start: 0, middle: MAX_LABEL_WIDTH / 2, end: MAX_LABEL_WIDTH };

/** `x` and `y` are the symbol's centre within the parent view. */
interface SymbolLabelProps extends Point {
  symbol: MapSymbol;
}

export default function SymbolLabel({
  symbol: { label, markers, isMinor },
  x,
  y,
}: SymbolLabelProps) {
  if (!label) {
    return null;
  }
  const position = {
    left: x + label.offsetX - ANCHOR_POSITIONS[label.anchor],
    top: y + label.offsetY - LABEL_HEIGHT / 2,
  };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.label,
        styles[label.anchor],
        isMinor && styles.minor,
        markers.length === 0 && styles.muted,
        position,
      ]}>
      {label.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    ...typography.label,
    position: 'absolute',
    width: MAX_LABEL_WIDTH,
    color: colors.onShell,
    textShadowColor: mapColors.water,
    textShadowRadius: 3,
    pointerEvents: 'none',
  },
  minor: { fontFamily: fonts.regular },
  muted: { color: mapColors.annotation, textShadowRadius: 0 },
  start: { textAlign: 'left' },
  middle: { textAlign: 'center' },
  end: { textAlign: 'right' },
});
