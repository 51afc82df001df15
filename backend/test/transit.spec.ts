import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { getDirections } from '@duru/core/api/transit';
import { afterEach, describe, expect, test } from 'vitest';

import { resolveBackendPath } from '../src/paths';
import { editFeedFile, writeFeed } from './support/gtfs-feed';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

const ETOILE_TO_BASTILLE = 'from=48.8738,2.295&to=48.8532,2.3691';

async function sendGet(url, headers) {
  return (await server.createUser()).get(url, headers);
}

describe('GET /v1/cities/:id/directions', () => {
  test('rides line 1 from the Arc de Triomphe to the Louvre', async () => {
    const { body } = await sendGet(
      '/v1/cities/paris/directions?from=48.8738,2.295&to=48.8611,2.3364',
    );
    expect(getDirections.response.parse(body).steps).toContainEqual(
      expect.objectContaining({
        mode: 'metro',
        line: '1',
        direction: 'Château de Vincennes',
        stops: 6,
      }),
    );
  });

  test('offers no ride while the network is closed', async () => {
    const { body } = await sendGet(`/v1/cities/paris/directions?${ETOILE_TO_BASTILLE}&time=03:00`);
    expect(body.kind).toBe('straight');
  });

  test('gives the straight line in a city without a network', async () => {
    const { body } = await sendGet(
      '/v1/cities/hallstatt/directions?from=47.56,13.65&to=47.57,13.65',
    );
    expect(body).toMatchObject({ kind: 'straight', distanceKm: 1.112, steps: [] });
  });

  test.each([
    'from=48.8,2.3',
    'from=91,2&to=48,2',
    'from=,&to=48,2',
    'from=1.2.3,2&to=48,2',
    `${ETOILE_TO_BASTILLE}&time=25:00`,
  ])('answers 400 to %s', async query => {
    expect((await sendGet(`/v1/cities/paris/directions?${query}`)).status).toBe(400);
  });

  test('answers 404 for an unknown city', async () => {
    expect((await sendGet(`/v1/cities/atlantis/directions?${ETOILE_TO_BASTILLE}`)).status).toBe(
      404,
    );
  });
});

test('POST /v1/directions answers each query in order', async () => {
  const user = await server.createUser();
  const from = { lat: 48.8738, lon: 2.295 };
  const queries = [
    { cityId: 'paris', from, to: { lat: 48.8532, lon: 2.3691 } },
    { cityId: 'paris', from, to: { lat: 48.872, lon: 2.3 } },
    { cityId: 'hallstatt', from, to: from },
  ];
  const { body } = await user.post('/v1/directions', { queries });
  expect(body.directions.map(({ kind }) => kind)).toEqual(['transit', 'walk', 'straight']);
});

describe('GET /v1/cities/:id/transit', () => {
  test('lists a two-way line once', async () => {
    const { body } = await sendGet('/v1/cities/paris/transit');
    expect(body.lines.filter(line => line.name === '1')).toHaveLength(1);
  });

  test('answers 304 to a current ETag', async () => {
    const { headers } = await sendGet('/v1/cities/paris/transit');
    const response = await sendGet('/v1/cities/paris/transit', {
      'if-none-match': headers.get('etag'),
    });
    expect(response.status).toBe(304);
  });
});

describe('the gtfs import command', () => {
  afterEach(() => server.database.query('DELETE FROM transit_networks'));

  /** Passes the feed as a path relative to the user's directory, as npm reports it. */
  function runImport(cityId, feedDirectory) {
    const cliPath = resolveBackendPath('dist', 'import.cli.js');
    return promisify(execFile)(
      process.execPath,
      [cliPath, 'gtfs', cityId, path.basename(feedDirectory)],
      {
        env: {
          ...process.env,
          DATABASE_URL: server.databaseUrl,
          INIT_CWD: path.dirname(feedDirectory),
        },
      },
    );
  }

  async function listLineNames(cityId) {
    return (await sendGet(`/v1/cities/${cityId}/transit`)).body.lines.map(line => line.name);
  }

  test('sets hasTransit on a running server', async () => {
    const getColmar = async () =>
      (await sendGet('/v1/cities')).body.cities.find(city => city.id === 'colmar');
    expect((await getColmar()).hasTransit).toBe(false);

    await runImport('colmar', writeFeed());

    expect((await getColmar()).hasTransit).toBe(true);
  });

  test('replaces the bundled network, and then an earlier import', async () => {
    await runImport('paris', writeFeed());
    expect(await listLineNames('paris')).toEqual(['T1']);

    await runImport('paris', writeFeed(editFeedFile('routes.txt', 'T1', 'T2')));

    expect(await listLineNames('paris')).toEqual(['T2']);
  });

  test('fails on a broken feed and changes nothing', async () => {
    await expect(runImport('paris', writeFeed({ 'stop_times.txt': null }))).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('stop_times.txt is missing from the feed'),
    });
    expect(await listLineNames('paris')).toContain('RER B');
  });
});
