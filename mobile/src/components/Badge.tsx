import { StyleSheet } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '../theme/tokens';
import Icon, { type IconName } from './Icon';
import Row from './Row';
import Text from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export default function Badge({ label, tone = 'accent', icon }: BadgeProps) {
  const { foreground, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
});
