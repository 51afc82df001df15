import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import Column from './Column';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface CheckRowProps {
  label: string;
  hint?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export default function CheckRow({ label, hint, isChecked, onChange }: CheckRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      style={styles.row}
      onPress={() => onChange(!isChecked)}>
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked ? 'selected' : 'secondary'}
      />
      <Column gap="none" grows>
        <Text variant="lead" color="heading">
          {label}
        </Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
