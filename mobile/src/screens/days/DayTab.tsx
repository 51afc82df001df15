import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme/tokens';

interface DayTabProps {
  label: string;
  width: number;
  isSelected: boolean;
  /** While an item is dragged: `hovered` under the finger, and `available` elsewhere. */
  dropState?: 'available' | 'hovered';
  onPress: () => void;
  children: ReactNode;
}

export default function DayTab({ label, width, isSelected, dropState, ...props }: DayTabProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.tab, { width }, isSelected ? styles.selected : dropState && styles[dropState]]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.hairline,
  },
  selected: { borderColor: colors.selected },
  available: { borderStyle: 'dashed', borderColor: colors.fieldBorder },
  hovered: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
