import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getDeviceDate } from '../../lib/device-date';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The date on the phone's clock, read again whenever the app returns to the foreground. */
export function useLocalDate(): string {
  return useSyncExternalStore(subscribeToAppState, () => getDeviceDate(new Date()));
}
