import { sumBy } from '../collections';
import { getExpenseKrw, type Expense } from '../trip/expense';
import type { TripContent } from '../trip/trip';
import { hasExpenses } from './participants';
import { splitExpense } from './split';

export interface Balance {
  participantId: string;
  /** Positive for a creditor and negative for a debtor. */
  balanceKrw: number;
}

/** Includes a removed participant for as long as an expense refers to them. */
export function computeBalances({
  participants,
  expenses,
}: Pick<TripContent, 'participants' | 'expenses'>): Balance[] {
  const shares = expenses.flatMap(splitExpense);
  return participants
    .filter(({ id, isRemoved }) => !isRemoved || hasExpenses(expenses, id))
    .map(({ id }) => ({
      participantId: id,
      balanceKrw:
        sumBy(expenses, expense => (expense.payerId === id ? getExpenseKrw(expense) : 0)) -
        sumBy(shares, share => (share.participantId === id ? share.amountKrw : 0)),
    }));
}

export function sumSpendingKrw(expenses: readonly Expense[]): number {
  return sumBy(expenses, expense =>
    expense.category === 'repayment' ? 0 : getExpenseKrw(expense),
  );
}
