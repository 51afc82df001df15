import { createEdit } from '@duru/core/edits/edit';
import { describe, expect, it } from 'vitest';

import {
  applyDrafts,
  buildAddItem,
  buildChangeRoute,
  buildTrip,
  editContext,
} from '../../../../core/test/trip-builders';
import { decideProposal } from './decide-proposal';

const addLouvre = (fields = {}) =>
  buildAddItem('Louvre', { placeId: 'paris.louvre-museum', day: 2, ...fields });
const listTitles = trip => trip.schedule.map(({ title }) => title);

function buildProposal(trip, ...drafts) {
  const proposedTrip = applyDrafts(trip, ...drafts);
  return {
    edits: drafts.map(createEdit),
    days: [{ before: trip.schedule, after: proposedTrip.schedule }],
    route: { before: trip.stops, after: proposedTrip.stops },
  };
}

function applyDecision(trip, proposal, status, previousDecision = null) {
  const { edits, decision } = decideProposal(
    trip,
    { proposal, previousDecision, status },
    editContext,
  );
  return { trip: applyDrafts(trip, ...edits), decision };
}

describe('decideProposal', () => {
  it('skips a place that a companion has added, and applies the rest', () => {
    const trip = buildTrip();
    const proposal = buildProposal(trip, addLouvre(), buildAddItem('Picnic', { day: 3 }));

    const result = applyDecision(applyDrafts(trip, addLouvre({ day: 1 })), proposal, 'accepted');

    expect(listTitles(result.trip)).toEqual(['Louvre', 'Picnic']);
    expect(result.decision.skippedItems).toEqual([{ title: 'Louvre', titleKo: null }]);
  });

  it('keeps an item that a companion has timed since', () => {
    const trip = applyDrafts(buildTrip(), addLouvre());
    const itemId = trip.schedule[0].id;
    const proposal = buildProposal(trip, { type: 'removeScheduleItem', itemId });
    const changedTrip = applyDrafts(trip, {
      type: 'updateScheduleItem',
      itemId,
      changes: { startTime: '10:00' },
    });

    expect(listTitles(applyDecision(changedTrip, proposal, 'accepted').trip)).toEqual(['Louvre']);
  });

  it('adds nothing to a stop that a companion has removed', () => {
    const trip = buildTrip();
    const stopId = trip.stops[0].id;
    const proposal = buildProposal(trip, addLouvre({ stopId, dayOffset: 1 }));
    const changedTrip = applyDrafts(trip, buildChangeRoute({ type: 'removeStop', stopId }));

    expect(applyDecision(changedTrip, proposal, 'accepted').trip.schedule).toEqual([]);
  });

  it('keeps the nights that a companion has set since', () => {
    const trip = buildTrip();
    const setNights = nights =>
      buildChangeRoute({ type: 'setStopNights', stopId: trip.stops[0].id, nights });

    const result = applyDecision(
      applyDrafts(trip, setNights(7)),
      buildProposal(trip, setNights(4)),
      'accepted',
    );

    expect(result.trip.stops[0].nights).toBe(7);
    expect(result.decision.isRouteSkipped).toBe(true);
  });

  it('inserts an item in time order when its successor was skipped', () => {
    const trip = buildTrip();
    const louvre = addLouvre({ startTime: '12:00' });
    const dinner = buildAddItem('Dinner', { day: 2, startTime: '19:00' });
    const breakfast = {
      ...buildAddItem('Breakfast', { day: 2, startTime: '08:00' }),
      beforeItemId: louvre.item.id,
    };
    const proposal = buildProposal(trip, dinner, louvre, breakfast);

    const result = applyDecision(applyDrafts(trip, addLouvre({ day: 3 })), proposal, 'accepted');

    expect(listTitles(result.trip)).toEqual(['Breakfast', 'Dinner', 'Louvre']);
  });

  it("undoes a proposal without undoing a companion's later addition", () => {
    const trip = buildTrip();
    const proposal = buildProposal(trip, addLouvre());
    const accepted = applyDecision(trip, proposal, 'accepted');

    const result = applyDecision(
      applyDrafts(accepted.trip, buildAddItem('Picnic')),
      proposal,
      'undone',
      accepted.decision,
    );

    expect(listTitles(result.trip)).toEqual(['Picnic']);
  });
});
