import { diffExpenses } from '@duru/core/edits/diff';
import { createDefaultParticipantEdits } from '@duru/core/expenses/participants';
import { createId } from '@duru/core/ids';
import { LIMITS } from '@duru/core/limits';
import { parseMoneyInput } from '@duru/core/money/money-input';
import { expenseCategorySchema, getExpenseKrw } from '@duru/core/trip/expense';
import type { Trip } from '@duru/core/trip/trip';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRates } from '../../api/use-rates';
import DateTimeField from '../../components/DateTimeField';
import FormScreen from '../../components/FormScreen';
import FormTextField from '../../components/FormTextField';
import MoneyField from '../../components/MoneyField';
import TripGate from '../../components/TripGate';
import { getDeviceDate } from '../../lib/device-date';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../store/toast-store';
import { useEditTrip } from '../../store/trip-hooks';
import ChipField from './ChipField';
import { createExpenseFormSchema, createNewExpenseValues, toExpenseValues } from './expense-form';
import SplitField from './SplitField';
import { useParticipantNames } from './use-participant-names';

const SPENDING_CATEGORIES = expenseCategorySchema.exclude(['repayment']).options;

function ExpenseForm({ trip, expenseId }: { trip: Trip; expenseId?: string }) {
  const { t } = useTranslation(['expenses', 'common']);
  const editTrip = useEditTrip(trip.id);
  const getParticipantName = useParticipantNames(trip);
  const [isSaved, setIsSaved] = useState(false);
  const expense = trip.expenses.find(({ id }) => id === expenseId);
  const [initialExpense] = useState(expense);
  const [initialValues] = useState(() =>
    expense
      ? toExpenseValues(trip, expense)
      : createNewExpenseValues(trip, getDeviceDate(new Date())),
  );
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: zodResolver(createExpenseFormSchema(useRates(), initialExpense?.price)),
    defaultValues: initialValues,
  });
  const hasCompanions = initialValues.shares.rows.length > 1;
  const money = parseMoneyInput(useWatch({ control, name: 'price' }));
  const savedRateKrw =
    money && money.currency === initialExpense?.price.currency
      ? getExpenseKrw({ price: { ...initialExpense.price, ...money } })
      : null;

  const saveExpense = handleSubmit(
    fields => {
      // If a companion removed the expense meanwhile, saving adds it again.
      const source = expense && initialExpense ? [initialExpense] : [];
      const edits = diffExpenses(source, [{ ...fields, id: expenseId ?? createId() }]);
      setIsSaved(editTrip([...createDefaultParticipantEdits(trip), ...edits]));
    },
    errors =>
      errors.shares &&
      showToast({ message: t(`form.splitInvalid.${getValues('shares.mode')}`), isError: true }),
  );

  const removal = expense && {
    label: t('form.remove'),
    onPress: () =>
      setIsSaved(editTrip([{ type: 'removeExpense', expenseId: expense.id }], t('form.removed'))),
  };

  return (
    <FormScreen
      title={t(expenseId ? 'form.editTitle' : 'add')}
      removal={removal}
      isDirty={formState.isDirty}
      isSaved={isSaved}
      onSave={saveExpense}>
      <Controller
        control={control}
        name="price"
        render={({ field, fieldState }) => (
          <MoneyField
            ref={field.ref}
            label={t('form.amount')}
            value={field.value}
            isInvalid={fieldState.invalid}
            savedKrw={savedRateKrw}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        maxLength={LIMITS.titleLength}
        invalidMessage={t('textInvalid')}
      />
      {initialValues.category !== 'repayment' && (
        <Controller
          control={control}
          name="category"
          render={({ field }) => (
            <ChipField
              label={t('form.category')}
              values={SPENDING_CATEGORIES}
              selectedValue={field.value}
              getLabel={category => t(`category.${category}`)}
              onSelect={field.onChange}
            />
          )}
        />
      )}
      {hasCompanions && (
        <>
          <Controller
            control={control}
            name="payerId"
            render={({ field }) => (
              <ChipField
                label={t('form.payer')}
                values={initialValues.shares.rows.map(row => row.participantId)}
                selectedValue={field.value}
                getLabel={getParticipantName}
                onSelect={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="shares"
            render={({ field, fieldState }) => (
              <SplitField
                value={field.value}
                price={money}
                isInvalid={fieldState.invalid}
                getParticipantName={getParticipantName}
                onChange={field.onChange}
              />
            )}
          />
        </>
      )}
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateTimeField
            mode="date"
            label={t('form.date')}
            value={field.value}
            initialValue={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  );
}

export default function EditExpenseScreen({ route: { params } }: ScreenProps<'EditExpense'>) {
  return (
    <TripGate tripId={params.tripId}>
      {trip => <ExpenseForm trip={trip} expenseId={params.expenseId} />}
    </TripGate>
  );
}
