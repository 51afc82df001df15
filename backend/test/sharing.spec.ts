import { createId } from '@duru/core/ids';
import { beforeEach, describe, expect, it } from 'vitest';

import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
let owner, companion, trip, tripPath, invite;

const acceptInvite = (user, token, body = {}) => user.post(`/v1/invites/${token}/accept`, body);
const removeCompanion = user => user.delete(`${tripPath}/members/${companion.accountId}`);

beforeEach(async () => {
  [owner, companion] = await Promise.all([server.createUser(), server.createUser()]);
  trip = await owner.createTrip();
  tripPath = `/v1/trips/${trip.id}`;
  invite = await owner.createLink(trip.id, { kind: 'edit' });
});

describe('links', () => {
  const createEstimate = async (user, tripId) => {
    const body = { startDate: '2027-05-03', travellers: 2 };
    return (await user.post(`/v1/trips/${tripId}/estimates`, body)).body.estimate;
  };

  it('builds URLs on the port that the server listens on', () => {
    expect(invite.url).toBe(`${server.url}/invite/${invite.token}`);
  });

  it('lists only active links', async () => {
    const viewLink = await owner.createLink(trip.id, { kind: 'view' });
    await owner.delete(`${tripPath}/links/${invite.id}`);
    expect((await owner.get(`${tripPath}/links`)).body.links).toEqual([viewLink]);
  });

  it("does not revoke another trip's link", async () => {
    const otherTrip = await companion.createTrip();
    const response = await companion.delete(`/v1/trips/${otherTrip.id}/links/${invite.id}`);
    expect(response.status).toBe(404);
  });

  it('marks an estimate as shared while a link shows it', async () => {
    const { id: estimateId } = await createEstimate(owner, trip.id);
    const isShared = async () =>
      (await owner.get(`${tripPath}/estimates/latest`)).body.estimate.shared;
    const link = await owner.createLink(trip.id, { kind: 'view', estimateId });
    expect(await isShared()).toBe(true);
    await owner.delete(`${tripPath}/links/${link.id}`);
    expect(await isShared()).toBe(false);
  });

  it("refuses a link to another trip's estimate", async () => {
    const { id: estimateId } = await createEstimate(companion, (await companion.createTrip()).id);
    expect((await owner.post(`${tripPath}/links`, { kind: 'view', estimateId })).status).toBe(404);
  });
});

describe('invites', () => {
  it('adds an editor and increments the version', async () => {
    const { body } = await acceptInvite(companion, invite.token, { nickname: ' 민지 ' });
    expect(body.trip).toMatchObject({
      version: trip.version + 1,
      members: [
        { accountId: owner.accountId, role: 'owner' },
        { accountId: companion.accountId, role: 'editor', nickname: '민지' },
      ],
    });
  });

  it('adds a member once when accepted concurrently', async () => {
    await Promise.all([1, 2, 3].map(() => acceptInvite(companion, invite.token)));
    expect((await owner.getTrip(trip.id)).version).toBe(trip.version + 1);
  });

  it("keeps the owner's role when the owner accepts", async () => {
    expect((await acceptInvite(owner, invite.token)).body.trip).toEqual(trip);
  });

  it('describes the trip without joining it', async () => {
    const { body } = await companion.get(`/v1/invites/${invite.token}`);
    expect(body.invite).toMatchObject({ title: trip.title, isMember: false });
    expect((await companion.get(tripPath)).status).toBe(404);
  });

  it('refuses a view token', async () => {
    const { token } = await owner.createLink(trip.id, { kind: 'view' });
    expect((await acceptInvite(companion, token)).status).toBe(404);
  });

  it.each(['unknown', '%00', '0'.repeat(32)])('answers 404 for the token %s', async token => {
    expect((await acceptInvite(companion, token)).status).toBe(404);
  });

  it('answers 410 once revoked', async () => {
    await owner.delete(`${tripPath}/links/${invite.id}`);
    expect((await acceptInvite(companion, invite.token)).status).toBe(410);
  });

  it('answers 410 while the trip is deleted', async () => {
    await owner.delete(tripPath);
    expect((await acceptInvite(companion, invite.token)).status).toBe(410);
  });
});

describe('members', () => {
  beforeEach(async () => {
    await acceptInvite(companion, invite.token);
  });

  it('tells a removed member why the trip is gone', async () => {
    await removeCompanion(owner);
    expect((await companion.get('/v1/trips')).body).toEqual({
      trips: [],
      revoked: [{ tripId: trip.id, reason: 'removed' }],
    });
  });

  it('revokes every invite that a removed member ever accepted', async () => {
    await removeCompanion(companion);
    await companion.joinTrip(owner, trip.id);
    await removeCompanion(owner);
    expect((await acceptInvite(companion, invite.token)).status).toBe(410);
    expect((await owner.get(`${tripPath}/links`)).body.links).toEqual([]);
  });

  it('lets a removed member return by a new invite', async () => {
    await removeCompanion(owner);
    await companion.joinTrip(owner, trip.id);
    expect((await companion.get('/v1/trips')).body).toMatchObject({
      trips: [{ id: trip.id }],
      revoked: [],
    });
  });

  it('keeps the invite active when a member leaves', async () => {
    await removeCompanion(companion);
    expect((await acceptInvite(companion, invite.token)).status).toBe(200);
  });

  it('refuses to remove the owner', async () => {
    expect((await owner.delete(`${tripPath}/members/${owner.accountId}`)).status).toBe(400);
  });

  it('answers 404 for an account that is not a member', async () => {
    expect((await owner.delete(`${tripPath}/members/${createId()}`)).status).toBe(404);
  });

  it("sets only the caller's nickname", async () => {
    await companion.sendRequest('PUT', `${tripPath}/nickname`, { nickname: 'Minji' });
    const { members } = await owner.getTrip(trip.id);
    expect(members.map(member => member.nickname)).toEqual([null, 'Minji']);
  });
});
