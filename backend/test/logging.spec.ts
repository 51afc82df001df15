import { text as readText } from 'node:stream/consumers';

import { addDays } from '@duru/core/time/dates';
import { beforeAll, expect, test } from 'vitest';

import { listContracts } from '../../dev/server/contracts';
import { createTemporaryDatabase, dropDatabase, executeSql } from '../../dev/server/databases';
import {
  createSampleContext,
  createSampleRequest,
  formatUrl,
} from '../../dev/server/sample-requests';
import { startServerProcess } from '../../dev/server/server-process';
import { createUser } from '../../dev/server/test-user';

const secrets = [];
let log;

/** Makes the next link fail with an error whose message quotes a link's token. */
const FAILING_TRIGGER_SQL = `
  CREATE FUNCTION raise_token() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN RAISE 'conflict with %', (SELECT token FROM share_links WHERE kind = 'edit'); END $$;
  CREATE TRIGGER raise_token BEFORE INSERT ON share_links EXECUTE FUNCTION raise_token()`;

async function sendEveryCall(serverUrl, databaseUrl) {
  const user = await createUser(serverUrl);
  await user.buyPack('ai');
  const startDate = addDays(new Date().toISOString().slice(0, 10), 90);
  const context = await createSampleContext(user, await user.createTrip({ startDate }));
  secrets.push(user.token, context.token);

  const contracts = await listContracts();
  for (const contract of contracts.filter(({ method }) => method !== 'DELETE')) {
    const sample = createSampleRequest(contract, context);
    const { code, email, receipt } = sample.body ?? {};
    secrets.push(...[code, email, receipt].filter(Boolean));
    await user.sendRequest(contract.method, formatUrl(contract, sample), sample.body);
  }
  await user.get(`/s/${context.token}/unknown`);
  await user.get(`/s/${context.token}%`);
  await user.post('/v1/trips', `{"${user.token}`);
  await executeSql(databaseUrl, FAILING_TRIGGER_SQL);
  await user.post(`/v1/trips/${context.trip.id}/links`, { kind: 'view' });
}

beforeAll(async () => {
  const databaseUrl = await createTemporaryDatabase();
  const environment = { PORT: '0', DATABASE_URL: databaseUrl, LOG_LEVEL: 'debug' };
  const server = await startServerProcess(environment, { pipesOutput: true });
  const outputs = [readText(server.process.stdout), readText(server.process.stderr)];
  try {
    await sendEveryCall(server.url, databaseUrl);
  } finally {
    await server.stop();
    await dropDatabase(databaseUrl);
  }
  log = (await Promise.all(outputs)).join('');
});

test('no token, code, address or receipt reaches the log, even at debug level', () => {
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});

test('a request is logged by its route pattern', () => {
  expect(log).toContain('"method":"GET","route":"/s/:token","status":200');
});

test('an unexpected error is logged with its tokens redacted', () => {
  expect(log).toContain('conflict with [redacted]');
});
