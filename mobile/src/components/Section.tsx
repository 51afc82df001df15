import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import Column from './Column';
import Text from './Text';

interface SectionProps {
  title: string;
  children?: ReactNode;
}

export default function Section({ title, children }: SectionProps) {
  return (
    <Column gap="sm" style={styles.section}>
      <Text variant="label" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  title: { letterSpacing: 1, textTransform: 'uppercase' },
});
