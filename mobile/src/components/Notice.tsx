import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '../theme/tokens';
import Column from './Column';
import Icon, { type IconName } from './Icon';
import Row from './Row';
import Text from './Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Details or buttons, shown under the message. */
  children?: ReactNode;
}

export default function Notice({
  message,
  tone = 'neutral',
  icon = 'information-circle-outline',
  children,
}: NoticeProps) {
  const { foreground, background } = tones[tone];
  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Row style={styles.header}>
        <Icon name={icon} color={foreground} />
        <Text color={foreground} grows>
          {message}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.field },
  header: { alignItems: 'flex-start' },
});
