import { paceSchema } from '@duru/core/api/scheduling';
import { getOpeningIntervals } from '@duru/core/catalogue/opening-hours';
import { getCityIdOfPlace } from '@duru/core/catalogue/place';
import { groupBy, listAdjacentPairs } from '@duru/core/collections';
import { parseClockTime } from '@duru/core/time/clock-time';
import { addDays } from '@duru/core/time/dates';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import { tripTypeSchema, type TripContent } from '@duru/core/trip/trip';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { findDirections } from '../src/transit/router';
import { catalogue, createTrip, findNetwork, planTrip } from './support/scheduler';

/** Feasibility holds after any number of iterations, so a short search keeps this test fast. */
const ITERATION_COUNT = 15;

const scenarioArbitrary = fc.record({
  nights: fc.integer({ min: 2, max: 4 }),
  startDate: fc.nat(364).map(dayCount => addDays('2027-01-01', dayCount)),
  tripType: fc.constantFrom(...tripTypeSchema.options),
  preferences: fc.record(
    {
      pace: fc.constantFrom(...paceSchema.options),
      hasLessWalking: fc.boolean(),
      startTime: fc.constantFrom('07:00', '10:07', '11:30'),
    },
    { requiredKeys: [] },
  ),
});

const getStartMin = (item: ScheduleItem) => parseClockTime(item.startTime);
const getEndMin = (item: ScheduleItem) => getStartMin(item) + item.durationMin;

function listClosedVisits({ schedule, startDate }: TripContent): ScheduleItem[] {
  return schedule.filter(item => {
    const date = addDays(startDate, item.day - 1);
    const intervals = item.placeId && getOpeningIntervals(catalogue.findPlace(item.placeId), date);
    return intervals?.every(
      ({ open, close }) => getStartMin(item) < open || getEndMin(item) > close,
    );
  });
}

/** Overlaps are included, since a travel time is never negative. */
function listRushedPairs({ schedule }: TripContent): ScheduleItem[][] {
  return [...groupBy(schedule, item => item.day).values()].flatMap(items => {
    const network = findNetwork(getCityIdOfPlace(items.find(item => item.placeId).placeId));
    return listAdjacentPairs(items).filter(
      ([from, to]) =>
        getEndMin(from) + findDirections(network, from, to).durationMin > getStartMin(to),
    );
  });
}

const cities = catalogue.tables.cities.filter(city => city.hasGuide);
const scenarios = fc
  .sample(scenarioArbitrary, { numRuns: cities.length, seed: 1, unbiased: true })
  .map((scenario, index) => ({ ...scenario, city: cities[index] }));

it.each([...groupBy(scenarios, ({ city }) => city.country)])(
  'plans feasible days in every city of %s',
  async (_country, countryScenarios) => {
    for (const { city, nights, preferences, ...fields } of countryScenarios) {
      const emptyTrip = createTrip(`${city.id}:${nights}`, fields);
      const trip = await planTrip(emptyTrip, { preferences }, ITERATION_COUNT);
      const label = JSON.stringify({ cityId: city.id, nights, preferences, ...fields });
      const placeIds = trip.schedule.flatMap(item => item.placeId ?? []);

      expect(placeIds, label).not.toEqual([]);
      expect(placeIds, label).toEqual([...new Set(placeIds)]);
      expect(listClosedVisits(trip), label).toEqual([]);
      expect(listRushedPairs(trip), label).toEqual([]);
    }
  },
);
