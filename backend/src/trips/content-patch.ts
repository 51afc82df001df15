type Fields = Record<string, unknown>;
type Splice = [start: number, deleteCount: number, entries: unknown[]];

/**
 * A stored format. It holds a batch's result rather than its edits, so reading it does not depend
 * on the reducer, the catalogue or the clock.
 */
export interface ContentPatch {
  fields: Fields;
  splices: Record<string, Splice>;
}

function createSplice(before: unknown[], after: unknown[]): Splice {
  const maxSharedCount = Math.min(before.length, after.length);
  let start = 0;
  while (start < maxSharedCount && before[start] === after[start]) {
    start++;
  }
  let beforeEnd = before.length;
  let afterEnd = after.length;
  while (beforeEnd > start && afterEnd > start && before[beforeEnd - 1] === after[afterEnd - 1]) {
    beforeEnd--;
    afterEnd--;
  }
  return [start, beforeEnd - start, after.slice(start, afterEnd)];
}

/** Compares by identity, which the reducer keeps for what it does not change. It removes no field. */
export function createPatch(before: Fields, after: Fields): ContentPatch {
  const patch: ContentPatch = { fields: {}, splices: {} };
  for (const [name, value] of Object.entries(after)) {
    const oldValue = before[name];
    if (value === oldValue) {
      continue;
    }
    if (Array.isArray(oldValue) && Array.isArray(value)) {
      patch.splices[name] = createSplice(oldValue, value);
    } else {
      patch.fields[name] = value;
    }
  }
  return patch;
}

/** Mutates `content`. */
export function applyPatch(content: Fields, { fields, splices }: ContentPatch): void {
  Object.assign(content, fields);
  for (const [name, [start, deleteCount, entries]] of Object.entries(splices)) {
    (content[name] as unknown[]).splice(start, deleteCount, ...entries);
  }
}
