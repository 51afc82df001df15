import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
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
  return (
    <Card testID={testID} isSelected={isSelected}>
      <Touchable role="radio" aria-checked={isSelected} style={styles.radio} onPress={onSelect}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isSelected ? 'selected' : 'secondary'}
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
