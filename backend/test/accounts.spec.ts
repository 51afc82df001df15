import { expect, test } from 'vitest';

import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

test('health needs no token', async () => {
  expect((await server.anonymous.get('/health')).status).toBe(200);
});

test('a new account has both free uses left', async () => {
  const user = await server.createUser();

  const { body } = await user.get('/v1/me');

  expect(body).toMatchObject({
    account: { id: user.accountId, freeAiUsed: false, freeEstimateUsed: false },
    packs: [],
  });
});

test('only a hash of the token is stored', async () => {
  const user = await server.createUser();

  const rows = await server.database.query(
    `SELECT token_hash = sha256(convert_to($2, 'UTF8')) AS "isHash" FROM device_tokens WHERE account_id = $1`,
    [user.accountId, user.token],
  );

  expect(rows).toEqual([{ isHash: true }]);
});

test.each([{}, { authorization: 'Bearer wrong' }, { authorization: 'Basic abc' }])(
  'headers %j answer 401',
  async headers => {
    expect(await server.anonymous.get('/v1/trips', headers)).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
  },
);

test('the OpenAPI document describes request bodies', async () => {
  const { body } = await server.anonymous.get('/openapi.json');

  const { schema } = body.paths['/v1/trips'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['title', 'stops']);
});
