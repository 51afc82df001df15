import type { TripFileEndpoint } from '@duru/core/api/exports';
import type { Language } from '@duru/core/language';

import type { KeptFile } from '../platform/platform';
import type { Services } from './services';

function getKeyPrefix(tripId: string): string {
  return `trips/${tripId}/`;
}

export function getTripFileKey(
  { extension }: TripFileEndpoint,
  tripId: string,
  language: Language,
): string {
  return `${getKeyPrefix(tripId)}${extension}-${language}`;
}

/** Syncs first, so that the file holds the phone's edits and is kept with the right version. */
export async function downloadTripFile(
  { api, platform, tripStore, tripSync }: Services,
  endpoint: TripFileEndpoint,
  tripId: string,
  language: Language,
): Promise<KeptFile> {
  await tripSync.syncTrip(tripId);
  const request = { params: { id: tripId }, query: { lang: language } };
  return api.download(platform.files, endpoint, request, {
    key: getTripFileKey(endpoint, tripId, language),
    extension: endpoint.extension,
    version: tripStore.findEntry(tripId)?.trip.version,
  });
}

/** Deletes a trip's kept files once the trip is gone or revoked. Returns a function that stops. */
export function watchTripFiles({ platform, tripStore }: Services): () => void {
  return tripStore.state.subscribe(({ entries }, previousState) => {
    for (const [tripId, { stored }] of Object.entries(previousState.entries)) {
      const status = entries[tripId]?.stored.status;
      // A trip that is still `deleting` can be restored with Undo.
      if (status !== stored.status && status !== 'active' && status !== 'deleting') {
        platform.files.removeFiles(getKeyPrefix(tripId)).catch(console.warn);
      }
    }
  });
}
