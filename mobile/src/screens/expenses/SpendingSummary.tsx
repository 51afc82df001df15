import { sumSpendingKrw } from '@duru/core/expenses/balances';
import { convertToKrw } from '@duru/core/money/money';
import { sumBookingsKrw } from '@duru/core/trip/booking-rules';
import type { Trip } from '@duru/core/trip/trip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRates } from '../../api/use-rates';
import Button from '../../components/Button';
import Column from '../../components/Column';
import MoneySheet from '../../components/MoneySheet';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { useEditTrip } from '../../store/trip-hooks';

interface SpendingSummaryProps {
  trip: Trip;
}

export default function SpendingSummary({ trip }: SpendingSummaryProps) {
  const { t } = useTranslation('expenses');
  const { formatKrw } = useLocale();
  const { rates } = useRates();
  const editTrip = useEditTrip(trip.id);
  const [isEditing, setIsEditing] = useState(false);
  const { budgetKrw } = trip;
  const spentKrw = sumSpendingKrw(trip.expenses);
  const bookedKrw = sumBookingsKrw(
    trip.bookings.filter(booking => booking.status === 'booked'),
    rates,
  );
  const isOverBudget = budgetKrw !== null && spentKrw > budgetKrw;

  function saveBudget(amountKrw: number | null) {
    editTrip([{ type: 'updateTrip', changes: { budgetKrw: amountKrw } }]);
    setIsEditing(false);
  }

  return (
    <Column gap="sm">
      <Row wraps style={styles.header}>
        <Column gap="none" style={styles.total}>
          <Text variant="label">{t('spent')}</Text>
          <Text variant="display" testID="spent-total">
            {formatKrw(spentKrw)}
          </Text>
        </Column>
        <Button
          variant="secondary"
          isCompact
          label={t(budgetKrw ? 'budget.edit' : 'budget.set')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {budgetKrw ? (
        <>
          <ProgressBar
            color={isOverBudget ? 'warning' : 'selected'}
            fraction={Math.min(1, spentKrw / budgetKrw)}
          />
          <Text color={isOverBudget ? 'warning' : 'body'}>
            {t(isOverBudget ? 'budget.over' : 'budget.left', {
              budget: formatKrw(budgetKrw),
              amount: formatKrw(Math.abs(budgetKrw - spentKrw)),
            })}
          </Text>
        </>
      ) : null}
      {bookedKrw > 0 && (
        <Text variant="caption">{t('bookingsExcluded', { amount: formatKrw(bookedKrw) })}</Text>
      )}
      {isEditing && (
        <MoneySheet
          title={t('budget.title')}
          label={t('budget.label')}
          initialKrw={budgetKrw}
          onSave={money => saveBudget(convertToKrw(money, rates))}
          onClose={() => setIsEditing(false)}>
          {budgetKrw !== null && (
            <Button variant="plain" label={t('budget.clear')} onPress={() => saveBudget(null)} />
          )}
        </MoneySheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  total: { flexShrink: 1 },
});
