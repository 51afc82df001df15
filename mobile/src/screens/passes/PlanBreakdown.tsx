import type { PassAdvice, PassPlan } from '@duru/core/api/passes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { colors } from '../../theme/tokens';
import AmountRow from './AmountRow';
import RideRow from './RideRow';
import { usePassLabels } from './use-pass-labels';

interface PlanBreakdownProps {
  advice: PassAdvice;
  /** Null for tickets alone. */
  plan: PassPlan | null;
}

/** Everything that the party pays under `plan`. The amounts on the right add up to the total. */
export default function PlanBreakdown({ advice, plan }: PlanBreakdownProps) {
  const { t } = useTranslation('passes');
  const { formatKrw } = useLocale();
  const { formatTravelDate, formatValidity } = usePassLabels();
  return (
    <Column gap="lg">
      {plan?.passes.map(pass => (
        <Row key={pass.id} gap="md">
          <Icon name="card" />
          <SplitRow grows trailing={<Text variant="strong">{formatKrw(pass.priceKrw)}</Text>}>
            <Text variant="strong">{t(`family.${pass.family}`)}</Text>
            <Text variant="caption">{formatValidity(pass)}</Text>
            <Text variant="caption">
              {t('useOn', {
                dates: pass.usedDates.map(date => formatTravelDate(date, advice)).join(', '),
              })}
            </Text>
          </SplitRow>
        </Row>
      ))}
      {advice.rides.map(ride => (
        <RideRow
          key={ride.id}
          ride={ride}
          dateLabel={formatTravelDate(ride.date, advice)}
          passUse={plan?.uses.find(({ rideId }) => rideId === ride.id)}
        />
      ))}
      <View style={styles.divider} />
      <AmountRow
        variant="subtitle"
        label={t('total')}
        amountKrw={advice.ticketsKrw - (plan?.netSavingKrw ?? 0)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.border },
});
