import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, mapColors, radii } from '../../theme/tokens';

export const USER_DOT_RADIUS = 20;

interface UserPositionDotProps {
  style?: StyleProp<ViewStyle>;
}

export default function UserPositionDot({ style }: UserPositionDotProps) {
  const { t } = useTranslation('map');
  return (
    <View accessible role="img" aria-label={t('youAreHere')} style={[styles.halo, style]}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: 2 * USER_DOT_RADIUS,
    height: 2 * USER_DOT_RADIUS,
    padding: USER_DOT_RADIUS / 2,
    borderRadius: radii.pill,
    backgroundColor: mapColors.userHalo,
    pointerEvents: 'none',
  },
  dot: {
    flex: 1,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
});
