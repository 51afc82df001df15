import { newStopSchema } from '@duru/core/trip/stop';
import { z } from 'zod';

import { readJson, type KeyValueStorage } from './key-value-storage';
import { RouteDraft } from './route-draft';

const STORAGE_KEY = 'studio-draft';

/** The Studio tab's unsaved route. Each later change is written back to `storage`. */
export async function loadStudioDraft(storage: KeyValueStorage): Promise<RouteDraft> {
  const draft = new RouteDraft(
    (await readJson(storage, STORAGE_KEY, z.array(newStopSchema))) ?? [],
  );
  draft.state.subscribe(({ stops }) => {
    storage.setItem(STORAGE_KEY, JSON.stringify(stops)).catch(console.warn);
  });
  return draft;
}

export function eraseStudioDraft(storage: KeyValueStorage): Promise<void> {
  return storage.removeMany([STORAGE_KEY]);
}
