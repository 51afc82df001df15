import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function getPhoneDate(): string {
  const now = new Date();
  return new Date(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()))
    .toISOString()
    .slice(0, 10);
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The date on the phone's clock, read again whenever the app returns to the foreground. */
export function useLocalDate(): string {
  return useSyncExternalStore(subscribeToAppState, getPhoneDate);
}
