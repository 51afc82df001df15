import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, radii, shadows, sizes, spacing } from '../theme/tokens';
import Icon, { type IconName } from './Icon';
import Row from './Row';
import Text from './Text';

interface TitlePillProps {
  title: string;
  subtitle?: string;
  subtitleIcon?: IconName;
}

/** The title in a map screen's floating header. */
export default function TitlePill({ title, subtitle, subtitleIcon }: TitlePillProps) {
  return (
    <View style={styles.pill}>
      <Text
        variant="strong"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {title}
      </Text>
      {subtitle ? (
        <Row gap="xs">
          {subtitleIcon && <Icon name={subtitleIcon} size={14} color="secondary" />}
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            grows>
            {subtitle}
          </Text>
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    minHeight: sizes.searchPill,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
