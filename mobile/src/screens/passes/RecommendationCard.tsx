import type { PassAdvice } from '@duru/core/api/passes';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { colors } from '../../theme/tokens';
import PassNames from './PassNames';

interface RecommendationCardProps {
  advice: PassAdvice;
  travellers: number;
}

export default function RecommendationCard({ advice, travellers }: RecommendationCardProps) {
  const { t } = useTranslation(['passes', 'common']);
  const { formatKrw } = useLocale();
  const { plans, recommended, ticketsKrw } = advice;
  return (
    <Card testID="pass-recommendation" style={styles.card}>
      <Text variant="label" color="onShellMuted">
        {t('cheapest', { party: t('common:travellers', { count: travellers }) })}
      </Text>
      {recommended ? (
        <PassNames passes={recommended.passes} isOnShell />
      ) : (
        <Text variant="heading" color="onShell">
          {t('tickets')}
        </Text>
      )}
      <Column gap="none">
        <Text variant="display" color="onShell">
          {formatKrw(ticketsKrw - (recommended?.netSavingKrw ?? 0))}
        </Text>
        <Text variant="caption" color="onShellMuted">
          {t('totalScope')}
        </Text>
      </Column>
      {recommended ? (
        <Row>
          <Badge
            tone="success"
            icon="trending-down"
            label={t('belowTickets', { amount: formatKrw(recommended.netSavingKrw) })}
          />
        </Row>
      ) : (
        <Text color="onShellMuted">{t(plans.length > 0 ? 'noPassWins' : 'noPassApplies')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.shellCard, borderColor: colors.shellCard },
});
