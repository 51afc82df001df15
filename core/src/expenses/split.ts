import { getElement, sumBy } from '../collections';
import type { Money } from '../money/money';
import { getExpenseKrw, type Expense } from '../trip/expense';

const ZERO_DECIMAL_CURRENCIES = ['KRW', 'ISK'];
const CENTS_PER_UNIT = 100;

export interface Share {
  participantId: string;
  /** In the expense's currency. */
  amount: number;
  amountKrw: number;
}

/** Divides the integer `total` by `weights`, with the largest remainder method. Ties go to the first. */
function allocateByWeight(total: number, weights: readonly number[]): number[] {
  const totalWeight = sumBy(weights, weight => weight) || 1;
  const quotas = weights.map(weight => (total * weight) / totalWeight);
  const leftoverCount = total - sumBy(quotas, Math.floor);
  const roundedUpIndexes = [...quotas.keys()]
    .sort(
      (first, second) =>
        (getElement(quotas, second) % 1) - (getElement(quotas, first) % 1) || first - second,
    )
    .slice(0, leftoverCount);
  return quotas.map((quota, index) => Math.floor(quota) + Number(roundedUpIndexes.includes(index)));
}

/** Divides `money` into whole minor units that sum to it exactly. */
export function splitMoney({ amount, currency }: Money, weights: readonly number[]): number[] {
  const scale =
    ZERO_DECIMAL_CURRENCIES.includes(currency) && Number.isInteger(amount) ? 1 : CENTS_PER_UNIT;
  return allocateByWeight(Math.round(amount * scale), weights).map(
    minorUnits => minorUnits / scale,
  );
}

/** The shares sum exactly to the expense, both in its own currency and in won. */
export function splitExpense(expense: Pick<Expense, 'price' | 'shares'>): Share[] {
  const weights = expense.shares.map(share => share.amount ?? 1);
  const amounts = splitMoney(expense.price, weights);
  const amountsKrw = allocateByWeight(getExpenseKrw(expense), weights);
  return expense.shares.map(({ participantId }, index) => ({
    participantId,
    amount: getElement(amounts, index),
    amountKrw: getElement(amountsKrw, index),
  }));
}

/** What remains of `total` after `amounts`, without floating-point error. */
export function computeRemainder(total: number, amounts: readonly number[]): number {
  const toCents = (amount: number) => Math.round(amount * CENTS_PER_UNIT);
  return (toCents(total) - sumBy(amounts, toCents)) / CENTS_PER_UNIT;
}
