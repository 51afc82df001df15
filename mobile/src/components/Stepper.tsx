import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii } from '../theme/tokens';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

interface StepperProps {
  /** Names the quantity for screen readers, such as "nights in Paris". */
  label: string;
  value: number;
  valueText?: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export default function Stepper({ label, value, valueText, min, max, onChange }: StepperProps) {
  const { t } = useTranslation();
  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="strong" aria-live="polite" isCentered style={styles.value}>
        {valueText ?? value}
      </Text>
      <IconButton
        icon="add"
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {
    justifyContent: 'space-between',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: { minWidth: 20 },
});
