import { isDeepStrictEqual } from 'node:util';

import { itemSnapshotSchema, type DayChange, type Proposal } from '@duru/core/api/assistant';
import { diffSchedule, diffStops } from '@duru/core/edits/diff';
import { createEdit } from '@duru/core/edits/edit';
import { listTripDays } from '@duru/core/trip/days';
import { newStopSchema } from '@duru/core/trip/stop';
import type { TripContent } from '@duru/core/trip/trip';

import { measureRouteMin } from './actions/journeys';
import { findDayDate } from './actions/opening-checks';
import { applyDrafts } from './actions/trip-changes';
import type { Turn } from './actions/turn';

function listSnapshots({ schedule }: TripContent, day: number) {
  return schedule.filter(item => item.day === day).map(item => itemSnapshotSchema.parse(item));
}

async function listDayChanges(
  turn: Turn,
  before: TripContent,
  after: TripContent,
): Promise<DayChange[]> {
  const changedDays = listTripDays(after)
    .map(({ day }) => day)
    .filter(day => !isDeepStrictEqual(listSnapshots(before, day), listSnapshots(after, day)));
  const travelChanges = await turn.tools.scheduling.compareTravelMinutes(
    before,
    after,
    changedDays,
  );
  return travelChanges.map(change => ({
    ...change,
    date: findDayDate(after, change.day),
    before: listSnapshots(before, change.day),
    after: listSnapshots(after, change.day),
  }));
}

/** The edits that turn `turn.trip` into `proposedTrip`, with their summary. Null when there are none. */
export async function createProposal(
  turn: Turn,
  proposedTrip: TripContent,
): Promise<Proposal | null> {
  const routeDrafts = diffStops(turn.trip.stops, proposedTrip.stops);
  // Days are compared on the new route, so that one extra night does not show every later day as changed.
  const reroutedTrip = applyDrafts(turn, turn.trip, routeDrafts);
  const drafts = [...routeDrafts, ...diffSchedule(reroutedTrip.schedule, proposedTrip.schedule)];
  if (drafts.length === 0) {
    return null;
  }
  const listStops = ({ stops }: TripContent) => stops.map(stop => newStopSchema.parse(stop));
  return {
    edits: drafts.map(createEdit),
    days: await listDayChanges(turn, reroutedTrip, proposedTrip),
    route:
      routeDrafts.length === 0
        ? null
        : {
            before: listStops(turn.trip),
            after: listStops(proposedTrip),
            travelMinBefore: measureRouteMin(turn, turn.trip.stops),
            travelMinAfter: measureRouteMin(turn, proposedTrip.stops),
          },
  };
}
