import { removeMember } from '@duru/core/api/sharing';
import { listTrips, restoreTrip } from '@duru/core/api/trips';

import { RetryTimer } from './retry-timer';
import { hasUnsentChanges, isRevoked } from './stored-trip';
import { runSyncStep, type SyncContext } from './sync-steps';

/** Decides when each trip syncs. Requests about one trip never overlap. */
export class TripSync {
  private readonly context: SyncContext;
  /** The last task queued for each trip that has any. */
  private readonly taskChains = new Map<string, Promise<void>>();
  private readonly waitingPushTripIds = new Set<string>();
  private readonly retryTimer = new RetryTimer(() => this.syncInBackground());
  private unsubscribe: (() => void) | null = null;

  constructor(context: SyncContext) {
    this.context = context;
  }

  /** From now on, pushes each local change and retries after failures. */
  start(): void {
    this.unsubscribe ??= this.context.store.state.subscribe(({ entries }, previousState) => {
      for (const [tripId, entry] of Object.entries(entries)) {
        if (entry !== previousState.entries[tripId] && hasUnsentChanges(entry.stored)) {
          this.pushInBackground(tripId);
        }
      }
    });
    this.syncInBackground();
  }

  /** Resolves once no request is under way. */
  async stop(): Promise<void> {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.retryTimer.cancel();
    await Promise.allSettled(this.taskChains.values());
  }

  /** Sends the trip's unsent changes. Await it before a call that reads the trip on the server. */
  pushTrip(tripId: string): Promise<void> {
    return this.enqueueTask(tripId, () => this.drainChanges(tripId));
  }

  /** Sends unsent changes, and fetches the trip unless the phone already has `minVersion`. */
  syncTrip(tripId: string, minVersion = Infinity): Promise<void> {
    return this.enqueueTask(tripId, async () => {
      await this.drainChanges(tripId);
      const version = this.context.store.findEntry(tripId)?.stored.snapshot.version ?? 0;
      if (version < minVersion) {
        await runSyncStep(this.context, tripId);
        await this.drainChanges(tripId);
      }
    });
  }

  async syncAllTrips(): Promise<void> {
    const { api, store } = this.context;
    const { trips, revoked } = await api.call(listTrips, {});
    const localTasks = store.listEntries().map(({ stored, trip }) => {
      const isNewlyRevoked = !isRevoked(stored) && revoked.some(({ tripId }) => tripId === trip.id);
      return isNewlyRevoked ? this.syncTrip(trip.id) : this.pushTrip(trip.id);
    });
    await Promise.all([...localTasks, ...trips.map(trip => this.syncTrip(trip.id, trip.version))]);
  }

  /** Like `syncAllTrips`, but a failure schedules a retry instead of rejecting. */
  syncInBackground(): void {
    if (!this.unsubscribe) {
      return;
    }
    this.retryTimer.cancel();
    this.syncAllTrips().then(
      () => this.retryTimer.resetDelay(),
      () => this.scheduleRetry(),
    );
  }

  syncTripInBackground(tripId: string, minVersion: number): void {
    this.syncTrip(tripId, minVersion).catch(() => this.scheduleRetry());
  }

  /** Sends the member's unsent edits, and then gives up the membership and the phone's copy. */
  leaveTrip(tripId: string, accountId: string): Promise<void> {
    return this.enqueueTask(tripId, async () => {
      await this.drainChanges(tripId);
      await this.context.api.call(removeMember, { params: { id: tripId, accountId } });
      this.context.store.removeTrip(tripId);
    });
  }

  /** Undoes a deletion: locally if the server has not heard of it yet, or else on the server. */
  restoreTrip(tripId: string): Promise<void> {
    const { api, store } = this.context;
    return this.enqueueTask(tripId, async () => {
      if (store.findEntry(tripId)?.stored.status === 'deleting') {
        store.updateStored(tripId, () => ({ status: 'active' }));
      } else {
        await api.call(restoreTrip, { params: { id: tripId } });
        await runSyncStep(this.context, tripId);
      }
    });
  }

  private pushInBackground(tripId: string): void {
    // One waiting push covers every change made before it starts.
    if (this.waitingPushTripIds.has(tripId)) {
      return;
    }
    this.waitingPushTripIds.add(tripId);
    this.enqueueTask(tripId, () => {
      this.waitingPushTripIds.delete(tripId);
      return this.drainChanges(tripId);
    }).catch(() => this.scheduleRetry());
  }

  private async drainChanges(tripId: string): Promise<void> {
    let stored = this.context.store.findEntry(tripId)?.stored;
    while (stored && hasUnsentChanges(stored)) {
      await runSyncStep(this.context, tripId);
      stored = this.context.store.findEntry(tripId)?.stored;
    }
  }

  private enqueueTask(tripId: string, runTask: () => Promise<void>): Promise<void> {
    const previousTask = this.taskChains.get(tripId) ?? Promise.resolve();
    const task = previousTask.then(runTask, runTask).finally(() => {
      if (this.taskChains.get(tripId) === task) {
        this.taskChains.delete(tripId);
      }
    });
    this.taskChains.set(tripId, task);
    return task;
  }

  private scheduleRetry(): void {
    if (this.unsubscribe) {
      this.retryTimer.schedule();
    }
  }
}
