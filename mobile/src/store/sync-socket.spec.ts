import { HEARTBEAT_INTERVAL_MS } from '@duru/core/api/live';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { SyncSocket } from './sync-socket';

let sockets, sync, syncSocket;

class FakeWebSocket {
  send = vi.fn();
  close = vi.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
}

const receiveMessage = message => sockets.at(-1).onmessage({ data: JSON.stringify(message) });

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', FakeWebSocket);
  sockets = [];
  sync = { syncInBackground: vi.fn(), syncTripInBackground: vi.fn() };
  syncSocket = new SyncSocket({ apiUrl: 'https://duru.example', getToken: () => 'secret', sync });
  syncSocket.connect();
  sockets[0].onopen();
  receiveMessage({ type: 'ready' });
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

it('sends the token in a message and not in the URL', () => {
  expect(sockets[0].url).toBe('wss://duru.example/v1/live');
  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"authenticate","token":"secret"}');
});

it('syncs every trip once connected', () => {
  expect(sync.syncInBackground).toHaveBeenCalledOnce();
});

it('keeps the connection while heartbeats arrive', () => {
  for (let count = 0; count < 5; count++) {
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    receiveMessage({ type: 'heartbeat' });
  }
  expect(sockets[0].close).not.toHaveBeenCalled();
});

it('syncs at every third heartbeat, in case a notification was lost', () => {
  sync.syncInBackground.mockClear();
  for (let count = 0; count < 7; count++) {
    receiveMessage({ type: 'heartbeat' });
  }
  expect(sync.syncInBackground).toHaveBeenCalledTimes(2);
});

it('reconnects when heartbeats stop', () => {
  vi.advanceTimersByTime(3 * HEARTBEAT_INTERVAL_MS);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('does not reconnect after disconnect', () => {
  syncSocket.disconnect();
  sockets[0].onclose();
  vi.runAllTimers();
  expect(sockets).toHaveLength(1);
});
