import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '../theme/tokens';
import Touchable from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one control, so it must then contain no other. */
  onPress?: () => void;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export default function Card({ children, onPress, isSelected, style, testID }: CardProps) {
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  if (!onPress) {
    return (
      <View testID={testID} style={cardStyle}>
        {children}
      </View>
    );
  }
  return (
    <Touchable
      testID={testID}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={cardStyle}
      onPress={onPress}>
      {children}
    </Touchable>
  );
}

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg - BORDER_WIDTH,
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.selected },
});
