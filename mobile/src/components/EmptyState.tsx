import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme/tokens';
import Button from './Button';
import Column from './Column';
import Icon, { type IconName } from './Icon';
import Text from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export default function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Column style={styles.container}>
      <View style={styles.iconDisc}>
        <Icon name={icon} size={28} />
      </View>
      <Text variant="subtitle" isCentered>
        {title}
      </Text>
      {message ? <Text isCentered>{message}</Text> : null}
      {action && <Button isCompact style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.section },
  iconDisc: { padding: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.hairline },
});
