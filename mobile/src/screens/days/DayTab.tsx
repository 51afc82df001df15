import { createContext, memo, use } from 'react';
import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme/tokens';

export const MAX_TAB_FONT_SCALE = 1.4;

/** A day number, or the list of items that have no day. */
export type DaySelection = number | 'unscheduled';

/** Changing it renders the tabs, but not the list that holds them. */
export const DayTabsContext = createContext<{
  selection?: DaySelection;
  /** While an item is dragged, the tab under the finger or else null. */
  hoveredTab?: DaySelection | null;
}>({});

interface DayTabProps {
  tab: DaySelection;
  /** The Unscheduled tab shows an icon instead, and only screen readers get this. */
  title: string;
  detail: string;
  width: number;
  onSelect: (tab: DaySelection) => void;
}

interface TabButtonProps extends DayTabProps {
  appearance: 'plain' | 'selected' | 'available' | 'hovered';
}

const TabButton = memo(function TabButton({
  tab,
  title,
  detail,
  width,
  appearance,
  onSelect,
}: TabButtonProps) {
  return (
    <Touchable
      role="radio"
      aria-label={`${title}, ${detail}`}
      aria-checked={appearance === 'selected'}
      style={[styles.tab, { width }, styles[appearance]]}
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
});

export default function DayTab(props: DayTabProps) {
  const { selection, hoveredTab } = use(DayTabsContext);
  const dropAppearance = props.tab === hoveredTab ? 'hovered' : 'available';
  const appearance = hoveredTab === undefined ? 'plain' : dropAppearance;
  return <TabButton {...props} appearance={props.tab === selection ? 'selected' : appearance} />;
}

const styles = StyleSheet.create({
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 2,
  },
  plain: { borderColor: colors.hairline },
  selected: { borderColor: colors.selected },
  available: { borderStyle: 'dashed', borderColor: colors.fieldBorder },
  hovered: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
