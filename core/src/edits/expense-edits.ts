import { sumBy } from '../collections';
import { LIMITS } from '../limits';
import { getExpenseKrw, type Expense } from '../trip/expense';
import type { TripContent } from '../trip/trip';
import type { EditPayload } from './edit';
import { assertCanAddEntity, requireEntity, updateEntity } from './entity-list';
import { EditRejectedError } from './rejection';

/** Below any currency's minor unit, and above the floating-point error of a sum of amounts. */
const AMOUNT_TOLERANCE = 0.0001;

function hasValidShares({ shares, price }: Expense): boolean {
  const amounts = shares.flatMap(share => share.amount ?? []);
  const isExactSplit =
    amounts.length === shares.length &&
    Math.abs(sumBy(amounts, amount => amount) - price.amount) < AMOUNT_TOLERANCE;
  const participantCount = new Set(shares.map(share => share.participantId)).size;
  return participantCount === shares.length && (amounts.length === 0 || isExactSplit);
}

function assertValidExpense(trip: TripContent, expense: Expense): void {
  requireEntity(trip.participants, expense.payerId);
  expense.shares.forEach(share => requireEntity(trip.participants, share.participantId));
  if (!hasValidShares(expense)) {
    const message = 'shares must have unique participantIds, and amounts that sum to price.amount';
    throw new EditRejectedError('invalid_edit', message);
  }
  if (getExpenseKrw(expense) > LIMITS.priceKrw) {
    throw new EditRejectedError('invalid_edit', `price exceeds ${LIMITS.priceKrw} KRW`);
  }
}

export function addExpense(trip: TripContent, { expense }: EditPayload<'addExpense'>): TripContent {
  assertCanAddEntity(trip.expenses, expense.id, LIMITS.expensesPerTrip);
  assertValidExpense(trip, expense);
  return { ...trip, expenses: [...trip.expenses, expense] };
}

export function updateExpense(
  trip: TripContent,
  { expenseId, changes }: EditPayload<'updateExpense'>,
): TripContent {
  const expenses = updateEntity(trip.expenses, expenseId, changes);
  assertValidExpense(trip, requireEntity(expenses, expenseId));
  return { ...trip, expenses };
}
