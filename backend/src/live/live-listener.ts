import { Inject, Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import pg from 'pg';

import { logger } from '../logging/logger';
import { SETTINGS, type Settings } from '../settings/settings';
import { NOTIFICATION_CHANNEL, type Notification } from './notification';
import { SocketRegistry } from './socket-registry';

const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

/** Passes every server's notifications to this server's sockets, over a connection of its own. */
@Injectable()
export class LiveListener implements OnModuleInit, OnModuleDestroy {
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly sockets: SocketRegistry,
  ) {}

  onModuleInit(): Promise<void> {
    return this.startListening();
  }

  async onModuleDestroy(): Promise<void> {
    clearTimeout(this.reconnectTimer);
    const { client } = this;
    this.client = undefined;
    await client?.end();
  }

  private async startListening(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.settings.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.client = client;
    client.on('error', error => this.scheduleReconnect(client, error));
    client.on('notification', ({ payload = '' }) => {
      this.sockets.deliverNotification(JSON.parse(payload) as Notification);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
      // PostgreSQL does not replay what was sent while no connection listened.
      this.sockets.closeAllSockets();
    } catch (error) {
      this.scheduleReconnect(client, error);
    }
  }

  private scheduleReconnect(client: pg.Client, error: unknown): void {
    if (client !== this.client) {
      return;
    }
    logger.warn(`LISTEN connection lost: ${String(error)}`);
    this.client = undefined;
    void client.end();
    this.reconnectTimer = setTimeout(() => void this.startListening(), RECONNECT_DELAY_MS);
  }
}
