import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes } from '../theme/tokens';
import Icon, { type IconName } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** `floating` is for use over the map. */
  variant?: 'plain' | 'filled' | 'floating';
}

export default function IconButton({
  icon,
  label,
  variant = 'plain',
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
      {...props}>
      <Icon name={icon} size={22} color={variant === 'filled' ? 'onShell' : 'heading'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  filled: { backgroundColor: colors.selected },
  floating: {
    width: sizes.searchPill,
    height: sizes.searchPill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
