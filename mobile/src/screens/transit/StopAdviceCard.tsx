import type { StopTicketAdvice } from '@duru/core/api/tickets';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { colors, spacing } from '../../theme/tokens';
import TicketRow from './TicketRow';

interface StopAdviceCardProps {
  advice: StopTicketAdvice;
}

export default memo(function StopAdviceCard({ advice }: StopAdviceCardProps) {
  const { t } = useTranslation('transit');
  const { formatKrw, formatMoney, getCityName, getName } = useLocale();
  const { verdict, scheduledDayCount, typicalDayCount, breakEven } = advice;
  const basis = [
    t('tickets.rides', { count: advice.rideCount }),
    scheduledDayCount > 0 && t('advice.scheduledDays', { count: scheduledDayCount }),
    typicalDayCount > 0 && t('advice.typicalDays', { count: typicalDayCount }),
  ];

  const getInstruction = ({ ticket, startDays }: StopTicketAdvice['purchases'][number]) => {
    if (ticket.kind === 'pass' || ticket.kind === 'city_card') {
      return t('advice.startDays', { days: startDays.join(', ') });
    }
    return ticket.kind === 'cap' ? t('advice.automaticCap') : undefined;
  };

  return (
    <Card testID={`ticket-advice-${advice.cityId}`} style={styles.card}>
      <Column gap="xs">
        <Row wraps style={styles.spread}>
          <Text variant="subtitle">{getCityName(advice.cityId)}</Text>
          <Badge
            tone={verdict === 'singles' ? 'accent' : 'success'}
            label={t(`advice.verdict.${verdict}`, { saving: formatKrw(advice.savingKrw) })}
          />
        </Row>
        <Text variant="caption">{basis.filter(Boolean).join(' · ')}</Text>
      </Column>
      {advice.purchases.map(purchase => (
        <TicketRow
          key={purchase.ticket.name}
          ticket={purchase.ticket}
          count={purchase.count}
          instruction={getInstruction(purchase)}
        />
      ))}
      {verdict === 'buy' && (
        <Column gap="xs" style={styles.total}>
          <Row wraps style={styles.spread}>
            <Text variant="heading">{t('advice.total')}</Text>
            <Text variant="heading">{formatMoney(advice.cost)}</Text>
          </Row>
          <Text>{t('advice.singlesCost', { cost: formatMoney(advice.singlesCost) })}</Text>
        </Column>
      )}
      {breakEven && (
        <Notice
          icon="swap-horizontal"
          message={t('advice.breakEven', {
            ticket: getName(breakEven.ticket),
            count: breakEven.rideCount,
            planned: breakEven.plannedRideCount,
          })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  spread: { justifyContent: 'space-between' },
  total: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
});
