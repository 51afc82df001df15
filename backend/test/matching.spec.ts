import { countNights } from '@duru/core/trip/stop';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from './support/test-server';

const TEXT = 'Spain and Portugal 2 weeks winter honeymoon';

const postMatch = (user, body) => user.post('/v1/routes/match', body);
const refineNights = (user, { requestId, conditions }, nights) =>
  postMatch(user, { requestId, conditions: { ...conditions, nights } });
const listStatuses = responses => responses.map(response => response.status).sort();

describe('route requests', () => {
  const server = setUpTestServer();

  async function createUserWithMatch() {
    const user = await server.createUser();
    return { user, match: (await postMatch(user, { text: TEXT })).body };
  }

  it('answers a line of text with priced routes', async () => {
    const { match } = await createUserWithMatch();
    expect(match.routes.length).toBeGreaterThanOrEqual(3);
    expect(countNights(match.routes[0].stops)).toBe(14);
    expect(match.routes[0].typicalCostKrw).toBeGreaterThan(2_000_000);
  });

  it('gives one free request among simultaneous ones', async () => {
    const user = await server.createUser();
    const texts = ['Italy 7 nights', 'Spain 7 nights', 'France 7 nights'];
    const responses = await Promise.all(texts.map(text => postMatch(user, { text })));
    expect(listStatuses(responses)).toEqual([200, 402, 402]);
  });

  it('answers a resent text with the same request', async () => {
    const user = await server.createUser();
    const responses = await Promise.all([TEXT, TEXT].map(text => postMatch(user, { text })));
    expect(listStatuses(responses)).toEqual([200, 200]);
    expect(responses[1].body).toEqual(responses[0].body);
  });

  it.each(['Osaka 3 nights', 'Italy 90 nights'])('uses nothing up for "%s"', async text => {
    const user = await server.createUser();
    expect((await postMatch(user, { text })).body).toMatchObject({ requestId: null, routes: [] });
    expect((await postMatch(user, { text: TEXT })).status).toBe(200);
  });

  it('allows ten refinements, also when they are simultaneous', async () => {
    const { user, match } = await createUserWithMatch();
    const responses = await Promise.all(
      Array.from({ length: 11 }, (_response, index) => refineNights(user, match, 3 + index)),
    );
    expect(listStatuses(responses)).toEqual([...Array(10).fill(200), 402]);
  });

  it('counts neither a resent nor an empty refinement', async () => {
    const { user, match } = await createUserWithMatch();
    await refineNights(user, match, 10);
    await refineNights(user, match, 99);
    expect((await refineNights(user, match, 10)).body.refinementsLeft).toBe(9);
  });

  it('ends free refinement when a route is picked', async () => {
    const { user, match } = await createUserWithMatch();
    await user.createTrip({ requestId: match.requestId, stops: match.routes[0].stops });
    expect((await refineNights(user, match, 10)).status).toBe(402);
  });

  it('lets a pack holder make further requests', async () => {
    const { user } = await createUserWithMatch();
    await user.buyPack('self');
    expect((await postMatch(user, { text: 'Italy 7 nights' })).status).toBe(200);
  });

  it('reopens the latest refinement', async () => {
    const { user, match } = await createUserWithMatch();
    const { body: refinedMatch } = await refineNights(user, match, 10);
    expect((await user.get('/v1/routes/latest-match')).body.match).toEqual(refinedMatch);
  });

  it("does not refine another account's request", async () => {
    const { match } = await createUserWithMatch();
    expect((await refineNights(await server.createUser(), match, 10)).status).toBe(404);
  });

  it.each([{}, { text: '' }, { text: TEXT, conditions: { cities: ['atlantis'] } }])(
    'rejects the body %j',
    async body => {
      expect((await postMatch(await server.createUser(), body)).status).toBe(400);
    },
  );
});

describe('route requests under the daily cap', () => {
  const server = setUpTestServer({ environment: { FREE_DAILY_CAP: '2' } });

  it('admits only as many simultaneous accounts as the cap', async () => {
    const users = await Promise.all([1, 2, 3, 4].map(() => server.createUser()));
    const responses = await Promise.all(users.map(user => postMatch(user, { text: TEXT })));
    expect(listStatuses(responses)).toEqual([200, 200, 429, 429]);
  });
});
