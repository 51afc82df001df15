import { afterAll, beforeAll, expect, test } from 'vitest';

import { createDevDependencies } from '../../dev/server/dev-dependencies';
import { createClient } from '../../dev/server/test-user';
import { createServer } from '../src/create-server';
import { createProductionDependencies } from '../src/production-dependencies';
import { DEFAULT_RATE_LIMITS } from '../src/rate-limits/rate-limits';
import { parseSettings } from '../src/settings/settings';
import { setUpTestServer } from './support/test-server';

const requests = {
  ...DEFAULT_RATE_LIMITS.requests,
  addressRequests: { subject: 'address', requestCount: 30, windowSeconds: 600, batchSize: 10 },
  accountRequests: { subject: 'account', requestCount: 12, windowSeconds: 600, batchSize: 4 },
  computations: { subject: 'account', requestCount: 1, windowSeconds: 600, batchSize: 1 },
  newAccounts: { subject: 'address', requestCount: 3, windowSeconds: 600, batchSize: 1 },
};
const rateLimits = { ...DEFAULT_RATE_LIMITS, requests };

const proxiedServer = setUpTestServer({
  environment: { TRUSTED_PROXIES: 'loopback', FREE_DAILY_CAP: '20' },
  dependencies: { rateLimits },
});
/** Shares the database, and trusts no proxy. */
const directServer = {};

beforeAll(async () => {
  const dependencies = createDevDependencies({ DATABASE_URL: proxiedServer.databaseUrl });
  directServer.app = await createServer({ ...dependencies, rateLimits });
  await directServer.app.listen(0, '127.0.0.1');
  directServer.url = await directServer.app.getUrl();
});
afterAll(() => directServer.app.close());

function sendFrom(address, { server = proxiedServer, token, method = 'GET', path, body }) {
  return createClient(server.url, token).sendRequest(method, path, body, {
    'x-forwarded-for': address,
  });
}

const createAccount = (address, server) =>
  sendFrom(address, { server, method: 'POST', path: '/v1/accounts' });
const createToken = async address => (await createAccount(address)).body.token;

async function listStatuses(inputs, send) {
  const statuses = [];
  for (const input of inputs) {
    statuses.push((await send(input)).status);
  }
  return statuses;
}

test('an address over its limit gets rate_limited with Retry-After', async () => {
  await listStatuses(Array(3).fill('192.0.2.1'), createAccount);
  const { status, body, headers } = await createAccount('192.0.2.1');

  expect([status, body.code]).toEqual([429, 'rate_limited']);
  expect(Number(headers.get('retry-after'))).toSatisfy(seconds => seconds > 0 && seconds <= 600);
});

test('addresses behind a trusted proxy are counted separately', async () => {
  const addresses = [...Array(4).fill('192.0.2.2'), '192.0.2.3'];
  expect(await listStatuses(addresses, createAccount)).toEqual([201, 201, 201, 429, 201]);
});

test('entries that a client puts before the proxy’s own are ignored', async () => {
  const headers = [1, 2, 3, 4].map(index => `198.51.100.${index}, 192.0.2.4`);
  expect(await listStatuses(headers, createAccount)).toEqual([201, 201, 201, 429]);
});

test('IPv6 addresses are counted by /64', async () => {
  const addresses = [...[1, 2, 3, 4].map(index => `2001:db8:0:1::${index}`), '2001:db8:0:2::1'];
  expect(await listStatuses(addresses, createAccount)).toEqual([201, 201, 201, 429, 201]);
});

test('X-Forwarded-For is ignored by default', async () => {
  const addresses = [1, 2, 3, 4].map(index => `203.0.113.${index}`);
  const statuses = await listStatuses(addresses, address => createAccount(address, directServer));
  expect(statuses).toEqual([201, 201, 201, 429]);
});

test('an account that used its limit on one server is refused by another within a batch', async () => {
  const token = await createToken('192.0.2.5');
  const listTrips = server => sendFrom('192.0.2.5', { server, token, path: '/v1/trips' });

  expect(await listStatuses(Array(12).fill(proxiedServer), listTrips)).not.toContain(429);
  expect(await listStatuses(Array(5).fill(directServer), listTrips)).toEqual([
    200, 200, 200, 429, 429,
  ]);
});

test('one account’s computations do not count against another at the same address', async () => {
  const [first, second] = [await createToken('192.0.2.6'), await createToken('192.0.2.6')];
  const request = {
    method: 'POST',
    path: '/v1/routes/best-order',
    body: { cityIds: ['paris', 'rome', 'milan'] },
  };
  const statuses = await listStatuses([first, first, second], token =>
    sendFrom('192.0.2.6', { ...request, token }),
  );
  expect(statuses).toEqual([200, 429, 200]);
});

test('requests with invalid tokens count against their address', async () => {
  const tokens = Array.from({ length: 31 }, (_, index) => `guess-${index}`);
  const statuses = await listStatuses(tokens, token =>
    sendFrom('192.0.2.7', { token, path: '/v1/trips' }),
  );
  expect(statuses.slice(-2)).toEqual([401, 429]);
});

test('one address can take only a tenth of the daily cap', async () => {
  const request = { method: 'POST', path: '/v1/routes/match', body: { text: 'Italy 7 nights' } };
  const statuses = await listStatuses([...Array(3).fill('192.0.2.8'), '192.0.2.9'], async address =>
    sendFrom(address, { ...request, token: await createToken(address) }),
  );
  expect(statuses).toEqual([200, 200, 429, 200]);
});

test('RATE_LIMIT_MULTIPLIER multiplies the request limits', () => {
  const settings = parseSettings({
    DATABASE_URL: proxiedServer.databaseUrl,
    RATE_LIMIT_MULTIPLIER: '3',
  });

  expect(createProductionDependencies(settings).rateLimits.requests).toMatchObject({
    accountRequests: { requestCount: 6000 },
    computations: { requestCount: 180 },
  });
});
