import { describe, expect, it } from 'vitest';

import {
  applyDrafts,
  buildTrip,
  editContext,
  listRejectionReasons,
} from '../../test/trip-builders';
import { sumBy } from '../collections';
import { diffTrip } from '../edits/diff';
import { createId } from '../ids';
import { copyTrip } from '../trip/copy-trip';
import { computeBalances, sumSpendingKrw } from './balances';
import { createExpensePrice } from './expense-price';
import { createDefaultParticipantEdits } from './participants';
import { splitExpense, splitMoney } from './split';
import { createRepaymentEdit, planTransfers } from './transfers';

const DATED_RATES = { date: '2027-05-01', rates: { EUR: 1500, CHF: 1600 } };

const newTrip = { ...buildTrip({ travellers: 4 }), members: [] };
const trip = applyDrafts(newTrip, ...createDefaultParticipantEdits(newTrip));
const ids = trip.participants.map(participant => participant.id);

/** The first participant pays. `amounts` has one element for each participant who shares. */
function buildAddExpense(amount, currency, amounts = [null, null, null]) {
  const price = createExpensePrice({ amount, currency }, DATED_RATES);
  const shares = amounts.map((share, index) => ({ participantId: ids[index], amount: share }));
  const fields = { title: '', category: 'food', date: '2027-05-01', payerId: ids[0] };
  return { type: 'addExpense', expense: { id: createId(), ...fields, price, shares } };
}

function listBalances(...drafts) {
  return computeBalances(applyDrafts(trip, ...drafts)).map(balance => balance.balanceKrw);
}

describe('splits', () => {
  it('gives the odd cent to the first share', () => {
    expect(splitMoney({ amount: 163.21, currency: 'EUR' }, [1, 1])).toEqual([81.61, 81.6]);
  });

  it('splits won into whole won', () => {
    expect(splitMoney({ amount: 100, currency: 'KRW' }, [1, 1, 1])).toEqual([34, 33, 33]);
  });

  it('includes the payer in an equal split', () => {
    const { expense } = buildAddExpense(100_000, 'KRW', [null, null, null, null]);
    expect(splitExpense(expense).map(share => share.amountKrw)).toEqual(Array(4).fill(25_000));
  });

  it('loses no won to rounding', () => {
    const { expense } = buildAddExpense(10.01, 'CHF');
    expect(sumBy(splitExpense(expense), share => share.amountKrw)).toBe(16_016);
  });
});

describe('balances', () => {
  it('converts each currency at its own rate', () => {
    const { expenses } = applyDrafts(
      trip,
      buildAddExpense(100, 'EUR'),
      buildAddExpense(100, 'CHF'),
    );
    expect(sumSpendingKrw(expenses)).toBe(310_000);
  });

  it('sums mixed currencies in won', () => {
    expect(listBalances(buildAddExpense(90_000, 'KRW'), buildAddExpense(100, 'EUR'))).toEqual([
      160_000, -80_000, -80_000, 0,
    ]);
  });

  it('honours a split by amount', () => {
    expect(listBalances(buildAddExpense(100_000, 'KRW', [70_000, 30_000]))).toEqual([
      30_000, -30_000, 0, 0,
    ]);
  });

  it('keeps the saved rate when an expense is edited after the rate changed', () => {
    const { price } = buildAddExpense(100, 'EUR').expense;
    const laterRates = { date: '2027-05-09', rates: { EUR: 1520 } };
    expect(createExpensePrice({ amount: 100, currency: 'EUR' }, laterRates, price)).toMatchObject({
      rate: 1500,
      rateDate: '2027-05-01',
    });
  });

  it('keeps a removed participant only when an expense refers to them', () => {
    const removals = ids.slice(2).map(participantId => ({
      type: 'updateParticipant',
      participantId,
      changes: { isRemoved: true },
    }));
    expect(listBalances(...removals, buildAddExpense(30_000, 'KRW'))).toEqual([
      20_000, -10_000, -10_000,
    ]);
  });
});

describe('transfers', () => {
  const toBalances = amounts =>
    amounts.map((balanceKrw, index) => ({ participantId: String(index), balanceKrw }));

  it('finds the zero-sum groups that a greedy settlement misses', () => {
    expect(planTransfers(toBalances([9, 8, -7, -2, -5, -3]))).toHaveLength(4);
  });

  it.each([2, 9, 14, 20])('settles %i balances exactly', count => {
    const debts = Array.from(
      { length: count - 1 },
      (_, index) => (index % 3 ? -1 : 1) * (index + 1),
    );
    const balances = toBalances([...debts, -sumBy(debts, debt => debt)]);
    const transfers = planTransfers(balances);
    const getReceivedKrw = id =>
      sumBy(
        transfers,
        ({ fromId, toId, amountKrw }) => amountKrw * (Number(toId === id) - Number(fromId === id)),
      );
    expect(balances.map(balance => getReceivedKrw(balance.participantId))).toEqual(
      balances.map(balance => balance.balanceKrw),
    );
  });

  const transfer = { fromId: ids[1], toId: ids[0], amountKrw: 5000 };
  const buildRepayment = (expenses = []) => createRepaymentEdit(transfer, expenses, '2027-05-02');

  it('clears a debt with a repayment', () => {
    expect(listBalances(buildAddExpense(10_000, 'KRW', [null, null]), buildRepayment())).toEqual([
      0, 0, 0, 0,
    ]);
  });

  it('does not count a repayment as spending', () => {
    expect(sumSpendingKrw([buildRepayment().expense])).toBe(0);
  });

  it('counts a repayment once when two phones record it', () => {
    expect(listRejectionReasons(trip, buildRepayment(), buildRepayment())).toEqual([
      'duplicate_id',
    ]);
  });

  it('accepts a later repayment of the same amount', () => {
    const first = buildRepayment();
    expect(listRejectionReasons(trip, first, buildRepayment([first.expense]))).toEqual([]);
  });
});

describe('edits', () => {
  it('stores the default participants once when two phones add them', () => {
    expect(applyDrafts(trip, ...createDefaultParticipantEdits(newTrip)).participants).toHaveLength(
      4,
    );
  });

  it.each([[[70, 20]], [[100, null]]])('rejects the shares %j of 100', amounts => {
    expect(listRejectionReasons(trip, buildAddExpense(100, 'EUR', amounts))).toEqual([
      'invalid_edit',
    ]);
  });

  it('rejects an expense of unknown participants', () => {
    expect(listRejectionReasons(newTrip, buildAddExpense(1, 'EUR'))).toEqual(['target_missing']);
  });

  it('undoes the removal of an expense', () => {
    const tripBefore = applyDrafts(trip, buildAddExpense(100, 'EUR'));
    expect(applyDrafts(trip, ...diffTrip(trip, tripBefore, editContext))).toEqual(tripBefore);
  });

  it('leaves shared costs out of a copy', () => {
    const { drafts } = copyTrip(applyDrafts(trip, buildAddExpense(1, 'EUR')), 'Copy', editContext);
    expect(drafts.map(draft => draft.type)).toEqual(['updateTrip', 'setStartDate']);
  });
});
