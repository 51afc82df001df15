import { setTimeout as delay } from 'node:timers/promises';

import type { Trip } from '@duru/core/trip/trip';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';

import { Database } from '../database/database';
import { logger } from '../logging/logger';
import { TripEvents } from '../trips/trip-events';
import { NOTIFICATION_CHANNEL, type Notification } from './notification';

const COALESCING_INTERVAL_MS = 20;
const RETRY_DELAY_MS = 500;

/**
 * Tells every server about committed changes. It sends them in the background and in batches,
 * because a transaction that calls NOTIFY holds a database-wide lock while it commits.
 */
@Injectable()
export class LivePublisher implements OnModuleDestroy {
  /** Keyed by subject, so that a later notification replaces an earlier one. */
  private readonly pendingNotifications = new Map<string, Notification>();
  private flushTask: Promise<void> | null = null;
  private isStopping = false;

  constructor(
    private readonly database: Database,
    events: TripEvents,
  ) {
    events.subscribe(({ type, trip }) => {
      if (type === 'deleted') {
        trip.members.forEach(member => this.disconnectAccount(member.accountId));
      } else {
        this.announceTrip(trip);
      }
    });
  }

  /** Call it after committing a new trip version that `TripEvents` does not report. */
  announceTrip({ id, version, members }: Pick<Trip, 'id' | 'version' | 'members'>): void {
    const pending = this.pendingNotifications.get(id);
    if (pending?.type !== 'trip' || pending.version <= version) {
      const accountIds = members.map(member => member.accountId);
      this.enqueueNotification(id, { type: 'trip', tripId: id, version, accountIds });
    }
  }

  /**
   * Closes the account's sockets on every server. Call it after committing the deletion of a device
   * token or a membership: only devices with a valid token can reconnect, and they then sync.
   */
  disconnectAccount(accountId: string): void {
    this.enqueueNotification(`account:${accountId}`, { type: 'disconnect', accountId });
  }

  async onModuleDestroy(): Promise<void> {
    this.isStopping = true;
    await this.flushTask;
  }

  private enqueueNotification(key: string, notification: Notification): void {
    this.pendingNotifications.set(key, notification);
    this.flushTask ??= this.flushNotifications();
  }

  private async flushNotifications(): Promise<void> {
    do {
      try {
        await this.sendBatch();
        await delay(COALESCING_INTERVAL_MS);
      } catch (error) {
        logger.warn(`NOTIFY failed: ${String(error)}`);
        await delay(RETRY_DELAY_MS);
      }
    } while (this.pendingNotifications.size > 0 && !this.isStopping);
    this.flushTask = null;
  }

  private async sendBatch(): Promise<void> {
    const batch = [...this.pendingNotifications];
    await this.database.query('SELECT pg_notify($1, payload) FROM unnest($2::text[]) payload', [
      NOTIFICATION_CHANNEL,
      batch.map(([, notification]) => JSON.stringify(notification)),
    ]);
    for (const [key, notification] of batch) {
      if (this.pendingNotifications.get(key) === notification) {
        this.pendingNotifications.delete(key);
      }
    }
  }
}
