import { z } from 'zod';

import { LIMITS } from '../limits';
import { amountSchema, convertToKrw, moneySchema } from '../money/money';
import { createTextSchema, dateSchema, idSchema } from '../schemas';

const MAX_RATE_KRW = 100_000;

export const participantFieldsSchema = z.object({
  /** An empty name is shown as the participant's number, in the reader's language. */
  name: createTextSchema(LIMITS.nicknameLength),
  /** Participants are never deleted, since an unsent expense on another phone may refer to them. */
  isRemoved: z.boolean(),
});

/** Someone who shares costs. They need no account. */
export const participantSchema = z.object({ id: idSchema, ...participantFieldsSchema.shape });
export type Participant = z.infer<typeof participantSchema>;

/** A `repayment` settles a debt between participants: it changes balances but is not spending. */
export const expenseCategorySchema = z.enum([
  'food',
  'transport',
  'lodging',
  'activity',
  'shopping',
  'other',
  'repayment',
]);
export type ExpenseCategory = z.infer<typeof expenseCategorySchema>;

const shareSchema = z.object({
  participantId: idSchema,
  /** In the expense's currency. Null in every share of an expense that is split equally. */
  amount: amountSchema.nullable(),
});

export const expenseFieldsSchema = z.object({
  /** An empty title is shown as the category. */
  title: createTextSchema(LIMITS.titleLength),
  category: expenseCategorySchema,
  date: dateSchema,
  /** One field, so that concurrent edits never pair an amount with another currency's rate. */
  price: moneySchema.extend({
    /** Won for one unit of `currency`, fixed when the expense was entered. */
    rate: z.number().positive().max(MAX_RATE_KRW),
    rateDate: dateSchema,
  }),
  payerId: idSchema,
  shares: z.array(shareSchema).min(1).max(LIMITS.participantsPerTrip),
});

export const expenseSchema = z.object({ id: idSchema, ...expenseFieldsSchema.shape });
export type Expense = z.infer<typeof expenseSchema>;

export function getExpenseKrw({ price }: Pick<Expense, 'price'>): number {
  return convertToKrw(price, { [price.currency]: price.rate });
}
