import {
  authenticateMessageSchema,
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
  LIVE_PATH,
} from '@duru/core/api/live';
import websocketPlugin, { type WebSocket } from '@fastify/websocket';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance } from 'fastify';

import { AccountsService } from '../accounts/accounts.service';
import { sendMessage, SocketRegistry } from './socket-registry';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_MESSAGE_BYTES = 1024;

/** Pings find dead clients. Apps cannot see pings, so a message lets them find a dead server. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
      return;
    }
    isAwaitingPong = true;
    socket.ping();
    sendMessage(socket, { type: 'heartbeat' });
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.once('close', () => clearInterval(timer));
}

@Injectable()
export class LiveGateway implements OnApplicationBootstrap {
  constructor(
    private readonly adapterHost: HttpAdapterHost,
    private readonly accounts: AccountsService,
    private readonly sockets: SocketRegistry,
  ) {}

  /** Awaiting a plugin finalises the routes, so it must come after Nest has set its error handler. */
  async onApplicationBootstrap(): Promise<void> {
    const fastify = this.adapterHost.httpAdapter.getInstance<FastifyInstance>();
    await fastify.register(websocketPlugin, {
      options: { maxPayload: MAX_MESSAGE_BYTES },
      // A closing handshake with a phone that has no signal would delay the shutdown.
      preClose: done => {
        fastify.websocketServer.clients.forEach(socket => socket.terminate());
        fastify.websocketServer.close(() => done());
      },
    });
    fastify.get(LIVE_PATH, { websocket: true }, socket => this.handleConnection(socket));
  }

  private handleConnection(socket: WebSocket): void {
    const refuseSocket = () => socket.close(CLOSE_CODES.unauthorized);
    const timer = setTimeout(refuseSocket, AUTHENTICATION_TIMEOUT_MS).unref();
    socket.once('message', (data: Buffer) => {
      clearTimeout(timer);
      this.authenticateSocket(socket, data.toString()).catch(refuseSocket);
    });
    startHeartbeat(socket);
  }

  private async authenticateSocket(socket: WebSocket, messageText: string): Promise<void> {
    const { token } = authenticateMessageSchema.parse(JSON.parse(messageText));
    const authorization = `Bearer ${token}`;
    const { accountId } = await this.accounts.authenticate(authorization);
    this.sockets.addSocket(accountId, socket);
    // A sign-out between the first check and `addSocket` would have missed this socket.
    await this.accounts.authenticate(authorization);
    sendMessage(socket, { type: 'ready' });
  }
}
