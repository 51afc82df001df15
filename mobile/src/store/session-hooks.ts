import { useStore } from 'zustand';

import { useServices } from '../lib/services';

/** Empty only on the Start screen. */
export function useAccountId(): string {
  return useStore(useServices().session.state, state => state.credentials?.accountId ?? '');
}
