import { createEdit } from '@duru/core/edits/edit';
import { createId } from '@duru/core/ids';
import pg from 'pg';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';

import { createTemporaryDatabase, dropDatabase, executeSql } from '../../dev/server/databases';
import { startServerProcess } from '../../dev/server/server-process';
import { createClient, createUser } from '../../dev/server/test-user';
import { startDatabaseProxy } from './support/database-proxy';

// Two real processes share a database. Faults hit `faultyServer`; `stableServer` keeps running.
let databaseUrl, proxy, stableServer, faultyServer, user, trip;

const startServer = url => startServerProcess({ PORT: '0', DATABASE_URL: url, LOG_LEVEL: 'error' });
const getHealthStatus = server =>
  fetch(`${server.url}/health`).then(
    ({ status }) => status,
    () => 'refused',
  );

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  proxy = await startDatabaseProxy(databaseUrl);
  [stableServer, faultyServer] = await Promise.all([databaseUrl, proxy.url].map(startServer));
  user = await createUser(stableServer.url);
});

beforeEach(async () => {
  if (faultyServer.process.killed) {
    faultyServer = await startServer(proxy.url);
  }
  trip = await user.createTrip();
});

afterEach(() => proxy.endOutage());

afterAll(async () => {
  await Promise.all([stableServer?.stop(), faultyServer?.stop()]);
  proxy.close();
  await dropDatabase(databaseUrl);
});

function createBatch(version, title) {
  const item = { id: createId(), day: 1, title };
  return { version, edits: [createEdit({ type: 'addScheduleItem', item })] };
}

function postBatch(server, batch) {
  return createClient(server.url, user.token).post(`/v1/trips/${trip.id}/edits`, batch);
}

async function listTitles() {
  return (await user.getTrip(trip.id)).schedule.map(item => item.title);
}

const BLOCKED_CONNECTIONS = `pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Has one edit acknowledged, and holds a second one inside its UPDATE until `releaseLock`. */
async function startBlockedWrite() {
  const { version } = (await postBatch(faultyServer, createBatch(trip.version, 'acknowledged')))
    .body;
  const lockHolder = new pg.Client(databaseUrl);
  await lockHolder.connect();
  await lockHolder.query('BEGIN');
  await lockHolder.query('SELECT FROM trips WHERE id = $1 FOR UPDATE', [trip.id]);

  const batch = createBatch(version, 'in flight');
  const outcome = postBatch(faultyServer, batch).then(
    ({ status }) => status,
    () => 'no response',
  );
  await expect
    .poll(() => executeSql(databaseUrl, `SELECT FROM ${BLOCKED_CONNECTIONS}`))
    .toHaveLength(1);
  return { batch, outcome, releaseLock: () => lockHolder.end() };
}

test('two servers that start together on an empty database both become healthy', async () => {
  expect(await Promise.all([stableServer, faultyServer].map(getHealthStatus))).toEqual([200, 200]);
});

test('each server reads and builds on the edits of the other', async () => {
  const servers = [stableServer, faultyServer, stableServer, faultyServer];
  for (const [index, server] of servers.entries()) {
    await postBatch(server, createBatch(trip.version + index, `item ${index}`));
  }
  expect(await listTitles()).toEqual(['item 0', 'item 1', 'item 2', 'item 3']);
});

test('of two simultaneous batches on different servers, one is stale', async () => {
  const responses = await Promise.all(
    [stableServer, faultyServer].map(server =>
      postBatch(server, createBatch(trip.version, 'item')),
    ),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test.each(['/health', '/v1/trips'])('%s answers 503 during a database outage', async path => {
  proxy.startOutage();
  const { status, headers, body } = await createClient(faultyServer.url, user.token).get(path);
  expect([status, body.code, headers.get('retry-after')]).toEqual([503, 'unavailable', '1']);
});

test('a write cut off by an outage is applied once when resent after it', async () => {
  const { batch, outcome, releaseLock } = await startBlockedWrite();
  proxy.startOutage();
  expect(await outcome).toBe(503);
  await releaseLock();
  proxy.endOutage();

  expect((await postBatch(faultyServer, batch)).status).toBe(200);
  expect(await listTitles()).toEqual(['acknowledged', 'in flight']);
});

test('a write whose connection PostgreSQL terminates is applied once when resent', async () => {
  const { batch, outcome, releaseLock } = await startBlockedWrite();
  await executeSql(databaseUrl, `SELECT pg_terminate_backend(pid) FROM ${BLOCKED_CONNECTIONS}`);
  expect(await outcome).toBe(503);
  await releaseLock();

  expect((await postBatch(faultyServer, batch)).status).toBe(200);
  expect(await listTitles()).toEqual(['acknowledged', 'in flight']);
});

test('a write on a killed server is applied once when resent to the other', async () => {
  const { batch, outcome, releaseLock } = await startBlockedWrite();
  await faultyServer.stop('SIGKILL');
  expect(await outcome).toBe('no response');
  await releaseLock();

  expect((await postBatch(stableServer, batch)).status).toBe(200);
  expect(await listTitles()).toEqual(['acknowledged', 'in flight']);
});

test('on SIGTERM a server refuses connections, finishes its write and exits with 0', async () => {
  const { outcome, releaseLock } = await startBlockedWrite();
  const exit = faultyServer.stop();
  await expect.poll(() => getHealthStatus(faultyServer)).toBe('refused');
  await releaseLock();
  await exit;

  expect([await outcome, faultyServer.process.exitCode]).toEqual([200, 0]);
  expect(await listTitles()).toEqual(['acknowledged', 'in flight']);
});
