import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';

import { build } from 'rolldown';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import {
  createTemporaryDatabase,
  dropDatabase,
  getDevDatabaseUrl,
} from '../../dev/server/databases';
import { spawnProductionServer, startProductionServer } from '../../dev/server/server-process';
import { createUser } from '../../dev/server/test-user';
import bundleOptions from '../rolldown.config';
import { resolveBackendPath } from '../src/paths';
import { startDatabaseProxy } from './support/database-proxy';

async function readFailure(child) {
  const [[exitCode], ...outputs] = await Promise.all([
    once(child, 'exit'),
    readText(child.stdout),
    readText(child.stderr),
  ]);
  return { exitCode, lines: outputs.join('').trim().split('\n') };
}

test('the bundle holds no module from dev/ and no test', async () => {
  const { output } = await build({ ...bundleOptions, output: {}, write: false });
  const moduleIds = output.flatMap(chunk => chunk.moduleIds ?? []);
  const directories = [resolveBackendPath('../dev/'), resolveBackendPath('test/')];

  expect(moduleIds).toContain(resolveBackendPath('src/main.ts'));
  expect(
    moduleIds.filter(
      id => id.endsWith('.spec.ts') || directories.some(directory => id.startsWith(directory)),
    ),
  ).toEqual([]);
});

test('a missing DATABASE_URL is named in one line', async () => {
  expect(await readFailure(spawnProductionServer(''))).toEqual({
    exitCode: 1,
    lines: [expect.stringContaining('DATABASE_URL: must be set')],
  });
});

test('an unreachable DATABASE_URL is named in one line', async () => {
  const proxy = await startDatabaseProxy(getDevDatabaseUrl());
  proxy.startOutage();
  const failure = await readFailure(spawnProductionServer(proxy.url));
  proxy.close();

  expect(failure).toEqual({
    exitCode: 1,
    lines: [expect.stringContaining('Cannot reach PostgreSQL at DATABASE_URL')],
  });
});

describe('on an empty database', () => {
  let databaseUrl, server, user;

  beforeAll(async () => {
    databaseUrl = await createTemporaryDatabase();
    server = await startProductionServer(databaseUrl);
    user = await createUser(server.url);
  });

  afterAll(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  });

  test('the production server stores a trip', async () => {
    const trip = await user.createTrip();
    expect(await user.getTrip(trip.id)).toEqual(trip);
  });

  test('the production server refuses the stand-in receipt', async () => {
    await expect(user.buyPack('self')).rejects.toThrow('status 400');
  });
});
