import { once } from 'node:events';

import { CLOSE_CODES, LIVE_PATH } from '@duru/core/api/live';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import WebSocket from 'ws';

import { startLivePhone } from '../../bench/sync/live-phone';
import { startServerProcess } from '../../dev/server/server-process';
import { setUpTestServer } from './support/test-server';

const POLL_OPTIONS = { timeout: 30_000 };
const server = setUpTestServer({ environment: { LOG_LEVEL: 'error' } });
let owner, companion, trip;

async function openSocket(messageText) {
  const socket = new WebSocket(server.url + LIVE_PATH);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(messageText);
  return socket;
}

async function connectUser({ token }) {
  const socket = await openSocket(JSON.stringify({ type: 'authenticate', token }));
  const messages = [];
  socket.on('message', data => messages.push(JSON.parse(data)));
  await expect.poll(() => messages, POLL_OPTIONS).toContainEqual({ type: 'ready' });
  return { messages, closeCode: once(socket, 'close').then(([code]) => code) };
}

const renameTrip = title => owner.postEdits(trip.id, [{ type: 'updateTrip', changes: { title } }]);

async function startCompanionPhone(serverUrl) {
  const phone = startLivePhone(serverUrl, companion.token);
  onTestFinished(phone.stop);
  const pollTitle = () =>
    expect.poll(() => phone.store.findEntry(trip.id)?.trip.title, POLL_OPTIONS);
  await pollTitle().toBe(trip.title);
  await renameTrip('Connected');
  await pollTitle().toBe('Connected');
  return { pollTitle };
}

beforeEach(async () => {
  [owner, companion] = await Promise.all([server.createUser(), server.createUser()]);
  trip = await companion.joinTrip(owner, (await owner.createTrip()).id);
});

it.each(['not json', '{"type":"authenticate","token":"unknown"}'])(
  'closes a socket whose first message is %s',
  async messageText => {
    const [code] = await once(await openSocket(messageText), 'close');
    expect(code).toBe(CLOSE_CODES.unauthorized);
  },
);

it('delivers an edit to a phone on another server process', async () => {
  const otherServer = await startServerProcess({ PORT: '0', DATABASE_URL: server.databaseUrl });
  onTestFinished(() => otherServer.stop());
  const { pollTitle } = await startCompanionPhone(otherServer.url);
  await renameTrip('Renamed');
  await pollTitle().toBe('Renamed');
});

it("tells a non-member nothing about others' trips", async () => {
  const nonMember = await server.createUser();
  const { messages } = await connectUser(nonMember);
  await renameTrip('Renamed');
  const ownTrip = await nonMember.createTrip();
  await expect
    .poll(() => messages.flatMap(message => message.tripId ?? []), POLL_OPTIONS)
    .toEqual([ownTrip.id]);
});

it("closes a removed member's socket", async () => {
  const { closeCode } = await connectUser(companion);
  await owner.delete(`/v1/trips/${trip.id}/members/${companion.accountId}`);
  expect(await closeCode).toBe(CLOSE_CODES.resync);
});

it('delivers an edit made while the LISTEN connection was down', async () => {
  const { pollTitle } = await startCompanionPhone(server.url);
  const terminatedRows = await server.database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
  );
  expect(terminatedRows).toHaveLength(1);
  await renameTrip('Renamed');
  await pollTitle().toBe('Renamed');
});
