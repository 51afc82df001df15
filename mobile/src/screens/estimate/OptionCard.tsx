import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useInstantValue } from '../../lib/use-instant-value';
import { spacing } from '../../theme/tokens';
import CardActions from './CardActions';

interface OptionCardProps {
  testID: string;
  isSelected: boolean;
  onSelect: () => void;
  actions: ReactNode;
  children: ReactNode;
}

/** A radio button above a row of the option's own actions. */
export default function OptionCard({
  testID,
  isSelected,
  onSelect,
  actions,
  children,
}: OptionCardProps) {
  const [isChecked, setIsChecked] = useInstantValue(isSelected, onSelect);
  return (
    <Card testID={testID} isSelected={isChecked}>
      <Touchable
        role="radio"
        aria-checked={isChecked}
        style={styles.radio}
        onPress={() => setIsChecked(true)}>
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isChecked ? 'selected' : 'secondary'}
        />
        <Column gap="sm" grows>
          {children}
        </Column>
      </Touchable>
      <CardActions>{actions}</CardActions>
    </Card>
  );
}

const styles = StyleSheet.create({
  radio: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
});
