import { getElement } from '@duru/core/collections';
import { createExpensePrice } from '@duru/core/expenses/expense-price';
import { hasExpenses, listParticipants } from '@duru/core/expenses/participants';
import { computeRemainder } from '@duru/core/expenses/split';
import { LIMITS } from '@duru/core/limits';
import { moneySchema, type DatedRates, type Money } from '@duru/core/money/money';
import { moneyInputSchema, parseMoneyInput, toMoneyInput } from '@duru/core/money/money-input';
import { listTripDays } from '@duru/core/trip/days';
import { expenseFieldsSchema, getExpenseKrw, type Expense } from '@duru/core/trip/expense';
import type { Trip } from '@duru/core/trip/trip';
import { z } from 'zod';

import { getCity } from '../../lib/cities';

export const splitModeSchema = z.enum(['equal', 'amounts']);

const valuesSchema = expenseFieldsSchema.extend({
  price: moneyInputSchema,
  /** It has a row for each participant who can be chosen. */
  shares: z.object({
    mode: splitModeSchema,
    rows: z.array(
      z.object({ participantId: z.string(), isIncluded: z.boolean(), text: z.string() }),
    ),
  }),
});
export type ExpenseFormValues = z.input<typeof valuesSchema>;
export type SplitInput = ExpenseFormValues['shares'];

/** An unreadable amount becomes NaN, so that it never sums to the price. */
function toShares({ mode, rows }: SplitInput, currency: string): Expense['shares'] {
  return rows
    .filter(row => (mode === 'equal' ? row.isIncluded : row.text.trim() !== ''))
    .map(({ participantId, text }) => ({
      participantId,
      amount: mode === 'equal' ? null : (parseMoneyInput({ text, currency })?.amount ?? NaN),
    }));
}

export function computeUnassignedAmount(split: SplitInput, { amount, currency }: Money): number {
  const amounts = toShares(split, currency).flatMap(share => share.amount ?? []);
  return split.mode === 'equal' ? 0 : computeRemainder(amount, amounts);
}

/** Its output is the fields of an expense. */
export function createExpenseFormSchema(datedRates: DatedRates, savedPrice?: Expense['price']) {
  const priceSchema = moneyInputSchema
    .transform(parseMoneyInput)
    .pipe(moneySchema)
    .transform(money => createExpensePrice(money, datedRates, savedPrice))
    .refine(price => price.amount > 0 && getExpenseKrw({ price }) <= LIMITS.priceKrw);
  return valuesSchema.extend({ price: priceSchema }).transform((values, context) => {
    const shares = toShares(values.shares, values.price.currency);
    if (shares.length === 0 || computeUnassignedAmount(values.shares, values.price) !== 0) {
      context.addIssue({ code: 'custom', path: ['shares'], message: 'must sum to the price' });
    }
    return { ...values, shares };
  });
}

/** Defaults to the currency of the day's city, and to the payer of the previous expense. */
export function createNewExpenseValues(trip: Trip, today: string): ExpenseFormValues {
  const participants = listParticipants(trip).filter(({ isRemoved }) => !isRemoved);
  const previous = trip.expenses.filter(({ category }) => category !== 'repayment').pop();
  const payer = participants.find(({ id }) => id === previous?.payerId) ?? participants[0];
  const stop = listTripDays(trip).find(({ date }) => date === today)?.stop;
  return {
    title: '',
    category: 'food',
    date: today,
    price: {
      text: '',
      currency: stop ? getCity(stop.cityId).currency : (previous?.price.currency ?? 'KRW'),
    },
    payerId: (payer ?? getElement(trip.participants, 0)).id,
    shares: {
      mode: 'equal',
      rows: participants.map(({ id }) => ({ participantId: id, isIncluded: true, text: '' })),
    },
  };
}

export function toExpenseValues(trip: Trip, expense: Expense): ExpenseFormValues {
  const { title, category, date, price, payerId, shares } = expense;
  const rows = trip.participants
    .filter(({ id, isRemoved }) => !isRemoved || hasExpenses([expense], id))
    .map(({ id }) => {
      const share = shares.find(({ participantId }) => participantId === id);
      const text = share?.amount ? toMoneyInput({ ...price, amount: share.amount }).text : '';
      return { participantId: id, isIncluded: share !== undefined, text };
    });
  const mode = shares.some(share => share.amount !== null) ? 'amounts' : 'equal';
  return { title, category, date, payerId, price: toMoneyInput(price), shares: { mode, rows } };
}
