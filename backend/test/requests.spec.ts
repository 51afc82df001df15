import { describe, expect, it } from 'vitest';

import { setUpTestServer } from './support/test-server';

describe('POST /v1/requests/parse', () => {
  const server = setUpTestServer();
  const postText = async text => (await server.createUser()).post('/v1/requests/parse', { text });

  it('returns the conditions of a request', async () => {
    const { body } = await postText('Spain and Portugal 2 weeks winter honeymoon');

    expect(body.conditions).toMatchObject({
      countries: ['ES', 'PT'],
      nights: 14,
      season: 'winter',
      tripType: 'honeymoon',
      travellers: 2,
    });
  });

  it('counts relative dates from the date in Korea', async () => {
    server.now = new Date('2027-01-08T16:00:00Z');

    const { body } = await postText('내일 파리 3박');

    expect(body.conditions.startDate).toBe('2027-01-10');
  });

  it("converts a budget at the server's rate", async () => {
    const { rates } = (await (await server.createUser()).get('/v1/rates')).body;

    const { body } = await postText('Switzerland, CHF 3000');

    expect(body.conditions.budgetKrw).toBe(Math.round(3000 * rates.CHF));
  });

  it.each([
    ['blank', ' '],
    ['overlong', 'a'.repeat(501)],
    ['non-string', 7],
  ])('answers 400 to %s text', async (_kind, text) => {
    expect((await postText(text)).status).toBe(400);
  });
});
