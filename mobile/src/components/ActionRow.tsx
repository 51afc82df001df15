import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../theme/tokens';
import Badge, { type BadgeProps } from './Badge';
import Icon, { type IconName } from './Icon';
import SplitRow from './SplitRow';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

interface ActionRowProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  title: string;
  subtitle?: string;
  badge?: BadgeProps;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export default function ActionRow({
  icon,
  title,
  subtitle,
  badge,
  trailing,
  isDestructive,
  ...props
}: ActionRowProps) {
  const color = isDestructive ? 'danger' : 'heading';
  return (
    <Touchable style={styles.row} {...props}>
      <Icon name={icon} size={22} color={color} />
      <SplitRow grows trailing={badge && <Badge {...badge} />}>
        <Text variant="heading" color={color}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </SplitRow>
      {trailing ?? <Icon name="chevron-forward" size={18} color="secondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.hairline,
  },
});
