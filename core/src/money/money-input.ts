import { z } from 'zod';

import { currencySchema } from '../schemas';
import { CURRENCIES } from './currencies';
import { amountSchema, type Money } from './money';

/** An amount as the user typed it, and the currency selected beside it. */
export interface MoneyInput {
  text: string;
  currency: string;
}

// Three digits after a separator are thousands; one or two are decimals.
const PLAIN_NUMBER = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/;
const UNIT_AROUND_AMOUNT = /^([^\d.,억만천백]*)([\d.,'’억만천백]+)(\D*)$/;

const KOREAN_MAGNITUDES: readonly (readonly [string, number])[] = [
  ['억', 100_000_000],
  ['만', 10_000],
  ['천', 1000],
  ['백', 100],
];

/** Returns NaN for text that is not a number. */
function parseDecimal(text: string): number {
  const match = GROUPED_NUMBER.exec(text) ?? PLAIN_NUMBER.exec(text);
  return match ? Number(`${match[1]?.replace(/\D/g, '')}.${match[match.length - 1] ?? ''}`) : NaN;
}

/** Reads `30만5천` as 30 × 만 + 5천. A magnitude with no multiplier, as in `만원`, counts once. */
function parseAmount(text: string, magnitudes = KOREAN_MAGNITUDES): number {
  const [magnitude, ...smallerMagnitudes] = magnitudes;
  if (!magnitude) {
    return parseDecimal(text);
  }
  const [symbol, value] = magnitude;
  const index = text.indexOf(symbol);
  if (index < 0) {
    return parseAmount(text, smallerMagnitudes);
  }
  const multiplier = parseAmount(text.slice(0, index) || '1', smallerMagnitudes);
  return (
    Math.round(multiplier * value) + parseAmount(text.slice(index + 1) || '0', smallerMagnitudes)
  );
}

function findCurrencyId(unit: string): string | undefined {
  return CURRENCIES.find(({ id, nameKo, symbols = [] }) =>
    [id.toLowerCase(), nameKo.replace(' ', ''), ...symbols].includes(unit),
  )?.id;
}

/**
 * Reads an amount as people write it: `1,234.50`, `1.234,50`, `12,50`, `30만`, `€12`.
 * A currency named in the text replaces the selected one. Returns null for anything else.
 */
export function parseMoneyInput(input: MoneyInput): Money | null {
  const text = input.text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const [, prefix = '', amountText = '', suffix = ''] = UNIT_AROUND_AMOUNT.exec(text) ?? [];
  const unit = prefix + suffix;
  const currency = unit ? findCurrencyId(unit) : input.currency;
  const amount = parseAmount(amountText);
  const hasFractionalWon = currency === 'KRW' && !Number.isInteger(amount);
  if (!currency || hasFractionalWon || !amountSchema.safeParse(amount).success) {
    return null;
  }
  return { amount, currency };
}

export function toMoneyInput({ amount, currency }: Money): MoneyInput {
  return { text: amount.toFixed(Number.isInteger(amount) ? 0 : 2), currency };
}

/** For forms. It accepts blank text, so refine it where an amount is required. */
export const moneyInputSchema = z
  .object({ text: z.string().trim(), currency: currencySchema })
  .refine(input => input.text === '' || parseMoneyInput(input) !== null, 'must be an amount');
