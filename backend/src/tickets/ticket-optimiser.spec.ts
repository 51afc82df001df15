import fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeBreakEven, findCheapestPlan } from './ticket-optimiser';

const SINGLE = { name: 'single', kind: 'single', price: 3, rides: 1, validity: null };

function createPass(price, count, unit) {
  return { name: 'pass', kind: 'pass', price, rides: null, validity: { count, unit } };
}

/** Each element of `hoursByDay` lists the hours of one day's rides. */
function createRides(hoursByDay, firstWeekdayIndex = 0) {
  const timesMin = hoursByDay.flatMap((hours, day) => hours.map(hour => (day * 24 + hour) * 60));
  return { timesMin, firstWeekdayIndex };
}

function listPurchases(tickets, rides) {
  return findCheapestPlan([SINGLE, ...tickets], rides).purchases.map(({ ticket }) => ticket.name);
}

const OVERNIGHT_RIDES = createRides([
  [15, 20],
  [9, 12],
]);

test('a 24-hour ticket covers an evening and the next morning', () => {
  expect(listPurchases([createPass(8, 24, 'h')], OVERNIGHT_RIDES)).toEqual(['pass']);
});

test('a calendar-day ticket ends at midnight', () => {
  expect(listPurchases([createPass(8, 1, 'd')], OVERNIGHT_RIDES)).not.toContain('pass');
});

test.each([
  ['Saturday and Sunday', true, 5],
  ['Sunday and Monday', false, 6],
  ['unknown dates', false, null],
])('a Monday-to-Sunday pass over %s is bought: %s', (_days, expected, firstWeekdayIndex) => {
  const rides = { ...OVERNIGHT_RIDES, firstWeekdayIndex };
  expect(listPurchases([createPass(8, 1, 'week')], rides).includes('pass')).toBe(expected);
});

test("a bundle's remaining rides outlast a pass", () => {
  const bundle = { name: 'bundle', kind: 'bundle', price: 4, rides: 2, validity: null };
  const rides = createRides([[18], [9, 11, 13, 15, 17], [9]]);
  expect(listPurchases([bundle, createPass(6, 1, 'd')], rides)).toEqual(['bundle', 'pass']);
});

test('singles win a tie with a pass', () => {
  expect(listPurchases([createPass(12, 24, 'h')], OVERNIGHT_RIDES)).not.toContain('pass');
});

test('the break-even is the first ride count at which the pass is strictly cheaper', () => {
  expect(computeBreakEven(createPass(12, 24, 'h'), SINGLE, OVERNIGHT_RIDES)).toMatchObject({
    rideCount: 5,
    plannedRideCount: 4,
  });
});

function canCoverRides({ rides, validity }, timesMin, firstWeekdayIndex) {
  if (rides) {
    return timesMin.length <= rides;
  }
  const [firstDay, lastDay] = [timesMin[0], timesMin.at(-1)].map(time => Math.floor(time / 1440));
  const getWeek = day => Math.floor((firstWeekdayIndex + day) / 7);
  return {
    h: timesMin.at(-1) - timesMin[0] < validity.count * 60,
    d: lastDay - firstDay < validity.count,
    week: getWeek(firstDay) === getWeek(lastDay),
  }[validity.unit];
}

/** Tries every partition of the rides into groups that each use one ticket. */
function computeBruteForceCost(tickets, { timesMin, firstWeekdayIndex }, groups = []) {
  const [timeMin, ...laterTimesMin] = timesMin;
  if (timeMin === undefined) {
    return groups
      .map(group => tickets.filter(ticket => canCoverRides(ticket, group, firstWeekdayIndex)))
      .reduce((total, valid) => total + Math.min(...valid.map(ticket => ticket.price)), 0);
  }
  const partitions = [
    [...groups, [timeMin]],
    ...groups.map((group, index) => groups.with(index, [...group, timeMin])),
  ];
  const laterRides = { timesMin: laterTimesMin, firstWeekdayIndex };
  return Math.min(...partitions.map(next => computeBruteForceCost(tickets, laterRides, next)));
}

test('findCheapestPlan matches brute force', () => {
  const priceArbitrary = fc.integer({ min: 2, max: 14 });
  const ticketArbitrary = fc.oneof(
    fc.record({
      kind: fc.constant('bundle'),
      price: priceArbitrary,
      rides: fc.integer({ min: 2, max: 5 }),
    }),
    fc
      .tuple(priceArbitrary, fc.constantFrom([24, 'h'], [48, 'h'], [1, 'd'], [3, 'd'], [1, 'week']))
      .map(([price, validity]) => createPass(price, ...validity)),
  );
  const ridesArbitrary = fc.record({
    timesMin: fc
      .array(fc.nat(4 * 24), { maxLength: 7 })
      .map(hours => hours.map(hour => hour * 60).sort((first, second) => first - second)),
    firstWeekdayIndex: fc.nat(6),
  });
  fc.assert(
    fc.property(fc.array(ticketArbitrary, { maxLength: 4 }), ridesArbitrary, (passes, rides) => {
      const tickets = [SINGLE, ...passes];
      expect(findCheapestPlan(tickets, rides).costCents).toBe(
        100 * computeBruteForceCost(tickets, rides),
      );
    }),
    { numRuns: 500 },
  );
});
