import { expect, it } from 'vitest';

import { computeTotal } from './total';

const HOTEL = { nightlyKrw: 100_000, dormBedKrw: null, nights: 3 };
const PRICES = { flightKrw: 1_000_000, stays: [HOTEL], legFaresKrw: [] };

it('totals flights for each traveller and one room for two', () => {
  expect(computeTotal(PRICES, { travellers: 2 }).totalKrw).toBe(2_300_000);
});

it('rounds the room count up', () => {
  expect(computeTotal(PRICES, { travellers: 5 }).lodgingKrw).toBe(900_000);
});

it('uses the room count that the trip sets', () => {
  expect(computeTotal(PRICES, { travellers: 5, roomCount: 2 }).lodgingKrw).toBe(600_000);
});

it('prices dorm beds only where there is a dormitory', () => {
  const stays = [HOTEL, { nightlyKrw: 80_000, dormBedKrw: 30_000, nights: 1 }];

  const { lodgingKrw } = computeTotal({ ...PRICES, stays }, { travellers: 2, usesDormBeds: true });

  expect(lodgingKrw).toBe(360_000);
});

it('rounds the total to 100 won', () => {
  const { totalKrw } = computeTotal({ ...PRICES, legFaresKrw: [10_030] }, { travellers: 2 });

  expect(totalKrw).toBe(2_320_100);
});
