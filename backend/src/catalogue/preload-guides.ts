import { setImmediate } from 'node:timers/promises';

import type { Catalogue } from './catalogue';

/**
 * Reads the lazy tables, and lets requests run between files.
 * @throws Error naming the file, row and cause of the first invalid row.
 */
export async function preloadGuides(catalogue: Catalogue): Promise<void> {
  for (const { id } of catalogue.tables.cities) {
    await setImmediate();
    catalogue.listPlaces(id);
    catalogue.listLodgings(id);
  }
}
