import { beforeAll, expect, it } from 'vitest';

import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
let user;

beforeAll(async () => {
  user = await server.createUser();
});

// The usual mode and centre-to-centre hours of well-known journeys, model-written.
it.each([
  ['london', 'paris', 'train', 2.3],
  ['london', 'amsterdam', 'train', 4],
  ['london', 'edinburgh', 'train', 4.4],
  ['paris', 'amsterdam', 'train', 3.3],
  ['paris', 'brussels', 'train', 1.4],
  ['paris', 'interlaken', 'train', 5.5],
  ['paris', 'zurich', 'train', 4.1],
  ['paris', 'nice', 'train', 5.8],
  ['paris', 'munich', 'train', 5.7],
  ['paris', 'rome', 'flight', 5],
  ['paris', 'prague', 'flight', 4.7],
  ['paris', 'venice', 'flight', 4.7],
  ['lucerne', 'interlaken', 'train', 1.8],
  ['interlaken', 'milan', 'train', 3.3],
  ['interlaken', 'venice', 'train', 6.2],
  ['grindelwald', 'florence', 'train', 6.5],
  ['rome', 'florence', 'train', 1.6],
  ['venice', 'rome', 'train', 4],
  ['florence', 'cinque-terre', 'train', 2.6],
  ['barcelona', 'madrid', 'train', 2.7],
  ['granada', 'seville', 'train', 2.6],
  ['ronda', 'seville', 'bus', 2.2],
  ['madrid', 'lisbon', 'flight', 4.3],
  ['madrid', 'porto', 'flight', 4.3],
  ['lisbon', 'porto', 'train', 2.9],
  ['amsterdam', 'berlin', 'train', 5.9],
  ['berlin', 'prague', 'train', 4.2],
  ['prague', 'vienna', 'train', 4],
  ['prague', 'budapest', 'train', 6.7],
  ['cesky-krumlov', 'hallstatt', 'bus', 3],
  ['salzburg', 'hallstatt', 'bus', 2.4],
  ['vienna', 'budapest', 'train', 2.6],
  ['vienna', 'venice', 'train', 7.2],
  ['budapest', 'zagreb', 'bus', 4.7],
  ['zagreb', 'plitvice', 'bus', 2.3],
  ['split', 'dubrovnik', 'bus', 4.2],
  ['athens', 'santorini', 'flight', 3.8],
  ['helsinki', 'tallinn', 'ferry', 2],
  ['copenhagen', 'stockholm', 'train', 5.3],
  ['stockholm', 'helsinki', 'flight', 4],
  ['zagreb', 'split', 'bus', 5],
  ['oslo', 'bergen', 'train', 6.8],
  ['munich', 'prague', 'bus', 4.8],
  ['prague', 'cesky-krumlov', 'bus', 2.9],
  ['barcelona', 'granada', 'flight', 4.5],
  ['granada', 'ronda', 'train', 2.6],
  ['interlaken', 'zermatt', 'train', 2.3],
  ['zurich', 'zermatt', 'train', 3.2],
])('goes from %s to %s by %s in about %d hours', async (from, to, expectedMode, expectedHours) => {
  const { body } = await user.get(`/v1/legs?from=${from}&to=${to}`);

  expect(body.mode).toBe(expectedMode);
  expect(Math.abs(body.durationMin / 60 / expectedHours - 1)).toBeLessThan(0.2);
});

it.each([
  ['from=paris&to=paris', 400],
  ['from=paris', 400],
  ['from=paris&to=atlantis', 404],
])('answers %s with %d', async (query, expectedStatus) => {
  expect((await user.get(`/v1/legs?${query}`)).status).toBe(expectedStatus);
});
