import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { listOfflineQueries } from '../api/offline-queries';
import { loadLanguage } from '../i18n/language';
import { watchInviteLinks } from '../screens/join/use-invite-links';
import { watchAccountMerge } from '../store/session-merge';
import { eraseStudioDraft } from '../store/studio-draft';
import { watchConnectivity } from './connectivity';
import type { Services } from './services';
import { watchTripFiles } from './trip-files';
import { watchLiveEdits } from './watch-live-edits';
import { watchPurchases } from './watch-purchases';

export function loadStoredState({
  platform,
  session,
  storage,
  tripStore,
}: Services): Promise<void> {
  return session.loadCredentials([
    loadLanguage(storage, platform.settings.deviceLocale),
    tripStore.loadTrips(),
  ]);
}

async function eraseAccountData({
  platform,
  prefetcher,
  queryClient,
  responseCache,
  storage,
  tripStore,
  tripSync,
}: Services): Promise<void> {
  await Promise.all([tripSync.stop(), prefetcher.stop()]);
  for (const { trip } of tripStore.listEntries()) {
    tripStore.removeTrip(trip.id);
  }
  queryClient.clear();
  await responseCache.clear();
  await platform.files.removeFiles('');
  await eraseStudioDraft(storage);
  await platform.reminders.replaceReminders([]);
}

/** Loads stored state and keeps trips in sync. Returns a function that stops it all. */
export function startServices(services: Services): () => void {
  const { platform, prefetcher, session, tripStore, tripSync } = services;
  const syncWhenTrue = (isAvailable: boolean) => {
    if (isAvailable) {
      tripSync.syncInBackground();
      prefetcher.schedulePass();
    }
  };
  const appStateSubscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
  });
  const cleanups = [
    () => appStateSubscription.remove(),
    () => void tripSync.stop(),
    () => void prefetcher.stop(),
    tripStore.state.subscribe(() => prefetcher.schedulePass()),
    watchAccountMerge(services),
    watchConnectivity(platform.settings.apiUrl),
    watchInviteLinks(),
    watchLiveEdits(services),
    watchPurchases(services),
    watchTripFiles(services),
    onlineManager.subscribe(syncWhenTrue),
    focusManager.subscribe(syncWhenTrue),
    session.state.subscribe(({ credentials }, previousState) => {
      if (credentials) {
        tripSync.start();
        prefetcher.start(() => listOfflineQueries(services));
      } else if (previousState.credentials) {
        void eraseAccountData(services);
      }
    }),
  ];
  void loadStoredState(services);
  return () => cleanups.forEach(cleanUp => cleanUp());
}
