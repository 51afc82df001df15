import type { MapSymbol } from '@duru/core/map/symbols';
import { StyleSheet, Text, View } from 'react-native';

import { colors, mapColors, radii, typography } from '../../theme/tokens';
import Icon, { type IconName } from '../Icon';

const ICONS: Partial<Record<MapSymbol['kind'], IconName>> = {
  lodging: 'bed',
  see: 'camera',
  eat: 'restaurant',
  shop: 'bag-handle',
};

interface SymbolGlyphProps {
  symbol: MapSymbol;
}

/** A symbol's disc, with its number or icon. Its size is fixed, since the layout relies on it. */
export default function SymbolGlyph({ symbol }: SymbolGlyphProps) {
  const { kind, radius, badge, isSelected } = symbol;
  const icon = ICONS[kind];
  const isDark = isSelected || kind === 'cluster' || kind === 'lodging';
  return (
    <View
      style={[
        styles.disc,
        kind === 'cluster' && styles.cluster,
        kind === 'lodging' && styles.lodging,
        kind === 'landmark' && styles.landmark,
        kind === 'station' && styles.station,
        isSelected && styles.selected,
        { minWidth: 2 * radius, height: 2 * radius },
      ]}>
      {icon && <Icon name={icon} size={radius + 1} color={isDark ? 'onShell' : 'heading'} />}
      {!icon && badge ? (
        <Text allowFontScaling={false} style={[styles.badge, isDark && styles.badgeOnDark]}>
          {badge}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: mapColors.water,
    backgroundColor: colors.surface,
  },
  cluster: { borderColor: mapColors.dot, backgroundColor: colors.shell },
  lodging: { borderWidth: 2, borderColor: colors.surface, backgroundColor: colors.shell },
  station: { borderColor: mapColors.annotation, backgroundColor: mapColors.land },
  landmark: { borderWidth: 0, backgroundColor: mapColors.annotation },
  selected: { borderWidth: 3, borderColor: colors.surface, backgroundColor: colors.accent },
  badge: { ...typography.label, color: colors.heading },
  badgeOnDark: { color: colors.onShell },
});
