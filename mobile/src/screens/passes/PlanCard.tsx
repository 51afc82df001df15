import type { PassPlan } from '@duru/core/api/passes';
import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import AmountRow from './AmountRow';
import PassNames from './PassNames';

interface PlanCardProps {
  plan: PassPlan;
  isRecommended: boolean;
  coversAllRailDays: boolean;
  onPress: () => void;
}

export default function PlanCard({
  plan,
  isRecommended,
  coversAllRailDays,
  onPress,
}: PlanCardProps) {
  const { t } = useTranslation('passes');
  const { formatKrw } = useLocale();
  const { savingKrw, reservationsKrw, netSavingKrw } = plan;
  const hasReservations = reservationsKrw > 0;
  // Only the last line is coloured, so a saving that reservations cancel never looks like a gain.
  const resultColor = netSavingKrw > 0 ? 'success' : 'warning';

  return (
    <Card testID={`pass-plan-${plan.id}`} onPress={onPress}>
      {(isRecommended || coversAllRailDays) && (
        <Row wraps>
          {isRecommended && <Badge tone="success" icon="checkmark" label={t('recommended')} />}
          {coversAllRailDays && <Badge label={t('allRailDays')} />}
        </Row>
      )}
      <Row>
        <Column gap="xs" grows>
          <PassNames passes={plan.passes} />
        </Column>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
      <Column gap="xs">
        <AmountRow label={t('covered')} amountKrw={plan.coveredKrw} />
        <AmountRow label={t('price')} amountKrw={plan.priceKrw} />
        <Text variant="heading" color={hasReservations ? 'heading' : resultColor}>
          {t(savingKrw >= 0 ? 'saves' : 'loses', { amount: formatKrw(Math.abs(savingKrw)) })}
        </Text>
      </Column>
      {hasReservations && (
        <Column gap="xs">
          <AmountRow label={t('reservations')} amountKrw={reservationsKrw} />
          <AmountRow
            variant="heading"
            color={resultColor}
            label={t(netSavingKrw >= 0 ? 'netSaving' : 'netLoss')}
            amountKrw={Math.abs(netSavingKrw)}
          />
        </Column>
      )}
    </Card>
  );
}
