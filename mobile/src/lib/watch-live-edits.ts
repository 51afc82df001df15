import { focusManager, onlineManager } from '@tanstack/react-query';

import type { Services } from './services';

/** Keeps the socket open while the app is online and in front. Returns a function that stops. */
export function watchLiveEdits({ session, syncSocket }: Services): () => void {
  function updateConnection() {
    if (onlineManager.isOnline() && focusManager.isFocused()) {
      syncSocket.connect();
    } else {
      syncSocket.disconnect();
    }
  }
  const unsubscribers = [onlineManager, focusManager, session.state].map(source =>
    source.subscribe(updateConnection),
  );
  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    syncSocket.disconnect();
  };
}
