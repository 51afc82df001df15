import type { Pack } from '@duru/core/api/packs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { getDeviceDate } from '../../lib/device-date';
import { colors } from '../../theme/tokens';

interface ActivePackCardProps {
  pack: Pack;
}

export default function ActivePackCard({ pack }: ActivePackCardProps) {
  const { t } = useTranslation(['packs', 'common']);
  const { formatDateWithYear } = useLocale();
  return (
    <Card testID="active-pack" style={styles.card}>
      <Row>
        <Text variant="subtitle" color="onShell" grows>
          {t(`common:packName.${pack.kind}`)}
        </Text>
        <Badge tone="success" icon="checkmark" label={t('activeBadge')} />
      </Row>
      <Text variant="strong" color="onShell">
        {pack.estimatesLeft === null
          ? t('content.unlimitedEstimates')
          : t('estimatesLeft', { count: pack.estimatesLeft })}
      </Text>
      <Text color="onShellMuted">
        {t('expires', { date: formatDateWithYear(getDeviceDate(new Date(pack.expiresAt))) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.shellCard, borderColor: colors.shellCard },
});
