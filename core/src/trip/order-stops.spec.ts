import { describe, expect, it } from 'vitest';

import { orderStops } from './order-stops';

// Each stop is a position on a line.
const getDistance = (from, to) => Math.abs(from - to);
const sumDistances = stops =>
  stops.slice(1).reduce((total, stop, index) => total + getDistance(stops[index], stop), 0);

describe('orderStops', () => {
  it('finds the shortest order of 20 stops', () => {
    const stops = Array.from({ length: 20 }, (_stop, index) => (index * 7) % 20);
    expect(sumDistances(orderStops(stops, getDistance))).toBe(19);
  });

  it('keeps fixed ends, also when they are the same city', () => {
    const order = orderStops([2, 9, 4, 7, 3, 2], getDistance, {
      keepsFirst: true,
      keepsLast: true,
    });
    expect([order[0], order.at(-1), sumDistances(order)]).toEqual([2, 2, 14]);
  });

  it.each([[[]], [[1]], [[3, 2, 1]]])('leaves the optimal order %j alone', stops => {
    expect(orderStops(stops, getDistance)).toEqual(stops);
  });
});
