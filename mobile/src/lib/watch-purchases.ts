import { focusManager, onlineManager } from '@tanstack/react-query';

import { completeUnfinishedPurchases } from './purchases';
import type { Services } from './services';

/**
 * Completes interrupted purchases at launch, on reconnecting and on returning to the foreground.
 * Returns a function that stops watching.
 */
export function watchPurchases({ api, platform, queryClient, session }: Services): () => void {
  const { billing } = platform;
  const completePurchases = () => {
    if (billing && session.getToken() && onlineManager.isOnline() && focusManager.isFocused()) {
      completeUnfinishedPurchases({ api, billing, queryClient }).catch(console.warn);
    }
  };
  const cleanups = [
    session.state.subscribe(completePurchases),
    onlineManager.subscribe(completePurchases),
    focusManager.subscribe(completePurchases),
  ];
  return () => cleanups.forEach(cleanUp => cleanUp());
}
