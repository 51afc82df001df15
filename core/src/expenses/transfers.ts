import { getElement } from '../collections';
import type { EditDraft } from '../edits/edit';
import { createDerivedId } from '../ids';
import type { Expense } from '../trip/expense';
import type { Balance } from './balances';

/** The exact search takes n × 2^n steps for n balances. */
const MAX_EXACT_BALANCE_COUNT = 14;

export interface Transfer {
  fromId: string;
  toId: string;
  amountKrw: number;
}

/** Partitions `balances` into the most groups that each sum to zero, by dynamic programming over subsets. */
function partitionIntoZeroSumGroups(balances: readonly Balance[]): Balance[][] {
  // Indexed by bit mask. `lastIndex` ends the subset's ordering with the most zero-sum prefixes.
  const subsets = [{ sumKrw: 0, groupCount: 0, lastIndex: -1 }];
  const fullMask = 2 ** balances.length - 1;
  for (let mask = 1; mask <= fullMask; mask++) {
    let best = { sumKrw: 0, groupCount: -1, lastIndex: -1 };
    balances.forEach(({ balanceKrw }, index) => {
      if (mask & (1 << index)) {
        const rest = getElement(subsets, mask ^ (1 << index));
        const sumKrw = rest.sumKrw + balanceKrw;
        const groupCount = rest.groupCount + Number(sumKrw === 0);
        best = groupCount > best.groupCount ? { sumKrw, groupCount, lastIndex: index } : best;
      }
    });
    subsets.push(best);
  }

  const groups: Balance[][] = [];
  let mask = fullMask;
  while (mask > 0) {
    const { sumKrw, lastIndex } = getElement(subsets, mask);
    if (sumKrw === 0) {
      groups.push([]);
    }
    getElement(groups, -1).push(getElement(balances, lastIndex));
    mask ^= 1 << lastIndex;
  }
  return groups;
}

/** The largest debtor pays the largest creditor, which settles n balances in at most n - 1 transfers. */
function settleGroup(group: readonly Balance[]): Transfer[] {
  const [debtor, ...others] = group
    .filter(balance => balance.balanceKrw !== 0)
    .sort((first, second) => first.balanceKrw - second.balanceKrw);
  const creditor = others.pop();
  if (!debtor || !creditor) {
    return [];
  }
  const amountKrw = Math.min(-debtor.balanceKrw, creditor.balanceKrw);
  return [
    { fromId: debtor.participantId, toId: creditor.participantId, amountKrw },
    ...settleGroup([
      { ...debtor, balanceKrw: debtor.balanceKrw + amountKrw },
      ...others,
      { ...creditor, balanceKrw: creditor.balanceKrw - amountKrw },
    ]),
  ];
}

/** The fewest transfers that settle `balances`, which must sum to zero. */
export function planTransfers(balances: readonly Balance[]): Transfer[] {
  const openBalances = balances.filter(balance => balance.balanceKrw !== 0);
  return openBalances.length > MAX_EXACT_BALANCE_COUNT
    ? settleGroup(openBalances)
    : partitionIntoZeroSumGroups(openBalances).flatMap(settleGroup);
}

/** The id is derived, so that the transfer counts once when both of its parties record it. */
export function createRepaymentEdit(
  { fromId, toId, amountKrw }: Transfer,
  expenses: readonly Expense[],
  date: string,
): EditDraft {
  const earlierIds = expenses
    .filter(
      ({ category, payerId, shares }) =>
        category === 'repayment' && payerId === fromId && shares[0]?.participantId === toId,
    )
    .map(expense => expense.id);
  return {
    type: 'addExpense',
    expense: {
      id: createDerivedId(['repayment', fromId, toId, amountKrw, ...earlierIds].join(':')),
      title: '',
      category: 'repayment',
      date,
      price: { amount: amountKrw, currency: 'KRW', rate: 1, rateDate: date },
      payerId: fromId,
      shares: [{ participantId: toId, amount: null }],
    },
  };
}
