import type { Conditions } from '@duru/core/requests/conditions';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useConditionLabels } from '../../lib/condition-labels';
import { colors, radii, spacing } from '../../theme/tokens';

interface ParsedConditionsProps {
  conditions: Conditions;
}

export default memo(function ParsedConditions({ conditions }: ParsedConditionsProps) {
  const { t } = useTranslation('home');
  const labels = useConditionLabels(conditions);
  return (
    <Row wraps role="list" aria-label={t('conditions')}>
      {labels.map(({ key, icon, label }) => (
        <Row key={key} gap="xs" role="listitem" style={styles.chip}>
          <Icon name={icon} size={14} color="onShellMuted" />
          <Text variant="strong" color="onShell">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.shellBorder,
  },
});
