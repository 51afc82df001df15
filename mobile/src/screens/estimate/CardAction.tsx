import { StyleSheet } from 'react-native';

import Icon, { type IconName } from '../../components/Icon';
import Text from '../../components/Text';
import Touchable, { type TouchableProps } from '../../components/Touchable';
import { spacing, type ColorName } from '../../theme/tokens';

interface CardActionProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  color: ColorName;
}

/** A text button that lines up with the edge of its card. */
export default function CardAction({ icon, label, color, ...props }: CardActionProps) {
  return (
    <Touchable style={styles.action} {...props}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="strong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xs },
});
