import { expect, it } from 'vitest';

import { catalogue, createTrip, findNetwork, planTrip } from '../../test/support/scheduler';
import { IntercityRouter } from '../legs/intercity-router';
import { measureTravelMinutes } from './travel-minutes';

it('takes the intercity journey to an item in another city', async () => {
  const intercityRouter = new IntercityRouter(catalogue.tables.connections);
  const trip = await planTrip(createTrip('paris:3'), { days: [2] });
  const [{ id: placeId, lat, lon }] = catalogue.listPlaces('london');
  const schedule = [{ ...trip.schedule[0], placeId, lat, lon }];

  const minutesByDay = await measureTravelMinutes(
    { catalogue, intercityRouter, findNetwork: async cityId => findNetwork(cityId) },
    { ...trip, schedule },
  );

  const roundTripMin = 2 * intercityRouter.findJourney('paris', 'london').durationMin;
  expect(minutesByDay.get(2)).toBeGreaterThan(roundTripMin);
  expect(minutesByDay.get(2)).toBeLessThan(roundTripMin + 90);
});
