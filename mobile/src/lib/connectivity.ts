import { getHealth } from '@duru/core/api/health';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Feeds NetInfo into `onlineManager`. Returns a function that stops watching. */
export function watchConnectivity(apiUrl: string): () => void {
  // Left alone, NetInfo probes a Google host on iOS.
  NetInfo.configure({
    reachabilityUrl: apiUrl + getHealth.path,
    reachabilityTest: response => Promise.resolve(response.status === 200),
    useNativeReachability: false,
  });
  // Null means unknown, which is not offline.
  const unsubscribeFromNetwork = NetInfo.addEventListener(
    ({ isConnected, isInternetReachable }) => {
      onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
    },
  );
  // iOS reports no change of network to a suspended app, and fails a probe that it interrupted.
  const unsubscribeFromFocus = focusManager.subscribe(isFocused => {
    if (isFocused) {
      NetInfo.refresh().catch(console.warn);
    }
  });
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

function subscribeToOnlineState(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}
