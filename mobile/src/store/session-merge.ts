import { getMe } from '@duru/core/api/accounts';
import { findMember } from '@duru/core/trip/trip';

import type { Services } from '../lib/services';
import type { TripEntry } from './trip-store';

function lacksMember({ stored }: TripEntry, accountId: string): boolean {
  const { status, snapshot } = stored;
  return status === 'active' && !findMember(snapshot, accountId);
}

/**
 * A merge moves this phone's token to another account. If another phone made the merge, or its
 * response was lost, the sign is a trip that arrives without this phone's account id among its
 * members. Returns a function that stops watching.
 */
export function watchAccountMerge({ api, session, tripStore }: Services): () => void {
  let isChecking = false;

  const refreshAccountId = async () => {
    isChecking = true;
    try {
      await session.updateAccountId((await api.call(getMe, {})).account.id);
    } catch (error) {
      console.warn(`refreshing the account id failed: ${String(error)}`);
    } finally {
      isChecking = false;
    }
  };

  return tripStore.state.subscribe(({ entries }) => {
    const accountId = session.state.getState().credentials?.accountId;
    if (
      accountId &&
      !isChecking &&
      Object.values(entries).some(entry => lacksMember(entry, accountId))
    ) {
      void refreshAccountId();
    }
  });
}
