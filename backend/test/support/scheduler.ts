import type { ScheduleRequest } from '@duru/core/api/scheduling';
import { createEdit, type EditDraft } from '@duru/core/edits/edit';
import { applyEdits } from '@duru/core/edits/reducer';
import { createTripContent, type NewTrip } from '@duru/core/trip/new-trip';
import type { TripContent } from '@duru/core/trip/trip';

import { loadCatalogue } from '../../src/catalogue/load-catalogue';
import { IntercityRouter } from '../../src/legs/intercity-router';
import { planCity } from '../../src/scheduling/city/plan-city';
import { planSchedule } from '../../src/scheduling/plan-schedule';
import planCities from '../../src/scheduling/scheduling.worker';
import { readBundledNetwork } from '../../src/transit/bundled-network';
import type { TransitNetwork } from '../../src/transit/network';
import { parseRoute } from './estimates';

// Runs the scheduler on the bundled catalogue, without a server or a worker thread.

export const catalogue = loadCatalogue();

const intercityRouter = new IntercityRouter(catalogue.tables.connections);
const editContext = {
  now: new Date('2026-12-01T00:00:00Z'),
  findCity: (cityId: string) => catalogue.findCity(cityId),
};
const networks = new Map<string, TransitNetwork>();

export function findNetwork(cityId: string): TransitNetwork | null {
  if (catalogue.getCity(cityId).hasTransit && !networks.has(cityId)) {
    networks.set(cityId, readBundledNetwork(cityId));
  }
  return networks.get(cityId) ?? null;
}

/** `route` looks like `paris:3 rome:2`. The default start date is a Monday. */
export function createTrip(route: string, fields: Partial<NewTrip> = {}): TripContent {
  const stops = parseRoute(route);
  return createTripContent(
    { title: 'Trip', startDate: '2027-05-03', stops, ...fields },
    editContext,
  );
}

export function editTrip(trip: TripContent, drafts: EditDraft[]): TripContent {
  const result = applyEdits(trip, drafts.map(createEdit), editContext);
  if (result.rejections.length > 0) {
    throw new Error(`edits were rejected: ${JSON.stringify(result.rejections)}`);
  }
  return result.trip;
}

/** Returns `trip` with the planned schedule, and the plan's `unplacedPlaceIds`. */
export async function planTrip(
  trip: TripContent,
  request: ScheduleRequest = {},
  iterationCount?: number,
) {
  const plan = await planSchedule(
    {
      catalogue,
      intercityRouter,
      findNetwork: async cityId => findNetwork(cityId),
      planCities: async tasks =>
        iterationCount ? tasks.map(task => planCity(task, iterationCount)) : planCities(tasks),
    },
    trip,
    request,
  );
  return { ...trip, ...plan };
}
