import { expect, it } from 'vitest';

import { computeTransitCost } from './daily-costs';

const CONTEXT = { ages: [35, 4], rates: { EUR: 1000 } };
const SINGLE = { kind: 'single', price: 3, currency: 'EUR' };

it("caps a day's rides at the price of a day pass", () => {
  const dayPass = { kind: 'pass', price: 8, currency: 'EUR', validity: { unit: 'h', count: 24 } };
  expect(computeTransitCost([SINGLE, dayPass], 2, CONTEXT)).toEqual({
    lowKrw: 12_000,
    highKrw: 16_000,
  });
});

it('counts no transit cost with a free guest card', () => {
  const guestCard = { kind: 'guest_card', price: 0, currency: 'EUR' };
  expect(computeTransitCost([SINGLE, guestCard], 2, CONTEXT)).toEqual({ lowKrw: 0, highKrw: 0 });
});

it('returns null for a city without known fares', () => {
  expect(computeTransitCost([], 2, CONTEXT)).toBeNull();
});
