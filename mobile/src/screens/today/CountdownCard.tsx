import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { colors, radii, spacing } from '../../theme/tokens';

interface CountdownCardProps {
  dayCount: number;
  cityId: string;
}

export default function CountdownCard({ dayCount, cityId }: CountdownCardProps) {
  const { t } = useTranslation('today');
  const { getCityName } = useLocale();
  return (
    <Row style={styles.card}>
      <Column gap="none" grows>
        <Text color="onShellMuted">{t('firstStop', { city: getCityName(cityId) })}</Text>
        <Text variant="display" color="onShell">
          {t('countdown', { count: dayCount })}
        </Text>
      </Column>
      <Icon name="airplane" size={28} color="onShell" />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.shell },
});
