import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { loadLanguage } from '../i18n/language';
import { watchInviteLinks } from '../screens/join/use-invite-links';
import { eraseStudioDraft } from '../store/studio-draft';
import { watchConnectivity } from './connectivity';
import type { Services } from './services';
import { watchTripFiles } from './trip-files';
import { watchLiveEdits } from './watch-live-edits';
import { watchPurchases } from './watch-purchases';

async function loadStoredState({ platform, session, storage, tripStore }: Services): Promise<void> {
  const [credentials] = await Promise.all([
    platform.secureStorage.readCredentials(),
    loadLanguage(storage, platform.settings.deviceLocale),
    tripStore.loadTrips(),
  ]);
  session.state.setState({ isLoaded: true, credentials });
}

async function eraseAccountData({
  platform,
  queryClient,
  responseCache,
  storage,
  tripStore,
  tripSync,
}: Services): Promise<void> {
  await tripSync.stop();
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
  const { platform, session, tripSync } = services;
  const syncWhenTrue = (isAvailable: boolean) => {
    if (isAvailable) {
      tripSync.syncInBackground();
    }
  };
  const appStateSubscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
  });
  const cleanups = [
    () => appStateSubscription.remove(),
    () => void tripSync.stop(),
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
      } else if (previousState.credentials) {
        void eraseAccountData(services);
      }
    }),
  ];
  void loadStoredState(services);
  return () => cleanups.forEach(cleanUp => cleanUp());
}
