import DataLoader from 'dataloader';

/** Makes one batch of the keys of an event-loop turn, and caches nothing. */
export const BATCH_OPTIONS = {
  cache: false,
  batchScheduleFn: (dispatch: () => void) => setImmediate(dispatch),
};

/**
 * Answers all lookups of one event-loop turn with one query, so a busy server makes fewer queries
 * than it has requests. Nothing is cached: a lookup's query always starts after the lookup.
 */
export function createBatchLoader<Row extends { key: string }>(
  queryRows: (keys: readonly string[]) => Promise<Row[]>,
): DataLoader<string, Row | undefined> {
  return new DataLoader(async keys => {
    const rowsByKey = new Map((await queryRows(keys)).map(row => [row.key, row]));
    return keys.map(key => rowsByKey.get(key));
  }, BATCH_OPTIONS);
}
