import type { TripContent } from '@duru/core/trip/trip';

import { applyPatch, createPatch, type ContentPatch } from './content-patch';

/** JSON texts. The patches are in version order. */
export interface StoredContent {
  snapshot: string;
  patches: string[];
}

/** Lengths are in characters of JSON. */
export interface StoredSize {
  snapshotLength: number;
  patchCount: number;
  totalPatchLength: number;
}

/** Either a patch to append, or a snapshot that replaces the old one and its patches. */
type ContentWrite = { storedSize: StoredSize } & (
  { snapshot: null; patch: string } | { snapshot: string; patch: null }
);

export const MAX_PATCH_COUNT = 64;

/** Selects a `StoredContent` from `trips trip`. Only version 1.0.0 writes the `content` column. */
export const STORED_CONTENT_COLUMNS = `coalesce(trip.snapshot, trip.content)::text AS snapshot,
  (SELECT coalesce(json_agg(patch::text ORDER BY version), '[]')
   FROM trip_patches WHERE trip_id = trip.id) AS patches`;

export function parseStoredContent({ snapshot, patches }: StoredContent): TripContent {
  const content = JSON.parse(snapshot) as TripContent;
  for (const patch of patches) {
    applyPatch(content, JSON.parse(patch) as ContentPatch);
  }
  return content;
}

export function measureStoredContent({ snapshot, patches }: StoredContent): StoredSize {
  return {
    snapshotLength: snapshot.length,
    patchCount: patches.length,
    totalPatchLength: patches.reduce((sum, patch) => sum + patch.length, 0),
  };
}

/** The patches never exceed their snapshot's length, so a read is at most twice that long. */
export function prepareContentWrite(
  base: { content: TripContent; storedSize: StoredSize },
  content: TripContent,
): ContentWrite {
  const patch = JSON.stringify(createPatch(base.content, content));
  const { snapshotLength } = base.storedSize;
  const patchCount = base.storedSize.patchCount + 1;
  const totalPatchLength = base.storedSize.totalPatchLength + patch.length;
  if (patchCount <= MAX_PATCH_COUNT && totalPatchLength <= snapshotLength) {
    return { snapshot: null, patch, storedSize: { snapshotLength, patchCount, totalPatchLength } };
  }
  const snapshot = JSON.stringify(content);
  return { snapshot, patch: null, storedSize: measureStoredContent({ snapshot, patches: [] }) };
}
