import { StyleSheet, View } from 'react-native';

import Text from '../../components/Text';
import { colors, COMPACT_MAX_FONT_SCALE, radii } from '../../theme/tokens';

export const STOP_NUMBER_SIZE = 24;

interface StopNumberProps {
  index: number;
}

/** Matches the stop's numbered pin on the map. */
export default function StopNumber({ index }: StopNumberProps) {
  return (
    <View style={styles.disc}>
      <Text variant="label" color="onShell" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {index + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: STOP_NUMBER_SIZE,
    height: STOP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
});
