import { describe, expect, it } from 'vitest';

import { parseMoneyInput } from './money-input';

describe('parseMoneyInput', () => {
  it.each([
    ['1,234.50', 1234.5],
    ['1.234,50', 1234.5],
    ["1'234.50", 1234.5],
    ['1 234,50', 1234.5],
    ['12,50', 12.5],
    ['12.5', 12.5],
    ['.5', 0.5],
    ['12.', 12],
    ['1,234', 1234],
    ['1.234', 1234],
    ['1,234,567', 1_234_567],
    ['１２', 12],
    ['0', 0],
  ])('reads %s as %d', (text, amount) => {
    expect(parseMoneyInput({ text, currency: 'EUR' })).toEqual({ amount, currency: 'EUR' });
  });

  it.each([
    ['30만', 300_000],
    ['1.1만', 11_000],
    ['30만 5천', 305_000],
    ['12만3,400원', 123_400],
    ['1억 2천만', 120_000_000],
    ['만원', 10_000],
  ])('reads the Korean amount %s as %d', (text, amount) => {
    expect(parseMoneyInput({ text, currency: 'KRW' })).toEqual({ amount, currency: 'KRW' });
  });

  it.each([
    ['€12', 'EUR'],
    ['12 유로', 'EUR'],
    ['CHF 12', 'CHF'],
    ['12원', 'KRW'],
  ])('takes the currency from the text %s', (text, currency) => {
    expect(parseMoneyInput({ text, currency: 'GBP' })).toEqual({ amount: 12, currency });
  });

  it.each([
    '',
    '.',
    'free',
    '-5',
    '1e3',
    '1,23,4',
    '1,234,5',
    '0.125',
    '3만만',
    '12 apples',
    '11억',
  ])('refuses "%s"', text => {
    expect(parseMoneyInput({ text, currency: 'EUR' })).toBeNull();
  });

  it('refuses a fraction of a won', () => {
    expect(parseMoneyInput({ text: '12,50', currency: 'KRW' })).toBeNull();
  });
});
