import { createEdit, editSchema, type Edit, type EditDraft } from '@duru/core/edits/edit';
import type { EditContext } from '@duru/core/edits/edit-context';
import { findTargetTitle } from '@duru/core/edits/edit-target';
import { applyEdits } from '@duru/core/edits/reducer';
import type { Rejection } from '@duru/core/edits/rejection';
import { createTripContent, newTripSchema, type NewTrip } from '@duru/core/trip/new-trip';
import type { Trip } from '@duru/core/trip/trip';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { isPlaceholder } from './salvage-trip';
import { createStoredTrip, type StoredTrip } from './stored-trip';
import type { TripStorage } from './trip-storage';

export interface TripEntry {
  stored: StoredTrip;
  /** The snapshot with the queued edits replayed over it. Every screen shows this. */
  trip: Trip;
}

export interface TripsState {
  entries: Record<string, TripEntry>;
  hasStorageError: boolean;
}

function enqueueEdits({ stored, trip }: TripEntry, edits: Edit[]): StoredTrip {
  const targetTitles: StoredTrip['targetTitles'] = {};
  for (const { id } of [...stored.queue, ...stored.rejected.map(({ edit }) => edit)]) {
    targetTitles[id] = stored.targetTitles[id];
  }
  for (const edit of edits) {
    targetTitles[edit.id] = findTargetTitle(trip, edit);
  }
  return { ...stored, queue: [...stored.queue, ...edits], targetTitles };
}

/** The phone's copy of its trips. It never waits for the network; `TripSync` does that. */
export class TripStore {
  readonly state = createStore<TripsState>(() => ({ entries: {}, hasStorageError: false }));
  private readonly storage: TripStorage;
  private readonly createEditContext: () => EditContext;

  constructor(storage: TripStorage, createEditContext: () => EditContext) {
    this.storage = storage;
    this.createEditContext = createEditContext;
  }

  async loadTrips(): Promise<void> {
    const storedTrips = await this.storage.readTrips();
    const entries = storedTrips.map(
      stored => [stored.snapshot.id, this.createEntry(stored)] as const,
    );
    this.state.setState({ entries: Object.fromEntries(entries) });
  }

  findEntry(tripId: string): TripEntry | undefined {
    return this.state.getState().entries[tripId];
  }

  listEntries(): TripEntry[] {
    return Object.values(this.state.getState().entries);
  }

  /** Returns the new trip's id. */
  createTrip(ownerId: string, { startDate, ...newTrip }: NewTrip): string {
    const context = this.createEditContext();
    const content = createTripContent(newTripSchema.parse(newTrip), context);
    const createdAt = context.now.toISOString();
    const owner = {
      tripId: content.id,
      accountId: ownerId,
      role: 'owner',
      nickname: null,
      joinedAt: createdAt,
    } as const;
    this.putStored({
      ...createStoredTrip({
        ...content,
        ownerId,
        version: 0,
        updatedAt: createdAt,
        members: [owner],
      }),
      creation: newTripSchema.parse({ ...newTrip, id: content.id, stops: content.stops }),
    });
    // As an edit, the date carries the time it was chosen, so a late sync still accepts it.
    if (startDate) {
      this.editTrip(content.id, [{ type: 'setStartDate', startDate }]);
    }
    return content.id;
  }

  /** Queues all of `drafts`, or none of them if one is rejected, and then returns its rejection. */
  editTrip(tripId: string, drafts: readonly EditDraft[]): Rejection | null {
    const entry = this.findEntry(tripId);
    if (!entry) {
      throw new Error(`tripId ${tripId} is not in the store`);
    }
    const context = this.createEditContext();
    const edits = [];
    for (const draft of drafts) {
      const chosenAt = draft.type === 'setStartDate' ? context.now.toISOString() : undefined;
      const edit = { ...createEdit(draft), chosenAt };
      // The JSON round trip drops undefined fields, so the phone applies exactly what it sends.
      const result = editSchema.safeParse(JSON.parse(JSON.stringify(edit)));
      if (!result.success) {
        return { editId: edit.id, reason: 'invalid_edit', message: result.error.message };
      }
      edits.push(result.data);
    }
    const { trip, rejections } = applyEdits(entry.trip, edits, context);
    if (rejections[0]) {
      return rejections[0];
    }
    this.putEntry({ trip, stored: enqueueEdits(entry, edits) });
    return null;
  }

  putStored(stored: StoredTrip): void {
    this.putEntry(this.createEntry(stored));
  }

  /** Does nothing when the trip is no longer in the store. */
  updateStored(tripId: string, getChanges: (stored: StoredTrip) => Partial<StoredTrip>): void {
    const stored = this.findEntry(tripId)?.stored;
    if (stored) {
      this.putStored({ ...stored, ...getChanges(stored) });
    }
  }

  removeTrip(tripId: string): void {
    const { [tripId]: _removedEntry, ...entries } = this.state.getState().entries;
    this.state.setState({ entries });
    this.trackWrite(this.storage.writeTrip(tripId, null));
  }

  retryWrites(): void {
    this.trackWrite(this.storage.scheduleFlush());
  }

  private createEntry(stored: StoredTrip): TripEntry {
    const edits = isPlaceholder(stored.snapshot) ? [] : stored.queue;
    return { stored, trip: applyEdits(stored.snapshot, edits, this.createEditContext()).trip };
  }

  private putEntry(entry: TripEntry): void {
    const { entries } = this.state.getState();
    const tripId = entry.trip.id;
    // Unchanged parts keep their identity, so that a sync does not render screens again.
    const trip = replaceEqualDeep(entries[tripId]?.trip, entry.trip);
    this.state.setState({ entries: { ...entries, [tripId]: { ...entry, trip } } });
    this.trackWrite(this.storage.writeTrip(tripId, entry.stored));
  }

  private trackWrite(write: Promise<boolean>): void {
    void write.then(hasSucceeded => {
      if (this.state.getState().hasStorageError === hasSucceeded) {
        this.state.setState({ hasStorageError: !hasSucceeded });
      }
    });
  }
}
