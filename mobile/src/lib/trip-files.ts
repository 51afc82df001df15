import type { Services } from './services';

export function getTripFileKey(tripId: string, name = ''): string {
  return `trips/${tripId}/${name}`;
}

/** Deletes a trip's kept files once the trip is gone or revoked. Returns a function that stops. */
export function watchTripFiles({ platform, tripStore }: Services): () => void {
  return tripStore.state.subscribe(({ entries }, previousState) => {
    for (const [tripId, { stored }] of Object.entries(previousState.entries)) {
      const status = entries[tripId]?.stored.status;
      // A trip that is still `deleting` can be restored with Undo.
      if (status !== stored.status && status !== 'active' && status !== 'deleting') {
        platform.files.removeFiles(getTripFileKey(tripId)).catch(console.warn);
      }
    }
  });
}
