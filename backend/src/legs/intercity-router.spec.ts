import { describe, expect, test } from 'vitest';

import type { Connection } from '../catalogue/travel-rows';
import { IntercityRouter, type RoutingOptions } from './intercity-router';

function createConnection(fields: Partial<Connection>): Connection {
  return {
    from: 'oslo',
    to: 'bergen',
    mode: 'train',
    operator: 'operator',
    minutes: 410,
    changes: 0,
    advanceFare: 50,
    walkUpFare: 100,
    currency: 'EUR',
    passes: [],
    passReservationEur: 0,
    overnight: false,
    months: null,
    preferred: false,
    priceYear: 2026,
    source: 'model',
    ...fields,
  };
}

function createRouter(trainFields: Partial<Connection>): IntercityRouter {
  return new IntercityRouter([
    createConnection(trainFields),
    createConnection({ mode: 'flight', minutes: 55 }),
    createConnection({ from: 'bergen', to: 'stavanger', mode: 'bus', minutes: 285 }),
  ]);
}

function listModes(router: IntercityRouter, from: string, to: string, options?: RoutingOptions) {
  return router.findJourney(from, to, options)?.connections.map(({ mode }) => mode);
}

test('recommends the path with the lowest cost', () => {
  expect(listModes(createRouter({}), 'oslo', 'bergen')).toEqual(['flight']);
});

test('counts the changes within connections and between them', () => {
  const router = createRouter({ minutes: 100, changes: 2 });

  expect(router.findJourney('oslo', 'stavanger')?.changes).toBe(3);
});

describe('a preferred connection', () => {
  const router = createRouter({ preferred: true });

  test.each([
    ['oslo', 'bergen'],
    ['bergen', 'oslo'],
  ])('is recommended from %s to %s', (from, to) => {
    expect(listModes(router, from, to)).toEqual(['train']);
  });

  test('gives its duration to listDurationsMin', () => {
    expect(router.listDurationsMin('oslo', ['oslo', 'bergen'], null)).toEqual([0, 410]);
  });

  test('does not affect a path through its cities', () => {
    expect(listModes(router, 'oslo', 'stavanger')).toEqual(['flight', 'bus']);
  });

  test("does not affect another mode's profile", () => {
    expect(listModes(router, 'oslo', 'bergen', { profile: 'flight' })).toEqual(['flight']);
  });

  test('is ignored outside its months', () => {
    const seasonalRouter = createRouter({ preferred: true, months: [6, 8] });

    expect(listModes(seasonalRouter, 'oslo', 'bergen', { month: 1 })).toEqual(['flight']);
  });
});
