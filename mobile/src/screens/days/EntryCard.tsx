import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Column from '../../components/Column';
import Icon, { type IconName } from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { colors, COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../theme/tokens';

const DISC_SIZE = 28;
/** The distance from a card's left edge to the centre of its disc. */
export const RAIL_OFFSET = spacing.md + DISC_SIZE / 2;

interface EntryCardProps {
  /** Shown when there is no `pinNumber`. */
  icon: IconName;
  pinNumber?: number | null;
  onPress?: () => void;
  /** A control beside the pressable area, such as a drag handle. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** The frame that every entry of a day shares. */
export default function EntryCard({
  icon,
  pinNumber,
  onPress,
  trailing,
  children,
}: EntryCardProps) {
  const Body = onPress ? Touchable : View;
  return (
    <Row gap="none" testID="day-entry" style={styles.card}>
      <Body style={styles.body} onPress={onPress}>
        <View style={[styles.disc, Boolean(pinNumber) && styles.numberedDisc]}>
          {pinNumber ? (
            <Text variant="label" color="onShell" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {pinNumber}
            </Text>
          ) : (
            <Icon name={icon} size={15} />
          )}
        </View>
        <Column gap="none" grows>
          {children}
        </Column>
      </Body>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.card },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  numberedDisc: { backgroundColor: colors.selected },
});
