import type { Total } from '@duru/core/estimate/total';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { colors, radii, spacing } from '../../theme/tokens';

const PARTS = [
  { key: 'flightsKrw', backgroundColor: colors.heading },
  { key: 'lodgingKrw', backgroundColor: colors.accent },
  { key: 'legsKrw', backgroundColor: colors.onShellMuted },
] as const;

interface BreakdownProps {
  total: Total;
}

export default function Breakdown({ total }: BreakdownProps) {
  const { t } = useTranslation('estimate');
  const { formatKrw } = useLocale();
  const parts = PARTS.filter(({ key }) => total[key] > 0);
  return (
    <Column gap="xs">
      <View aria-hidden style={styles.bar}>
        {parts.map(({ key, backgroundColor }) => (
          <View key={key} style={{ flex: total[key], backgroundColor }} />
        ))}
      </View>
      {parts.map(({ key, backgroundColor }) => (
        <Row key={key}>
          <View style={[styles.swatch, { backgroundColor }]} />
          <Text grows>{t(`part.${key}`)}</Text>
          <Text variant="strong">{formatKrw(total[key])}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 10,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
