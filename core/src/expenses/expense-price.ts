import { getRate, type DatedRates, type Money } from '../money/money';
import type { Expense } from '../trip/expense';

/** Keeps the rate of `savedPrice` unless the currency has changed, so that balances never drift. */
export function createExpensePrice(
  money: Money,
  { rates, date }: DatedRates,
  savedPrice?: Expense['price'],
): Expense['price'] {
  return savedPrice?.currency === money.currency
    ? { ...savedPrice, amount: money.amount }
    : { ...money, rate: getRate(money.currency, rates), rateDate: date };
}
