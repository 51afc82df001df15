import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '../theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  grows?: boolean;
}

export default function Column({ gap = 'md', grows, style, ...props }: ColumnProps) {
  return <View style={[{ gap: spacing[gap] }, grows && styles.growing, style]} {...props} />;
}

const styles = StyleSheet.create({
  growing: { flex: 1 },
});
