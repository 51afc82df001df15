import type { Member } from '@duru/core/trip/trip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../components/Badge';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

interface MemberRowProps {
  member: Member;
  name: string;
  isSelf: boolean;
  action: ReactNode;
}

export default function MemberRow({ member, name, isSelf, action }: MemberRowProps) {
  const { t } = useTranslation('share');
  const [initial] = member.nickname?.toUpperCase() ?? '';
  const avatarColor = isSelf ? 'onShell' : 'body';
  return (
    <Row gap="md" style={styles.row}>
      <View aria-hidden style={[styles.avatar, isSelf && styles.ownAvatar]}>
        {initial ? (
          <Text variant="heading" color={avatarColor} allowFontScaling={false}>
            {initial}
          </Text>
        ) : (
          <Icon name="person" color={avatarColor} />
        )}
      </View>
      <Column gap="none" grows>
        <Row wraps>
          <Text variant="heading" style={styles.name}>
            {name}
          </Text>
          {isSelf && <Badge label={t('members.self')} />}
        </Row>
        <Text variant="caption">{t(`members.role.${member.role}`)}</Text>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  name: { flexShrink: 1 },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  ownAvatar: { backgroundColor: colors.selected },
});
