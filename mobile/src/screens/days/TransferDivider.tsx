import type { TransferEntry } from '@duru/core/trip/day-rows';
import { StyleSheet, View } from 'react-native';

import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { colors, spacing } from '../../theme/tokens';

interface TransferDividerProps {
  entry: TransferEntry;
}

export default function TransferDivider({ entry }: TransferDividerProps) {
  const { getCityName } = useLocale();
  return (
    <Row style={styles.divider}>
      <View style={styles.line} />
      <Text variant="label">{`${getCityName(entry.fromCityId)} → ${getCityName(entry.toCityId)}`}</Text>
      <View style={styles.line} />
    </Row>
  );
}

const styles = StyleSheet.create({
  divider: { paddingVertical: spacing.sm },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
});
