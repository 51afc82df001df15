import { sumBy } from '@duru/core/collections';
import { addDays, countDaysBetween } from '@duru/core/time/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findBestPlan, listSinglePassPlans } from './pass-optimiser';

const FAMILIES = ['eurail', 'swiss', 'half_fare'];

const getDate = day => addDays('2027-04-30', day);

function buildRide(day, coveredKrw, { family = 'eurail', reservationKrw = 0, nights = 0 } = {}) {
  return {
    id: `${day}:${coveredKrw}`,
    date: getDate(day),
    arrivalDate: getDate(day + nights),
    benefits: [{ family, coveredKrw, reservationKrw }],
  };
}

function buildPass({ family = 'eurail', validDays = 30, travelDays = null, priceKrw = 100 } = {}) {
  return { id: family, family, validity: { count: validDays, unit: 'day' }, travelDays, priceKrw };
}

test('spends a flexi pass on the most expensive days', () => {
  const rides = [buildRide(1, 90), buildRide(2, 20), buildRide(3, 80)];

  const { passes } = findBestPlan(rides, [buildPass({ travelDays: 2 })]);

  expect(passes[0].usedDates).toEqual(['2027-05-01', '2027-05-03']);
});

test('rides on one date use one travel day', () => {
  const plan = findBestPlan([buildRide(1, 90), buildRide(1, 80)], [buildPass({ travelDays: 1 })]);

  expect(plan.coveredKrw).toBe(170);
});

test('a night train uses only its departure day', () => {
  const plan = findBestPlan([buildRide(1, 150, { nights: 1 })], [buildPass({ travelDays: 1 })]);

  expect(plan.netSavingKrw).toBe(50);
});

test('a night train must arrive within the validity', () => {
  expect(
    findBestPlan([buildRide(1, 150, { nights: 1 })], [buildPass({ validDays: 1 })]),
  ).toBeNull();
});

test('a pass whose reservations exceed its saving is not recommended', () => {
  const rides = [buildRide(1, 120, { reservationKrw: 30 })];

  expect(listSinglePassPlans(rides, [buildPass()])).toMatchObject([
    { savingKrw: 20, netSavingKrw: -10 },
  ]);
  expect(findBestPlan(rides, [buildPass()])).toBeNull();
});

test('combines passes of different families', () => {
  const rides = [buildRide(1, 150), buildRide(2, 150, { family: 'half_fare' })];

  expect(findBestPlan(rides, [buildPass(), buildPass({ family: 'half_fare' })]).id).toBe(
    'eurail+half_fare',
  );
});

function canCoverRides({ validity, travelDays }, rides) {
  const dates = rides.map(ride => ride.date).sort();
  const lastDate = rides
    .map(ride => ride.arrivalDate)
    .sort()
    .at(-1);
  return (
    countDaysBetween(dates[0], lastDate) < validity.count &&
    new Set(dates).size <= (travelDays ?? Infinity)
  );
}

/** Tries every assignment of rides to families, and buys the cheapest pass that allows each. */
function computeBruteForceSaving([ride, ...laterRides], passes, assignments = []) {
  if (ride) {
    return Math.max(
      computeBruteForceSaving(laterRides, passes, assignments),
      ...ride.benefits.map(benefit =>
        computeBruteForceSaving(laterRides, passes, [...assignments, { ...ride, ...benefit }]),
      ),
    );
  }
  return sumBy(FAMILIES, family => {
    const rides = assignments.filter(assignment => assignment.family === family);
    if (rides.length === 0) {
      return 0;
    }
    const prices = passes
      .filter(pass => pass.family === family && canCoverRides(pass, rides))
      .map(pass => pass.priceKrw);
    return sumBy(rides, use => use.coveredKrw - use.reservationKrw) - Math.min(...prices);
  });
}

const familyArbitrary = fc.constantFrom(...FAMILIES);
const benefitArbitrary = fc.record({
  family: familyArbitrary,
  coveredKrw: fc.nat(100),
  reservationKrw: fc.nat(20),
});
const ridesArbitrary = fc
  .array(
    fc.record({
      day: fc.nat(9),
      nights: fc.nat(1),
      benefits: fc.uniqueArray(benefitArbitrary, {
        selector: benefit => benefit.family,
        maxLength: 3,
      }),
    }),
    { minLength: 2, maxLength: 7 },
  )
  .map(rides =>
    rides.map(({ day, nights, benefits }, index) => ({
      ...buildRide(day, index, { nights }),
      benefits,
    })),
  );
const passesArbitrary = fc.array(
  fc
    .record({
      family: familyArbitrary,
      validDays: fc.integer({ min: 1, max: 10 }),
      travelDays: fc.constantFrom(null, 1, 2, 3),
      priceKrw: fc.nat(120),
    })
    .map(buildPass),
  { minLength: 2, maxLength: 8 },
);

test('the best plan saves exactly what brute force finds', () => {
  fc.assert(
    fc.property(ridesArbitrary, passesArbitrary, (rides, passes) => {
      expect(findBestPlan(rides, passes)?.netSavingKrw ?? 0).toBe(
        computeBruteForceSaving(rides, passes),
      );
    }),
    { numRuns: 1000 },
  );
});
