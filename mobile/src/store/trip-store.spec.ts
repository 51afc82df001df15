import { createId } from '@duru/core/ids';
import { beforeEach, expect, it, vi } from 'vitest';

import { createEditContext } from '../lib/cities';
import { TripStorage } from './trip-storage';
import { TripStore } from './trip-store';

let setItem, store, tripId;

const renameTrip = title => ({ type: 'updateTrip', changes: { title } });
const hasStorageError = () => store.state.getState().hasStorageError;

beforeEach(() => {
  setItem = vi.fn().mockResolvedValue();
  store = new TripStore(new TripStorage({ setItem }), createEditContext);
  tripId = store.createTrip(createId(), {
    title: 'Paris',
    stops: [{ cityId: 'paris', nights: 2 }],
  });
});

it('queues none of a group of edits when one is rejected', () => {
  const missingItemEdit = { type: 'updateScheduleItem', itemId: createId(), changes: {} };
  const rejection = store.editTrip(tripId, [renameTrip('Rome'), missingItemEdit]);
  expect(rejection.reason).toBe('target_missing');
  expect(store.findEntry(tripId).stored.queue).toEqual([]);
});

it('reports a failed write until a retry stores the latest state', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  setItem.mockRejectedValue(new Error('disk full'));
  store.editTrip(tripId, [renameTrip('Rome')]);
  await expect.poll(hasStorageError).toBe(true);

  setItem.mockClear().mockResolvedValue();
  store.retryWrites();

  await expect.poll(hasStorageError).toBe(false);
  expect(setItem).toHaveBeenCalledExactlyOnceWith(
    `trip:${tripId}`,
    expect.stringContaining('Rome'),
  );
});
