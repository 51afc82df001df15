import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '../theme/tokens';

interface RowProps extends ViewProps {
  gap?: SpacingName;
  wraps?: boolean;
}

export default function Row({ gap = 'sm', wraps, style, ...props }: RowProps) {
  return (
    <View style={[styles.row, { gap: spacing[gap] }, wraps && styles.wrapping, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
