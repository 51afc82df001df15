import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
// React Native's own ScrollView does not scroll sideways inside the drawer on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { spacing } from '../theme/tokens';

interface ChipScrollerProps {
  children: ReactNode;
}

/** A sideways row that extends through its parent's standard side padding to the screen's edges. */
export default function ChipScroller({ children }: ChipScrollerProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
