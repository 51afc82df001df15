import { CLOSE_CODES, type ServerMessage } from '@duru/core/api/live';
import type { WebSocket } from '@fastify/websocket';
import { Injectable } from '@nestjs/common';

import type { Notification } from './notification';

export function sendMessage(socket: WebSocket, message: ServerMessage): void {
  socket.send(JSON.stringify(message));
}

/** This server's authenticated sockets. */
@Injectable()
export class SocketRegistry {
  private readonly socketsByAccountId = new Map<string, Set<WebSocket>>();

  addSocket(accountId: string, socket: WebSocket): void {
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    const sockets = this.socketsByAccountId.get(accountId) ?? new Set();
    this.socketsByAccountId.set(accountId, sockets.add(socket));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) {
        this.socketsByAccountId.delete(accountId);
      }
    });
  }

  deliverNotification(notification: Notification): void {
    if (notification.type === 'disconnect') {
      this.closeSockets([notification.accountId]);
    } else {
      const { accountIds, ...message } = notification;
      this.listSockets(accountIds).forEach(socket => sendMessage(socket, message));
    }
  }

  closeAllSockets(): void {
    this.closeSockets([...this.socketsByAccountId.keys()]);
  }

  private closeSockets(accountIds: string[]): void {
    this.listSockets(accountIds).forEach(socket => socket.close(CLOSE_CODES.resync));
  }

  private listSockets(accountIds: string[]): WebSocket[] {
    return accountIds.flatMap(accountId => [...(this.socketsByAccountId.get(accountId) ?? [])]);
  }
}
