import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../theme/tokens';
import Column from './Column';
import Row from './Row';
import Text from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label, box and message that every form input shares. */
export default function Field({ label, hint, error, children }: FieldProps) {
  return (
    <Column gap="xs">
      <Text variant="strong">{label}</Text>
      <Row gap="none" style={[styles.box, Boolean(error) && styles.invalid]}>
        {children}
      </Row>
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderWidth: 2, borderColor: colors.danger },
});
