import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../theme/tokens';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Makes the chip a radio button; pass `role="checkbox"` where several can be selected. */
  isSelected?: boolean;
}

export default function Chip({ label, icon, isSelected, ...props }: ChipProps) {
  const foreground = isSelected ? 'onShell' : 'heading';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}>
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text variant="strong" color={foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.hairline,
  },
  selected: { backgroundColor: colors.selected },
});
