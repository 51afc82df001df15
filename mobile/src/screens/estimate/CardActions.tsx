import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Row from '../../components/Row';
import { colors, spacing } from '../../theme/tokens';

interface CardActionsProps {
  children: ReactNode;
}

/** The last row of a card. */
export default function CardActions({ children }: CardActionsProps) {
  return (
    <Row wraps style={styles.actions}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: {
    justifyContent: 'space-between',
    rowGap: spacing.none,
    marginBottom: -spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
