import { expect, test } from 'vitest';

import { priceEurailPass, priceSwissPass } from './pass-prices';

const rates = { EUR: 1000, CHF: 1000 };

test.each([
  ['a youth', [27], 200],
  ['an adult', [28], 300],
  ['a senior', [60], 270],
  ['an adult with two free children and an infant', [40, 11, 4, 3], 300],
  ['an adult whose third child pays the youth price', [40, 11, 8, 5], 500],
  ['a youth, who takes no free child', [25, 8], 400],
])('prices a Eurail pass for %s', (_name, ages, expectedEur) => {
  const row = { adultEur: 300, youthEur: 200, seniorEur: 270 };

  expect(priceEurailPass(row, { ages, rates }).priceKrw).toBe(expectedEur * rates.EUR);
});

test.each([
  ['a youth', [24], 200],
  ['a senior, who has no discount', [70], 300],
  ['a parent with free children', [40, 15, 9, 6], 300],
  ['a child without a parent', [15], 150],
])('prices a Swiss Travel Pass for %s', (_name, ages, expectedChf) => {
  const row = { kind: 'consecutive', days: 4, adultChf: 300, youthChf: 200 };

  expect(priceSwissPass(row, { ages, rates }).priceKrw).toBe(expectedChf * rates.CHF);
});
