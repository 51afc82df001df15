import { expect, test } from 'vitest';

import { computeRideCosts } from './ride-costs';

function computeCosts(ages, discounts, passReservationEur = 0) {
  const tariff = {
    fare: { amount: 100, currency: 'EUR' },
    passReservationEur,
    hasChildFares: true,
    discounts: { eurail: 0, swiss: 0, half_fare: 0, ...discounts },
  };
  return computeRideCosts(tariff, { ages, rates: { EUR: 1000 } });
}

test("a child's ticket is half price and an infant's is free", () => {
  expect(computeCosts([40, 8, 2], {}).ticketsKrw).toBe(150_000);
});

test('a child pays the whole reservation with a pass', () => {
  expect(computeCosts([40, 8], { eurail: 1 }, 10).benefits).toEqual([
    { family: 'eurail', coveredKrw: 150_000, reservationKrw: 20_000 },
  ]);
});

test("the Half Fare Card halves a parent's fare and removes a child's", () => {
  expect(computeCosts([40, 14], { half_fare: 0.5 }).benefits).toMatchObject([
    { coveredKrw: 100_000 },
  ]);
});
