import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Column from '../../components/Column';
import Text from '../../components/Text';
import { colors, radii, spacing } from '../../theme/tokens';

interface ExchangeLayoutProps {
  /** The user's message. */
  text: string;
  children: ReactNode;
}

export default function ExchangeLayout({ text, children }: ExchangeLayoutProps) {
  return (
    <Column gap="md" style={styles.exchange}>
      <View style={styles.bubble}>
        <Text variant="lead" color="onShell" selectable>
          {text}
        </Text>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  exchange: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    borderBottomRightRadius: radii.badge,
    backgroundColor: colors.selected,
  },
});
