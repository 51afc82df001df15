import { sumSpendingKrw } from '@duru/core/expenses/balances';
import { listParticipants } from '@duru/core/expenses/participants';
import type { Expense } from '@duru/core/trip/expense';
import type { Trip } from '@duru/core/trip/trip';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import TripGate from '../../components/TripGate';
import { useLocale } from '../../i18n/use-locale';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import ExpenseRow from './ExpenseRow';
import ParticipantsSheet from './ParticipantsSheet';
import Settlement from './Settlement';
import SpendingSummary from './SpendingSummary';
import { useParticipantNames } from './use-participant-names';

const TABS = ['spending', 'settlement'] as const;

function Expenses({ trip }: { trip: Trip }) {
  const { t } = useTranslation(['expenses', 'trip']);
  const { formatDateWithWeekday, formatKrw } = useLocale();
  const navigation = useAppNavigation();
  const getParticipantName = useParticipantNames(trip);
  const [tab, setTab] = useState<(typeof TABS)[number]>('spending');
  const [isEditingParticipants, setIsEditingParticipants] = useState(false);
  const expenses = useMemo(
    () =>
      [...trip.expenses]
        .reverse()
        .sort((first, second) => Date.parse(second.date) - Date.parse(first.date)),
    [trip.expenses],
  );
  const hasCompanions = listParticipants(trip).length > 1;
  const openExpense = (expenseId?: string) =>
    navigation.navigate('EditExpense', { tripId: trip.id, expenseId });

  function describeDay(date: string) {
    const spentKrw = sumSpendingKrw(expenses.filter(expense => expense.date === date));
    return `${formatDateWithWeekday(date)} · ${formatKrw(spentKrw)}`;
  }

  function renderExpense(expense: Expense, index: number) {
    return (
      <Column gap="sm">
        {expense.date !== expenses[index - 1]?.date && (
          <Section title={describeDay(expense.date)} />
        )}
        <ExpenseRow
          expense={expense}
          showsPayer={hasCompanions}
          getParticipantName={getParticipantName}
          onPress={() => openExpense(expense.id)}
        />
      </Column>
    );
  }

  return (
    <Screen
      title={t('trip:tool.Expenses.title')}
      isScrollable={false}
      headerAction={
        <Button
          variant="plain"
          isCompact
          icon="people-outline"
          label={t('people.title')}
          onPress={() => setIsEditingParticipants(true)}
        />
      }
      footer={<Button icon="add" label={t('add')} onPress={() => openExpense()} />}>
      <ScreenList
        data={tab === 'spending' ? expenses : []}
        keyExtractor={expense => expense.id}
        renderItem={({ item, index }) => renderExpense(item, index)}
        ListHeaderComponent={
          <Column>
            <SpendingSummary trip={trip} />
            {hasCompanions && (
              <SegmentedControl
                values={TABS}
                selectedValue={tab}
                getLabel={value => t(`tab.${value}`)}
                onChange={setTab}
              />
            )}
            {tab === 'settlement' && <Settlement trip={trip} />}
          </Column>
        }
        ListEmptyComponent={
          tab === 'spending' ? (
            <EmptyState
              icon="wallet-outline"
              title={t('empty.title')}
              message={t('empty.detail')}
            />
          ) : null
        }
      />
      {isEditingParticipants && (
        <ParticipantsSheet trip={trip} onClose={() => setIsEditingParticipants(false)} />
      )}
    </Screen>
  );
}

export default function ExpensesScreen({ route }: ScreenProps<'Expenses'>) {
  return <TripGate tripId={route.params.tripId}>{trip => <Expenses trip={trip} />}</TripGate>;
}
