import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme/tokens';

export const MAX_TAB_FONT_SCALE = 1.4;

/** A day number, or the list of items that have no day. */
export type DaySelection = number | 'unscheduled';

interface DayTabProps {
  tab: DaySelection;
  /** The Unscheduled tab shows an icon instead, and only screen readers get this. */
  title: string;
  detail: string;
  width: number;
  isSelected: boolean;
  /** While an item is dragged: `hovered` under the finger, and `available` elsewhere. */
  dropState?: 'available' | 'hovered';
  onSelect: (tab: DaySelection) => void;
}

function DayTab({ tab, title, detail, width, isSelected, dropState, onSelect }: DayTabProps) {
  return (
    <Touchable
      role="radio"
      aria-label={`${title}, ${detail}`}
      aria-checked={isSelected}
      style={[styles.tab, { width }, isSelected ? styles.selected : dropState && styles[dropState]]}
      onPress={() => onSelect(tab)}>
      {tab === 'unscheduled' ? (
        <Icon name="file-tray-outline" size={18} />
      ) : (
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}>
          {title}
        </Text>
      )}
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}>
        {detail}
      </Text>
    </Touchable>
  );
}

export default memo(DayTab);

const styles = StyleSheet.create({
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.hairline,
  },
  selected: { borderColor: colors.selected },
  available: { borderStyle: 'dashed', borderColor: colors.fieldBorder },
  hovered: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
