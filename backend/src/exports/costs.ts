import type { Language } from '@duru/core/language';
import { getLocalDate } from '@duru/core/time/zoned-time';
import { getExpenseKrw } from '@duru/core/trip/expense';
import type { TripContent } from '@duru/core/trip/trip';
import { stringify } from 'csv-stringify/sync';

import { TRIP_LABELS } from '../trip-labels';

const ENGLISH = {
  columns: {
    date: 'Date',
    kind: 'Kind',
    category: 'Category',
    title: 'Title',
    amount: 'Amount',
    currency: 'Currency',
    amountKrw: 'Cost (won)',
    payer: 'Paid by',
    sharers: 'Paid for',
    note: 'Note',
  },
  sharedCost: 'Shared cost',
  participant: (number: number) => `Traveller ${number}`,
};

const KOREAN: typeof ENGLISH = {
  columns: {
    date: '날짜',
    kind: '구분',
    category: '분류',
    title: '내용',
    amount: '금액',
    currency: '통화',
    amountKrw: '비용(원)',
    payer: '낸 사람',
    sharers: '대상',
    note: '메모',
  },
  sharedCost: '공동 경비',
  participant: number => `여행자 ${number}`,
};

const MESSAGES = { en: ENGLISH, ko: KOREAN };

function listBookingRows({ bookings }: TripContent, language: Language) {
  const labels = TRIP_LABELS[language];
  return bookings
    .filter(({ status, price, priceKrw }) => status !== 'cancelled' && (price ?? priceKrw) !== null)
    .map(({ startAt, status, type, title, price, priceKrw, note }) => ({
      date: getLocalDate(startAt),
      kind: labels.bookingStatus[status],
      category: labels.bookingType[type],
      title,
      ...(price ?? { amount: priceKrw, currency: 'KRW' }),
      amountKrw: priceKrw,
      note,
    }));
}

function listExpenseRows({ expenses, participants }: TripContent, language: Language) {
  const messages = MESSAGES[language];
  const namesById = new Map(
    participants.map(({ id, name }, index) => [id, name || messages.participant(index + 1)]),
  );
  return expenses.map(({ date, category, title, price, payerId, shares }) => ({
    date,
    kind: messages.sharedCost,
    category: TRIP_LABELS[language].expenseCategory[category],
    title,
    amount: price.amount,
    currency: price.currency,
    // A repayment is not spending, so it stays out of the column that gets summed.
    amountKrw: category === 'repayment' ? null : getExpenseKrw({ price }),
    payer: namesById.get(payerId),
    sharers: shares
      .map(
        ({ participantId, amount }) =>
          `${namesById.get(participantId)}${amount === null ? '' : ` (${amount})`}`,
      )
      .join(', '),
  }));
}

/** Without the byte order mark, Korean Excel reads the file as CP949. */
export function buildCostsCsv(trip: TripContent, language: Language): string {
  const rows = [...listBookingRows(trip, language), ...listExpenseRows(trip, language)];
  return stringify(
    rows.sort((first, second) => first.date.localeCompare(second.date)),
    {
      bom: true,
      header: true,
      columns: MESSAGES[language].columns,
      escape_formulas: true,
      record_delimiter: 'windows',
      quoted_string: true,
    },
  );
}
