import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme/tokens';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: colors.selected, foreground: 'onShell' },
  secondary: { background: colors.control, foreground: 'heading' },
  danger: { background: colors.dangerTint, foreground: 'danger' },
  plain: { background: 'transparent', foreground: 'accent' },
  onShell: { background: colors.surface, foreground: 'heading' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
}

export default function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, !isCompact && styles.full, { backgroundColor: background }, style]}
      {...props}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <Text variant={isCompact ? 'strong' : 'heading'} color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  full: { minHeight: sizes.field },
});
