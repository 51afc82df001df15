import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, radii, spacing } from '../theme/tokens';
import Text from './Text';
import Touchable from './Touchable';

interface SegmentedControlProps<Value extends string> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" style={styles.track}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(value)}>
            <Text
              variant="strong"
              color={isSelected ? 'onShell' : 'body'}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              adjustsFontSizeToFit>
              {getLabel(value)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.hairline },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.selected },
});
