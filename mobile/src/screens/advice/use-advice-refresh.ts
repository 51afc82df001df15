import { useEffect } from 'react';

import { useHasPack, useMe } from '../../api/account-queries';
import { useServices } from '../../lib/services';

/** Gaining or losing a pack changes no trip's version, so this fetches the affected trips again. */
export function useAdviceRefresh(): void {
  const { tripStore, tripSync } = useServices();
  const hasPack = useHasPack('self');
  // Zero until the server has answered, even while a stored copy is shown.
  const { dataUpdatedAt } = useMe();

  useEffect(() => {
    if (dataUpdatedAt === 0) {
      return;
    }
    for (const { stored } of tripStore.listEntries()) {
      const { id, bookings } = stored.snapshot;
      if (bookings.some(({ adviceDate }) => (adviceDate !== undefined) !== hasPack)) {
        tripSync.syncTrip(id).catch(console.warn);
      }
    }
  }, [dataUpdatedAt, hasPack, tripStore, tripSync]);
}
