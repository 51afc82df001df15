import { readJson, type KeyValueStorage } from './key-value-storage';
import { salvagedTripSchema } from './salvage-trip';
import { storedTripSchema, type StoredTrip } from './stored-trip';

const KEY_PREFIX = 'trip:';

/** Persists trips in order. While one write runs, later changes to a trip collapse into one. */
export class TripStorage {
  private readonly storage: KeyValueStorage;
  /** Null stands for a removal. An entry stays until its write has succeeded. */
  private readonly unwrittenTrips = new Map<string, StoredTrip | null>();
  private lastFlush: Promise<boolean> = Promise.resolve(true);

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** Skips a trip of which nothing can be salvaged; the next sync fetches it again. */
  async readTrips(): Promise<StoredTrip[]> {
    const keys = (await this.storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
    const schema = storedTripSchema.or(salvagedTripSchema);
    const trips = await Promise.all(keys.map(key => readJson(this.storage, key, schema)));
    return trips.filter(trip => trip !== null);
  }

  /** Resolves to false if a write failed. It is tried again with the next one. */
  writeTrip(tripId: string, stored: StoredTrip | null): Promise<boolean> {
    this.unwrittenTrips.set(tripId, stored);
    return this.scheduleFlush();
  }

  scheduleFlush(): Promise<boolean> {
    this.lastFlush = this.lastFlush.then(() => this.flushWrites());
    return this.lastFlush;
  }

  private async flushWrites(): Promise<boolean> {
    let hasSucceeded = true;
    for (const [tripId, stored] of [...this.unwrittenTrips]) {
      try {
        await (stored
          ? this.storage.setItem(KEY_PREFIX + tripId, JSON.stringify(stored))
          : this.storage.removeMany([KEY_PREFIX + tripId]));
        if (this.unwrittenTrips.get(tripId) === stored) {
          this.unwrittenTrips.delete(tripId);
        }
      } catch (error) {
        console.warn(`writing trip ${tripId} failed: ${String(error)}`);
        hasSucceeded = false;
      }
    }
    return hasSucceeded;
  }
}
