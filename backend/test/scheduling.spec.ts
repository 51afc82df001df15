import { createId } from '@duru/core/ids';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from './support/test-server';

describe('POST /v1/trips/:id/schedule-proposals', () => {
  const server = setUpTestServer();

  async function createPlanner(packKind = 'ai') {
    const user = await server.createUser();
    await user.buyPack(packKind);
    const trip = await user.createTrip({
      startDate: '2027-05-03',
      stops: [{ cityId: 'vienna', nights: 3 }],
    });
    const path = `/v1/trips/${trip.id}/schedule-proposals`;
    async function acceptProposal(request = {}) {
      const { body } = await user.post(path, request);
      const { version, edits } = body;
      const response = await user.post(`/v1/trips/${trip.id}/edits`, { version, edits });
      return { ...body, rejected: response.body.rejected };
    }
    return { user, trip, path, acceptProposal };
  }

  it('requires the AI Self Pack', async () => {
    const { user, path } = await createPlanner('self');
    expect(await user.post(path)).toMatchObject({ status: 402, body: { requiredKind: 'ai' } });
  });

  it("answers 404 for another account's trip", async () => {
    const { path } = await createPlanner();
    const { user } = await createPlanner();
    expect((await user.post(path)).status).toBe(404);
  });

  it.each([
    { days: [5] },
    { days: [] },
    { stopId: createId() },
    { preferences: { pace: 'fast' } },
    { preferences: { includePlaceIds: ['vienna.unknown'] } },
  ])('answers 400 for invalid request %#', async request => {
    const { user, path } = await createPlanner();
    expect((await user.post(path, request)).status).toBe(400);
  });

  it('does not change the trip', async () => {
    const { user, trip, path } = await createPlanner();
    expect((await user.post(path)).body.edits).not.toEqual([]);
    expect(await user.getTrip(trip.id)).toEqual(trip);
  });

  it('returns edits that add complete, auto-timed items', async () => {
    const { user, trip, acceptProposal } = await createPlanner();
    const { edits } = await acceptProposal({ days: [2] });
    const expectedItem = {
      day: 2,
      isAutoTimed: true,
      titleKo: expect.stringMatching(/[가-힣]/),
      durationMin: expect.any(Number),
      lat: expect.any(Number),
    };
    expect((await user.getTrip(trip.id)).schedule).toMatchObject(edits.map(() => expectedItem));
  });

  it('returns edits that leave a replanned trip in time order', async () => {
    const { user, trip, acceptProposal } = await createPlanner();
    await acceptProposal();
    const { rejected } = await acceptProposal({
      preferences: { existingItems: 'replace', pace: 'packed' },
    });
    const times = (await user.getTrip(trip.id)).schedule.map(
      item => `${item.day} ${item.startTime}`,
    );
    expect(rejected).toEqual([]);
    expect(times).toEqual(times.toSorted());
  });

  it('reports the travel minutes saved by less walking', async () => {
    const { acceptProposal } = await createPlanner();
    const first = await acceptProposal({ days: [2], preferences: { pace: 'packed' } });
    const { days } = await acceptProposal({
      days: [2],
      preferences: { existingItems: 'replace', hasLessWalking: true },
    });
    expect(days).toMatchObject([{ day: 2, travelMinBefore: first.days[0].travelMinAfter }]);
    expect(days[0].travelMinAfter).toBeLessThan(days[0].travelMinBefore);
  });
});
